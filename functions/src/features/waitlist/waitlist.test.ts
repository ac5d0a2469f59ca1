import { describe, expect, it } from 'vitest';

import type { ClubEvent } from '@domain/events/event';
import { getWaitlistPositionContract } from '@domain/ticketing/contracts';
import { MAX_WAITLIST_LENGTH, waitlistEntryCollection } from '@domain/ticketing/waitlistEntry';
import { DAY_MS, HOUR_MS } from '@domain/time/durations';
import { expectRefusal } from '@test/server/expectRefusal';
import { collectOutcomes, expectConsistentSeats, setUpEvent } from '@test/server/ticketing';

/** Ada has the only seat. Banu, then Ceren, are waiting. */
async function setUpWaitlist(overrides: Partial<ClubEvent> = {}) {
  const fixture = await setUpEvent({ capacity: 1, ...overrides });
  const orderId = overrides.priceMinor === undefined ? null : await fixture.buyTickets(fixture.ada);
  if (orderId === null) await fixture.createRsvp(fixture.ada);
  await Promise.all([fixture.joinWaitlist(fixture.banu), fixture.joinWaitlist(fixture.ceren)]);
  return {
    ...fixture,
    releaseSeat: () => (orderId === null ? fixture.cancelRsvp(fixture.ada) : fixture.refundOrder(orderId)),
    readPositions: () =>
      Promise.all(
        [fixture.banu, fixture.ceren].map(
          async (member) =>
            (await fixture.callFunction(getWaitlistPositionContract, member, { eventId: fixture.eventId }))
              .position,
        ),
      ),
    readOffer: async () =>
      (await fixture.readCollection(waitlistEntryCollection)).find(({ status }) => status === 'offered'),
    async runExpiryAfter(durationMs: number) {
      fixture.advanceClock(durationMs);
      await fixture.runJob('expireWaitlistOffers');
    },
  };
}

describe('joining and leaving', () => {
  it('keeps her position on a repeat, and puts her last after leaving', async () => {
    const fixture = await setUpWaitlist();
    await fixture.joinWaitlist(fixture.banu);
    expect(await fixture.readPositions()).toEqual([1, 2]);
    await fixture.leaveWaitlist(fixture.banu);
    expect(await fixture.readPositions()).toEqual([null, 1]);
    await fixture.joinWaitlist(fixture.banu);
    expect(await fixture.readPositions()).toEqual([2, 1]);
    await expectConsistentSeats(fixture);
  });

  it('refuses a ticket holder', async () => {
    const fixture = await setUpWaitlist();
    await expectRefusal(fixture.joinWaitlist(fixture.ada), 'already_attending');
  });

  it.each([
    [{}, 'seats_available'],
    [{ confirmedSeatCount: 1, vipOnly: true }, 'vip_required'],
    [{ confirmedSeatCount: 1, startsAt: new Date(Date.now() - HOUR_MS) }, 'waitlist_closed'],
    [{ confirmedSeatCount: 1, waitingCount: MAX_WAITLIST_LENGTH }, 'waitlist_full'],
  ] as const)('refuses an event with %o', async (overrides, reason) => {
    const fixture = await setUpEvent({ capacity: 1, ...overrides });
    await expectRefusal(fixture.joinWaitlist(fixture.ada), reason);
  });
});

describe('an offer', () => {
  it('holds a freed seat for the first member only, even within one batch, and tells her', async () => {
    const fixture = await setUpWaitlist();
    const outcomes = await collectOutcomes([
      fixture.releaseSeat(),
      fixture.createRsvp(fixture.ceren),
      fixture.createRsvp(fixture.ada),
    ]);
    expect(outcomes).toEqual(['accepted', 'seats_reserved', 'seats_reserved']);
    await expectRefusal(fixture.createRsvp(fixture.ceren), 'seats_reserved');
    expect(await fixture.readInbox(fixture.banu)).toMatchObject([
      { title: expect.stringContaining('A seat is waiting') },
    ]);
    expect(await fixture.readInbox(fixture.ceren)).toEqual([]);

    await fixture.createRsvp(fixture.banu);
    expect(await fixture.readWaitlist()).toEqual({ ceren: 'waiting' });
    await expectConsistentSeats(fixture);
  });

  it('passes on after 12 hours or a decline, and then returns to sale', async () => {
    const fixture = await setUpWaitlist();
    await fixture.releaseSeat();
    await fixture.runExpiryAfter(11 * HOUR_MS);
    expect(await fixture.readWaitlist()).toEqual({ banu: 'offered', ceren: 'waiting' });

    fixture.advanceClock(HOUR_MS);
    await expectRefusal(fixture.createRsvp(fixture.banu), 'seats_reserved');
    await fixture.runJob('expireWaitlistOffers');
    expect(await fixture.readWaitlist()).toEqual({ ceren: 'offered' });

    await fixture.leaveWaitlist(fixture.ceren);
    await fixture.createRsvp(fixture.ada);
    await expectConsistentSeats(fixture);
  });

  it('ends when the event starts, which also empties the waitlist', async () => {
    const startsAt = new Date(Date.now() + 2 * HOUR_MS);
    const fixture = await setUpWaitlist({ startsAt });
    await fixture.releaseSeat();
    expect(await fixture.readOffer()).toMatchObject({ offerExpiresAt: startsAt });

    await fixture.runExpiryAfter(2 * HOUR_MS);
    await fixture.createRsvp(fixture.ada);
    expect((await expectConsistentSeats(fixture)).entries).toEqual([]);
  });

  it('is shortened when the event is brought forward', async () => {
    const fixture = await setUpWaitlist();
    await fixture.releaseSeat();
    const startsAt = new Date(Date.now() + HOUR_MS);
    await fixture.editEvent({ startsAt });
    expect(await fixture.readOffer()).toMatchObject({ memberId: 'banu', offerExpiresAt: startsAt });
  });

  it('goes to the first eligible member behind many suspended and lapsed ones', async () => {
    const fixture = await setUpWaitlist();
    const members = await fixture.addMembers(16);
    await Promise.all(members.map(fixture.joinWaitlist));
    const vipExpiresAt = new Date(Date.now() + DAY_MS);
    await fixture.updateMember(fixture.banu, { status: 'suspended', vipExpiresAt });
    await fixture.updateMember(members[14]!, { vipExpiresAt });
    await fixture.editEvent({ vipOnly: true });

    await fixture.releaseSeat();

    expect(await fixture.readWaitlist()).toEqual({
      [members[14]!.id]: 'offered',
      [members[15]!.id]: 'waiting',
    });
    await expectConsistentSeats(fixture);
  });

  it.each([
    [2, { banu: 'offered', ceren: 'waiting' }],
    [9, { banu: 'offered', ceren: 'offered' }],
  ])('is made when the capacity is raised to %i', async (capacity, expectedWaitlist) => {
    const fixture = await setUpWaitlist();
    await fixture.editEvent({ capacity });
    expect(await fixture.readWaitlist()).toEqual(expectedWaitlist);
    await expectConsistentSeats(fixture);
  });

  it('covers one paid seat, and survives a declined card without being extended', async () => {
    const fixture = await setUpWaitlist({ priceMinor: 850 });
    await fixture.releaseSeat();
    const { offerExpiresAt } = (await fixture.readOffer())!;
    await expectRefusal(fixture.createOrder(fixture.banu, 2), 'not_enough_seats');

    const { orderId } = await fixture.createOrder(fixture.banu);
    await expectRefusal(fixture.joinWaitlist(fixture.banu), 'unpaid_order_exists');
    await fixture.completePayment(orderId, 'failed');
    expect(await fixture.readOffer()).toMatchObject({ memberId: 'banu', offerExpiresAt });

    await fixture.buyTickets(fixture.banu);
    expect(await fixture.readWaitlist()).toEqual({ ceren: 'waiting' });
    await expectConsistentSeats(fixture);
  });
});
