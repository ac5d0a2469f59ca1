import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { auditCollection } from '@domain/audit/auditEntry';
import { raffleCollection } from '@domain/raffles/raffle';
import { expectRefusal } from '@test/server/expectRefusal';
import { createRaffleServer } from '@test/server/raffleServer';

const PAST_INSTANT = '2020-01-01T00:00:00Z';

describe('saveRaffle', () => {
  it('creates one open raffle with one winner when a request is repeated, and audits it', async () => {
    const server = await createRaffleServer();
    const input = {
      raffleId: null,
      requestId: randomUUID(),
      winnerCount: undefined,
      eventId: 'unused',
      status: 'drawn',
    };
    const { raffleId } = await server.saveRaffle(input);
    expect(await server.readCollection(auditCollection)).toMatchObject([
      { action: 'raffle_saved', targetId: raffleId },
    ]);
    expect(await server.saveRaffle(input)).toEqual({ raffleId });
    expect(await server.readDocument(raffleCollection, raffleId)).toMatchObject({
      status: 'open',
      winnerCount: 1,
      eventId: null,
    });
  });

  it.each([
    [{ title: ' ' }, 'invalid_input'],
    [{ prize: 'x'.repeat(501) }, 'invalid_input'],
    [{ maxEntriesPerMember: 0 }, 'invalid_input'],
    [{ closesAt: PAST_INSTANT }, 'raffle_closes_in_past'],
    [{ kind: 'event' }, 'raffle_event_required'],
    [{ kind: 'event', eventId: 'missing' }, 'event_not_found'],
    [{ kind: 'event', eventId: 'cancelled-event' }, 'event_cancelled'],
    [{ raffleId: 'missing' }, 'raffle_not_found'],
  ] as const)('refuses a new raffle with %o', async (overrides, reason) => {
    const server = await createRaffleServer();
    await server.addEvent({ id: 'cancelled-event', status: 'cancelled' });
    await expectRefusal(server.saveRaffle({ raffleId: null, ...overrides }), reason);
  });

  it.each([{ kind: 'welcome' }, { vipOnly: true }, { maxEntriesPerMember: 1 }])(
    'accepts the edit %o only before the first entry',
    async (changes) => {
      const server = await createRaffleServer({ maxEntriesPerMember: 2 });
      await server.saveRaffle(changes);
      expect(await server.readRaffle()).toMatchObject(changes);
      await server.saveRaffle({});
      await server.enterRaffle();
      await expectRefusal(server.saveRaffle(changes), 'raffle_terms_locked');
    },
  );

  it('copies an edited title to existing entries at the next job', async () => {
    const server = await createRaffleServer();
    await server.enterRaffle();
    await server.saveRaffle({ title: 'Opera Night' });
    await server.runJob('syncRaffleEntries');
    expect(await server.readEntries()).toMatchObject([{ title: 'Opera Night', result: 'pending' }]);
    expect(await server.readRaffle()).toMatchObject({ hasStaleEntries: false });
  });

  it('closes without backdating, reopens, and refuses any edit after the draw', async () => {
    const server = await createRaffleServer();
    const startMs = Date.now();
    await server.saveRaffle({ closesAt: PAST_INSTANT });
    expect((await server.readRaffle())?.closesAt.getTime()).toBeGreaterThanOrEqual(startMs);
    await expectRefusal(server.enterRaffle(), 'raffle_closed');

    await server.saveRaffle({});
    await server.enterRaffle();
    await server.saveRaffle({ closesAt: PAST_INSTANT });
    await server.drawRaffle();
    await expectRefusal(server.saveRaffle({}), 'raffle_drawn');
  });
});
