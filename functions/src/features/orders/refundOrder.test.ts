import { describe, expect, it } from 'vitest';

import { auditCollection } from '@domain/audit/auditEntry';
import { getRefundProgressContract } from '@domain/ticketing/contracts';
import { HOUR_MS } from '@domain/time/durations';
import { expectRefusal } from '@test/server/expectRefusal';
import { expectConsistentSeats, setUpEvent } from '@test/server/ticketing';

async function setUpPaidOrder() {
  const fixture = await setUpEvent({ priceMinor: 850 });
  return { fixture, orderId: await fixture.buyTickets(fixture.ada, 2) };
}

describe('refundOrder', () => {
  it('voids the tickets, refunds once, and is not undone by a repeated payment webhook', async () => {
    const { fixture, orderId } = await setUpPaidOrder();
    await fixture.refundOrder(orderId);
    await fixture.refundOrder(orderId);
    await fixture.completePayment(orderId);

    expect(await expectConsistentSeats(fixture)).toMatchObject({
      orders: [{ status: 'refunded', refundStatus: 'done', refundReason: 'admin_request' }],
      tickets: Array(2).fill({ status: 'refunded' }),
    });
    expect(fixture.refundPaymentSpy).toHaveBeenCalledExactlyOnceWith(
      expect.objectContaining({ amountMinor: 1700, currency: 'TRY' }),
    );
    expect(await fixture.readCollection(auditCollection)).toMatchObject([
      { action: 'order_refunded', targetId: orderId },
    ]);
  });

  it('refunds the buyer of a transferred ticket, and tells both members', async () => {
    const { fixture, orderId } = await setUpPaidOrder();
    const [, guestTicket] = await fixture.readOrderTickets(orderId);
    await fixture.transferTicket(fixture.ada, guestTicket!.id, fixture.banu);
    await fixture.refundOrder(orderId);

    const { processorRef, memberId } = await fixture.readOrder(orderId);
    expect(memberId).toBe('ada');
    expect(await fixture.readRefunds()).toMatchObject([{ processorRef, amountMinor: 1700 }]);
    expect(await fixture.readHolderIds()).toEqual([]);
    expect(await fixture.readInbox(fixture.ada)).toMatchObject([
      { body: expect.stringContaining('refunding ₺17') },
    ]);
    expect(await fixture.readInbox(fixture.banu)).toContainEqual(
      expect.objectContaining({ body: expect.stringContaining('refunded to its buyer') }),
    );
  });

  it('reports a failing refund and retries it with the same idempotency key until it succeeds', async () => {
    const { fixture, orderId } = await setUpPaidOrder();
    const readProgress = () =>
      fixture.callFunction(getRefundProgressContract, fixture.admin, { eventId: fixture.eventId });
    fixture.refundPaymentSpy
      .mockRejectedValueOnce(new Error('Injected.'))
      .mockRejectedValueOnce(new Error('Injected.'));
    await fixture.refundOrder(orderId);
    await fixture.runJob('retryRefunds');
    expect(await fixture.readOrder(orderId)).toMatchObject({
      status: 'paid',
      refundStatus: 'failing',
      refundAttemptCount: 1,
    });
    expect(await readProgress()).toEqual({ paymentCount: 1, refundedCount: 0, failingCount: 1 });

    await fixture.refundOrder(orderId);
    fixture.advanceClock(HOUR_MS);
    await fixture.runJob('retryRefunds');

    expect(await readProgress()).toEqual({ paymentCount: 1, refundedCount: 1, failingCount: 0 });
    const idempotencyKeys = fixture.refundPaymentSpy.mock.calls.map(([request]) => request.idempotencyKey);
    expect(idempotencyKeys).toEqual(Array(3).fill(`refund-${orderId}`));
  });

  it('keeps a refund owed while there is no processor', async () => {
    const { fixture, orderId } = await setUpPaidOrder();
    fixture.dependencies.paymentProcessor = null;
    await fixture.refundOrder(orderId);
    expect(await fixture.readOrder(orderId)).toMatchObject({
      refundStatus: 'failing',
      nextRefundAttemptAt: expect.any(Date),
    });
  });

  it('refuses an unpaid or unknown order', async () => {
    const { fixture } = await setUpPaidOrder();
    await expectRefusal(
      fixture.refundOrder((await fixture.createOrder(fixture.banu)).orderId),
      'order_not_paid',
    );
    await expectRefusal(fixture.refundOrder('missing'), 'order_not_found');
  });
});
