import { describe, expect, it } from 'vitest';

import { DELETED_MEMBER_ID } from '@domain/ticketing/order';
import { DAY_MS, HOUR_MS } from '@domain/time/durations';
import { expectConsistentSeats, setUpEvent, type EventFixture } from '@test/server/ticketing';

import { eraseMemberData, exportMemberData } from './memberData';

/** As account deletion does: her member document goes first, and the erasure runs more than once. */
async function deleteAda(fixture: EventFixture) {
  await fixture.firestore.doc('members/ada').delete();
  await eraseMemberData(fixture.dependencies, fixture.ada);
  await eraseMemberData(fixture.dependencies, fixture.ada);
  const documents = await expectConsistentSeats(fixture);
  expect(JSON.stringify([documents, await fixture.readHolderIds()])).not.toMatch(/"ada"|Zeynep/i);
  return documents;
}

describe('exportMemberData', () => {
  it('lists her bookings without their QR tokens and checkout URLs', async () => {
    const fixture = await setUpEvent({ priceMinor: 850, title: 'Supper Club' });
    await fixture.buyTickets(fixture.ada);
    await fixture.buyTickets(fixture.banu);

    const sections = await exportMemberData(fixture.dependencies, fixture.ada);
    expect(sections).toMatchObject({
      tickets: [{ holderName: 'Ada', eventTitle: 'Supper Club' }],
      orders: [{ amountMinor: 850 }],
      waitlistEntries: [],
    });
    expect(JSON.stringify(sections)).not.toMatch(/qrToken|checkoutUrl/i);
  });
});

describe('eraseMemberData', () => {
  it('offers her seat to the waitlist', async () => {
    const fixture = await setUpEvent({ capacity: 1 });
    await fixture.createRsvp(fixture.ada);
    await fixture.joinWaitlist(fixture.banu);
    expect(await deleteAda(fixture)).toMatchObject({
      tickets: [{ status: 'cancelled' }],
      entries: [{ status: 'offered' }],
    });
  });

  it('passes her offer on', async () => {
    const fixture = await setUpEvent({ capacity: 1 });
    const { ada, banu, ceren } = fixture;
    await Promise.all([
      fixture.createRsvp(banu),
      fixture.joinWaitlist(ada),
      fixture.joinWaitlist(ceren),
      fixture.cancelRsvp(banu),
    ]);
    expect((await deleteAda(fixture)).entries).toMatchObject([{ memberId: 'ceren', status: 'offered' }]);
  });

  it('refunds her unused order even when the processor fails at first', async () => {
    const fixture = await setUpEvent({ priceMinor: 850 });
    await fixture.buyTickets(fixture.ada, 2, { guestNames: ['Zeynep'] });
    fixture.refundPaymentSpy.mockRejectedValueOnce(new Error('Injected.'));
    expect(await deleteAda(fixture)).toMatchObject({
      event: { confirmedSeatCount: 0 },
      orders: [{ memberId: DELETED_MEMBER_ID, refundStatus: 'failing', refundReason: 'account_deleted' }],
    });

    fixture.advanceClock(HOUR_MS);
    await fixture.runJob('retryRefunds');
    expect(await fixture.readRefunds()).toMatchObject([{ amountMinor: 1700 }]);
  });

  it('cancels her unpaid order, and refunds a payment that arrives afterwards', async () => {
    const fixture = await setUpEvent({ priceMinor: 850 });
    const { orderId } = await fixture.createOrder(fixture.ada);
    expect((await deleteAda(fixture)).event.heldSeatCount).toBe(0);
    await fixture.completePayment(orderId);
    expect(await fixture.readOrder(orderId)).toMatchObject({ status: 'refunded' });
  });

  it('leaves a transferred ticket valid, and its order refundable by a cancellation', async () => {
    const fixture = await setUpEvent({ priceMinor: 850 });
    const orderId = await fixture.buyTickets(fixture.ada, 2);
    await fixture.transferTicket(fixture.ada, (await fixture.readOrderTickets(orderId))[1]!.id, fixture.banu);
    await deleteAda(fixture);
    expect(await fixture.readOrderTickets(orderId)).toMatchObject([
      { status: 'cancelled' },
      { status: 'valid', memberId: 'banu' },
    ]);

    await fixture.cancelEvent();
    await fixture.runJob('resumeEventCancellations');
    expect(await fixture.readOrder(orderId)).toMatchObject({ status: 'refunded' });
  });

  it('keeps the attendance and revenue of a past event', async () => {
    const fixture = await setUpEvent({ priceMinor: 850 });
    await fixture.buyTickets(fixture.ada, 2, { guestNames: ['Zeynep'] });
    fixture.advanceClock(8 * DAY_MS);
    expect(await deleteAda(fixture)).toMatchObject({
      event: { confirmedSeatCount: 2 },
      orders: [{ status: 'paid', refundStatus: null }],
    });
  });
});
