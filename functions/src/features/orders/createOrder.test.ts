import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { countRemainingSeats, getAvailability } from '@domain/events/availability';
import { cancelOrderContract } from '@domain/ticketing/contracts';
import { ORDER_HOLD_DURATION_MS } from '@domain/ticketing/order';
import { MINUTE_MS } from '@domain/time/durations';
import { expectRefusal } from '@test/server/expectRefusal';
import { collectOutcomes, expectConsistentSeats, setUpEvent } from '@test/server/ticketing';

describe('createOrder', () => {
  it('holds seats at the amount that the server computes, and names the guests', async () => {
    const fixture = await setUpEvent({ priceMinor: 850, title: 'Supper Club' });
    const options = { guestNames: ['  Zeynep \n Ak '], amountMinor: 1 };
    const { orderId, checkoutUrl } = await fixture.createOrder(fixture.ada, 3, options);

    const order = await fixture.readOrder(orderId);
    expect(order).toMatchObject({ status: 'created', quantity: 3, amountMinor: 2550, checkoutUrl });
    expect(fixture.createCheckoutSpy).toHaveBeenCalledExactlyOnceWith({
      orderId,
      amountMinor: 2550,
      currency: 'TRY',
      description: '3 × Supper Club',
      locale: 'en',
      returnUrl: `${fixture.dependencies.settings.linkOrigin}/checkout/return`,
      expiresAt: new Date(order.createdAt.getTime() + 30 * MINUTE_MS),
    });
    expect(await fixture.readOrderTickets(orderId)).toMatchObject([
      { status: 'pending_payment', issuedAt: null, isGuest: false, holderName: 'Ada' },
      { status: 'pending_payment', issuedAt: null, isGuest: true, holderName: 'Zeynep Ak' },
      { status: 'pending_payment', issuedAt: null, isGuest: true, holderName: '' },
    ]);
    await expectConsistentSeats(fixture);
  });

  it('makes every ticket of her second order a guest’s', async () => {
    const fixture = await setUpEvent({ priceMinor: 850 });
    await fixture.buyTickets(fixture.ada);
    const orderId = await fixture.buyTickets(fixture.ada, 1, { guestNames: ['Zeynep'] });
    expect(await fixture.readOrderTickets(orderId)).toMatchObject([{ isGuest: true, holderName: 'Zeynep' }]);
  });

  it('accepts one of 20 parallel orders of 2 for 2 seats', async () => {
    const fixture = await setUpEvent({ priceMinor: 850, capacity: 2 });
    const members = await fixture.addMembers(20);
    const outcomes = await collectOutcomes(members.map((member) => fixture.createOrder(member, 2)));
    expect(outcomes).toEqual(['accepted', ...Array(19).fill('seats_reserved')]);
    expect((await expectConsistentSeats(fixture)).orders).toHaveLength(1);
  });

  it('reserves the last seat for an unpaid order until it expires', async () => {
    const fixture = await setUpEvent({ priceMinor: 850, capacity: 1 });
    const { orderId } = await fixture.createOrder(fixture.ada);
    const event = await fixture.readEvent();
    expect([countRemainingSeats(event), getAvailability(event, new Date())]).toEqual([1, 'reserved']);

    fixture.advanceClock(25 * MINUTE_MS);
    await fixture.runJob('expireOrders');
    await expectRefusal(fixture.createOrder(fixture.banu), 'seats_reserved');

    fixture.advanceClock(5 * MINUTE_MS);
    await fixture.runJob('expireOrders');
    await fixture.createOrder(fixture.banu);
    expect(await fixture.readOrder(orderId)).toMatchObject({ status: 'failed', failureReason: 'expired' });
    expect(await fixture.readOrderTickets(orderId)).toMatchObject([{ status: 'cancelled', issuedAt: null }]);
    await expectConsistentSeats(fixture);
  });

  it('returns the first result for a repeated requestId, but not to another member', async () => {
    const fixture = await setUpEvent({ priceMinor: 850 });
    const options = { requestId: randomUUID() };
    const repeatOrder = () => fixture.createOrder(fixture.ada, 2, options);
    const [result, concurrentResult] = await Promise.all([repeatOrder(), repeatOrder()]);
    await fixture.completePayment(result.orderId);

    expect([concurrentResult, await repeatOrder()]).toEqual([result, result]);
    expect((await fixture.createOrder(fixture.banu, 1, options)).orderId).not.toBe(result.orderId);
    expect((await expectConsistentSeats(fixture)).tickets).toHaveLength(3);
  });

  it('allows one unpaid order per event, and replaces an expired one before the job has run', async () => {
    const fixture = await setUpEvent({ priceMinor: 850, capacity: 2 });
    const { orderId } = await fixture.createOrder(fixture.ada);
    await expectRefusal(fixture.createOrder(fixture.ada), 'unpaid_order_exists');

    fixture.advanceClock(ORDER_HOLD_DURATION_MS);
    await fixture.createOrder(fixture.ada, 2);
    expect(await fixture.readOrder(orderId)).toMatchObject({ failureReason: 'expired' });
    await expectConsistentSeats(fixture);
  });

  it.each([
    [{ quantity: 0 }, { reason: 'invalid_input' }],
    [{ quantity: 5 }, { reason: 'invalid_input' }],
    [{ quantity: 1.5 }, { reason: 'invalid_input' }],
    [{ guestNames: ['x'.repeat(51)] }, { reason: 'invalid_input' }],
    [{ expectedAmountMinor: 800 }, { reason: 'price_changed' }],
    [{ quantity: 4 }, { reason: 'not_enough_seats', values: { available: 3 } }],
  ])('refuses %o and holds nothing', async (options, details) => {
    const fixture = await setUpEvent({ priceMinor: 850, capacity: 3 });
    await expect(fixture.createOrder(fixture.ada, 1, options)).rejects.toMatchObject({ details });
    expect(await expectConsistentSeats(fixture)).toMatchObject({ orders: [], tickets: [] });
  });

  it('refuses a free event', async () => {
    const fixture = await setUpEvent();
    await expectRefusal(fixture.createOrder(fixture.ada), 'event_not_paid');
  });

  it('holds no seat without a processor', async () => {
    const fixture = await setUpEvent({ priceMinor: 850 });
    fixture.dependencies.paymentProcessor = null;
    await expectRefusal(fixture.createOrder(fixture.ada), 'payments_unavailable');
    expect(await expectConsistentSeats(fixture)).toMatchObject({ orders: [], tickets: [] });
  });

  it('calls the processor after the commit, and releases the hold when that call fails', async () => {
    const fixture = await setUpEvent({ priceMinor: 850 });
    const options = { requestId: randomUUID() };
    let heldSeatCount;
    fixture.createCheckoutSpy.mockImplementationOnce(async () => {
      ({ heldSeatCount } = await fixture.readEvent());
      throw new Error('Injected processor failure.');
    });
    await expectRefusal(fixture.createOrder(fixture.ada, 2, options), 'checkout_failed');
    await expectRefusal(fixture.createOrder(fixture.ada, 2, options), 'checkout_failed');

    expect(heldSeatCount).toBe(2);
    expect(await expectConsistentSeats(fixture)).toMatchObject({
      event: { heldSeatCount: 0 },
      orders: [{ status: 'failed', failureReason: 'processor_error' }],
    });
  });
});

describe('cancelOrder', () => {
  it('releases the seats once, for the buyer only', async () => {
    const fixture = await setUpEvent({ priceMinor: 850 });
    const { orderId } = await fixture.createOrder(fixture.ada, 2);
    await expectRefusal(
      fixture.callFunction(cancelOrderContract, fixture.banu, { orderId }),
      'order_not_found',
    );
    await fixture.callFunction(cancelOrderContract, fixture.ada, { orderId });
    await fixture.callFunction(cancelOrderContract, fixture.ada, { orderId });

    expect(await expectConsistentSeats(fixture)).toMatchObject({
      event: { heldSeatCount: 0 },
      orders: [{ status: 'failed', failureReason: 'cancelled' }],
    });
  });

  it('refuses a paid order', async () => {
    const fixture = await setUpEvent({ priceMinor: 850 });
    const orderId = await fixture.buyTickets(fixture.ada);
    await expectRefusal(
      fixture.callFunction(cancelOrderContract, fixture.ada, { orderId }),
      'order_already_paid',
    );
  });
});
