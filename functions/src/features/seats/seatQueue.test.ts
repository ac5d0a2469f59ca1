import type { Firestore } from 'firebase-admin/firestore';
import { describe, expect, it, vi } from 'vitest';

import { buildMember } from '@dev/seed/factories';
import { createRsvpContract } from '@domain/ticketing/contracts';
import { ticketCollection } from '@domain/tickets/ticket';
import { SERVER_FEATURES } from '@server/serverFeatures';
import { createTestServer } from '@test/server/testServer';
import { collectOutcomes, expectConsistentSeats, setUpEvent } from '@test/server/ticketing';

import { changeSeats } from './seatQueue';

const INSTANCE_COUNT = 3;
const CAPACITY = 5;

/** Returns a function that blocks its callers until `partyCount` of them have arrived. */
function createBarrier(partyCount: number) {
  const waiters: (() => void)[] = [];
  return () =>
    new Promise<void>((resolve) => {
      if (waiters.push(resolve) >= partyCount) waiters.forEach((releaseWaiter) => releaseWaiter());
    });
}

/** The same reads and the same atomic commit as a transaction, without its isolation. */
async function runWithoutIsolation(firestore: Firestore, updateFunction) {
  const batch = firestore.batch();
  const reads = { get: (source) => source.get(), getAll: firestore.getAll.bind(firestore) };
  const result = await updateFunction(Object.assign(batch, reads));
  await batch.commit();
  return result;
}

/** Every instance finishes its reads before any commits, which is the interleaving that oversells. */
async function raceInstances({ usesTransaction }: { usesTransaction: boolean }) {
  const fixture = await setUpEvent({ capacity: CAPACITY });
  const members = await fixture.addMembers(INSTANCE_COUNT * 4);
  const waitForAllReads = createBarrier(INSTANCE_COUNT);
  const instances = Array.from({ length: INSTANCE_COUNT }, () => createTestServer({}, fixture.projectId));
  for (const { firestore } of instances) {
    const runUpdate = usesTransaction
      ? firestore.runTransaction.bind(firestore)
      : runWithoutIsolation.bind(null, firestore);
    vi.spyOn(firestore, 'runTransaction').mockImplementation((updateFunction, options) =>
      runUpdate((transaction) => updateFunction(transaction).finally(waitForAllReads), options),
    );
  }
  const outcomes = await collectOutcomes(
    members.map((member, index) =>
      instances[index % INSTANCE_COUNT]!.callFunction(createRsvpContract, member, {
        eventId: fixture.eventId,
      }),
    ),
  );
  return { fixture, acceptedCount: outcomes.filter((outcome) => outcome === 'accepted').length };
}

describe('independent queues', () => {
  it('sell exactly the capacity', async () => {
    const { fixture, acceptedCount } = await raceInstances({ usesTransaction: true });
    expect(acceptedCount).toBe(CAPACITY);
    expect((await expectConsistentSeats(fixture)).tickets).toHaveLength(CAPACITY);
  });

  it('control: oversell without the transaction', async () => {
    const { fixture } = await raceInstances({ usesTransaction: false });
    expect((await fixture.readCollection(ticketCollection)).length).toBeGreaterThan(CAPACITY);
  });
});

it.each(['createRsvp', 'createOrder', 'joinWaitlist'])(
  'deploys %s on few, highly concurrent instances',
  (name) => {
    const callables = SERVER_FEATURES.flatMap((feature) => feature.callables ?? []);
    expect(callables.find(({ contract }) => contract.name === name)?.options).toEqual({
      concurrency: 1000,
      cpu: 1,
      memory: '1GiB',
      maxInstances: 3,
    });
  },
);

describe('one queue', () => {
  it('decides a batch in arrival order in one transaction, and a refusal fails only its request', async () => {
    const fixture = await setUpEvent({ capacity: 1 });
    const { ada, banu, ceren } = fixture;
    const suspendedMember = await fixture.addMember({ status: 'suspended' });
    const runTransactionSpy = vi.spyOn(fixture.firestore, 'runTransaction');

    const outcomes = await collectOutcomes([
      fixture.createRsvp(suspendedMember),
      fixture.createRsvp(buildMember()),
      fixture.createRsvp(ada),
      fixture.createRsvp(banu),
      fixture.cancelRsvp(ada),
      fixture.createRsvp(ceren),
    ]);

    expect(outcomes).toEqual([
      'member_not_active',
      'not_a_member',
      'accepted',
      'sold_out',
      'accepted',
      'accepted',
    ]);
    expect(runTransactionSpy).toHaveBeenCalledOnce();
    expect(await fixture.readHolderIds()).toEqual(['ceren']);
    await expectConsistentSeats(fixture);
  });

  it('keeps arrival order across batches, and finds every existing RSVP of a repeated burst', async () => {
    const fixture = await setUpEvent({ capacity: 310 });
    const members = await fixture.addMembers(320);
    const expectedOutcomes = [...Array(310).fill('accepted'), ...Array(10).fill('sold_out')];

    expect(await collectOutcomes(members.map(fixture.createRsvp))).toEqual(expectedOutcomes);
    expect(await collectOutcomes(members.map(fixture.createRsvp))).toEqual(expectedOutcomes);
    await expectConsistentSeats(fixture);
  });

  it('commits nothing after an unexpected error, and decides the next batch', async () => {
    const fixture = await setUpEvent();
    const failingChange = changeSeats(fixture.dependencies, fixture.eventId, {}, (ledger) => {
      ledger.event.status = 'cancelled';
      throw new Error('Injected failure.');
    });
    await expect(failingChange).rejects.toThrow('Injected failure.');

    await fixture.createRsvp(fixture.ada);
    expect(await fixture.readEvent()).toMatchObject({ status: 'published', confirmedSeatCount: 1 });
  });
});
