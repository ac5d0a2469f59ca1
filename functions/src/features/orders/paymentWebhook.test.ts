import { describe, expect, it, vi } from 'vitest';

import { createSignedWebhook } from '@dev/functions/payments';
import { cancelOrderContract } from '@domain/ticketing/contracts';
import { ORDER_HOLD_DURATION_MS } from '@domain/ticketing/order';
import { DAY_MS } from '@domain/time/durations';
import type { PaymentNotification } from '@server/lib/providers/paymentProcessor';
import { expectConsistentSeats, setUpEvent, type EventFixture } from '@test/server/ticketing';

import { processPaymentWebhook } from './paymentWebhook';

async function setUpUnpaidOrder() {
  const fixture = await setUpEvent({ priceMinor: 850, capacity: 3 });
  const { orderId } = await fixture.createOrder(fixture.ada, 2);
  const processorRef = (await fixture.readOrder(orderId)).processorRef!;
  const createWebhook = (overrides?: Partial<PaymentNotification>) =>
    createSignedWebhook({
      orderId,
      processorRef,
      outcome: 'paid',
      amountMinor: 1700,
      currency: 'TRY',
      ...overrides,
    });
  return {
    fixture,
    orderId,
    createWebhook,
    sendWebhook: (overrides?: Partial<PaymentNotification>) =>
      processPaymentWebhook(fixture.dependencies, createWebhook(overrides)),
    async expireOrder() {
      fixture.advanceClock(ORDER_HOLD_DURATION_MS);
      await fixture.runJob('expireOrders');
    },
  };
}

describe('a payment webhook', () => {
  it('issues the tickets, and neither a repeat nor a later failure changes anything', async () => {
    const { fixture, sendWebhook } = await setUpUnpaidOrder();
    await sendWebhook({ currency: 'try' });
    const paidState = await expectConsistentSeats(fixture);
    expect(paidState).toMatchObject({
      orders: [{ status: 'paid' }],
      tickets: Array(2).fill({ status: 'valid', issuedAt: expect.any(Date) }),
    });

    await sendWebhook();
    await sendWebhook({ outcome: 'failed' });
    expect(await expectConsistentSeats(fixture)).toEqual(paidState);
    expect(await fixture.readRefunds()).toEqual([]);
  });

  it('releases the seats of a declined payment', async () => {
    const { fixture, sendWebhook } = await setUpUnpaidOrder();
    await sendWebhook({ outcome: 'failed' });
    expect(await expectConsistentSeats(fixture)).toMatchObject({
      orders: [{ status: 'failed', failureReason: 'declined' }],
      tickets: Array(2).fill({ status: 'cancelled', issuedAt: null }),
    });
  });

  it.each(['before', 'after'])(
    'issues tickets once when it fails %s the commit and is redelivered',
    async (phase) => {
      const { fixture, sendWebhook } = await setUpUnpaidOrder();
      const runTransaction = fixture.firestore.runTransaction.bind(fixture.firestore);
      const throwFailure = () => Promise.reject(new Error('Injected failure.'));
      vi.spyOn(fixture.firestore, 'runTransaction').mockImplementationOnce((updateFunction) =>
        phase === 'before'
          ? runTransaction((transaction) => updateFunction(transaction).then(throwFailure))
          : runTransaction(updateFunction).then(throwFailure),
      );
      await expect(sendWebhook()).rejects.toThrow('Injected failure.');
      await sendWebhook();
      expect((await expectConsistentSeats(fixture)).tickets).toMatchObject(
        Array(2).fill({ status: 'valid' }),
      );
    },
  );

  it('ignores an invalid signature and another system’s order', async () => {
    const { fixture, orderId, createWebhook, sendWebhook } = await setUpUnpaidOrder();
    const alteredWebhook = { ...createWebhook({ outcome: 'failed' }), rawBody: createWebhook().rawBody };
    expect(await processPaymentWebhook(fixture.dependencies, alteredWebhook)).toBe('invalid_signature');
    expect(await sendWebhook({ orderId: 'missing' })).toBe('foreign_order');
    expect(await sendWebhook({ orderId: 'shop/17' })).toBe('foreign_order');
    expect(await fixture.readRefunds()).toEqual([]);
    expect(await fixture.readOrder(orderId)).toMatchObject({ status: 'created' });
  });

  it('refunds the payment of a lost order once, but only in the deployment that issued the order', async () => {
    const { fixture, orderId, createWebhook, sendWebhook } = await setUpUnpaidOrder();
    await fixture.firestore.doc(`orders/${orderId}`).delete();
    const settings = { ...fixture.dependencies.settings, linkOrigin: 'https://staging.mimoza.example' };

    expect(await processPaymentWebhook({ ...fixture.dependencies, settings }, createWebhook())).toBe(
      'foreign_order',
    );
    await sendWebhook({ outcome: 'failed' });
    expect(await fixture.readRefunds()).toEqual([]);

    await sendWebhook();
    await sendWebhook();
    expect(await fixture.readRefunds()).toMatchObject([{ amountMinor: 1700 }]);
  });

  it.each([{ amountMinor: 850 }, { currency: 'GBP' }])(
    'refunds a payment with %o and issues no ticket',
    async (overrides) => {
      const { fixture, orderId, sendWebhook } = await setUpUnpaidOrder();
      await sendWebhook(overrides);
      await sendWebhook(overrides);
      expect(await fixture.readOrder(orderId)).toMatchObject({ status: 'created', paidAt: null });
      expect(await fixture.readRefunds()).toMatchObject([overrides]);
    },
  );

  it('refunds a second payment for one order', async () => {
    const { fixture, orderId, sendWebhook } = await setUpUnpaidOrder();
    await sendWebhook();
    await sendWebhook({ processorRef: 'second-payment' });
    expect(await fixture.readOrder(orderId)).toMatchObject({ status: 'paid', refundStatus: null });
    expect(await fixture.readRefunds()).toMatchObject([{ processorRef: 'second-payment' }]);
  });

  it('refunds a payment that arrives while the event is being cancelled', async () => {
    const { fixture, sendWebhook } = await setUpUnpaidOrder();
    await fixture.cancelEvent();
    await sendWebhook();
    expect(await expectConsistentSeats(fixture)).toMatchObject({
      event: { confirmedSeatCount: 0, heldSeatCount: 0 },
      orders: [{ status: 'refunded', failureReason: 'event_cancelled' }],
    });
  });
});

describe('a late payment', () => {
  it('gets its tickets when the purchase would be accepted now', async () => {
    const { fixture, sendWebhook, expireOrder } = await setUpUnpaidOrder();
    await expireOrder();
    await sendWebhook();
    expect(await expectConsistentSeats(fixture)).toMatchObject({
      event: { confirmedSeatCount: 2 },
      orders: [{ status: 'paid', failureReason: null }],
    });
  });

  it('issues guest tickets when she has bought her own in the meantime', async () => {
    const { fixture, orderId, sendWebhook, expireOrder } = await setUpUnpaidOrder();
    await expireOrder();
    await fixture.buyTickets(fixture.ada);
    await sendWebhook();
    expect(await fixture.readOrderTickets(orderId)).toMatchObject(
      Array(2).fill({ status: 'valid', isGuest: true, holderName: '' }),
    );
  });

  it.each<[string, (fixture: EventFixture, orderId: string) => unknown]>([
    ['the seats are taken', (fixture) => fixture.createOrder(fixture.banu, 2)],
    ['the price has changed', (fixture) => fixture.editEvent({ priceMinor: 900 })],
    ['the event is now VIP only', (fixture) => fixture.editEvent({ vipOnly: true })],
    ['the event has ended', (fixture) => fixture.advanceClock(8 * DAY_MS)],
    ['the event is cancelled', (fixture) => fixture.cancelEvent()],
    ['she is suspended', (fixture) => fixture.updateMember(fixture.ada, { status: 'suspended' })],
    [
      'she had cancelled the order',
      (fixture, orderId) => fixture.callFunction(cancelOrderContract, fixture.ada, { orderId }),
    ],
  ])('is refunded once, with a notice, when %s', async (_, applyChange) => {
    const { fixture, orderId, sendWebhook, expireOrder } = await setUpUnpaidOrder();
    await expireOrder();
    await applyChange(fixture, orderId);
    await sendWebhook();
    await sendWebhook();

    expect(await fixture.readOrder(orderId)).toMatchObject({
      status: 'refunded',
      refundReason: 'late_payment',
    });
    expect(await fixture.readOrderTickets(orderId)).toMatchObject(
      Array(2).fill({ status: 'cancelled', issuedAt: null }),
    );
    expect(fixture.refundPaymentSpy).toHaveBeenCalledOnce();
    expect(await fixture.readInbox(fixture.ada)).toMatchObject([
      { body: expect.stringContaining('refunding ₺17') },
    ]);
    await expectConsistentSeats(fixture);
  });
});
