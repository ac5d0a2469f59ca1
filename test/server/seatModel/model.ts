import { expect } from 'vitest';

import { createFakePaymentProcessor } from '@dev/functions/payments';
import { countAvailableSeats } from '@domain/events/availability';
import { isTicketConfirmed } from '@domain/tickets/ticket';

import { testEnvironment } from '../../environment';
import { expectConsistentSeats, setUpEvent } from '../ticketing';
import { DAY_MS } from '@domain/time/durations';

const MEMBER_COUNT = 6;

export async function setUpSeatSystem(priceMinor: number) {
  const fixture = await setUpEvent({
    priceMinor,
    capacity: 3,
    startsAt: new Date(Date.now() + 365 * DAY_MS),
  });
  const members = await fixture.addMembers(MEMBER_COUNT);
  const processor = createFakePaymentProcessor(fixture.firestore, testEnvironment);
  const processorState = {
    isFaulty: false,
    refundsByKey: new Map<string, { processorRef: string; amountMinor: number }>(),
  };
  let faultCount = 0;
  fixture.createCheckoutSpy.mockImplementation((request) =>
    processorState.isFaulty
      ? Promise.reject(new Error('Injected fault.'))
      : processor.createCheckout(request),
  );
  fixture.refundPaymentSpy.mockImplementation(async (request) => {
    // Every second fault loses only the response: the money has moved.
    if (!processorState.isFaulty || faultCount++ % 2 === 1)
      processorState.refundsByKey.set(request.idempotencyKey, request);
    if (processorState.isFaulty) throw new Error('Injected fault.');
  });

  // A logical clock, so that a run does not depend on the speed of the machine.
  let epochMs = Date.now();
  fixture.dependencies.getCurrentTime = () => new Date(epochMs++);
  return {
    ...fixture,
    members,
    processorState,
    advanceClock: (durationMs: number) => void (epochMs += durationMs),
    getMember: (memberId: string) => members.find(({ id }) => id === memberId)!,
  };
}

export type SeatSystem = Awaited<ReturnType<typeof setUpSeatSystem>>;
type SeatState = Awaited<ReturnType<typeof expectConsistentSeats>>;

export interface SeatModel {
  /** The documents after the last step, in order of creation. */
  state: SeatState;
  /** The orders for which the processor has taken money. */
  chargedOrderIds: Set<string>;
  /** Transitions such as `order:failed>paid`, collected to show that the runs reach them. */
  observedTransitions: Set<string>;
}

function checkPayments({ state, chargedOrderIds }: SeatModel, { processorState }: SeatSystem) {
  for (const order of state.orders) {
    const tickets = state.tickets.filter(({ orderId }) => orderId === order.id);
    const refunds = [...processorState.refundsByKey.values()].filter(
      ({ processorRef }) => processorRef === order.processorRef,
    );
    const isCharged = chargedOrderIds.has(order.id);

    expect(tickets).toHaveLength(order.quantity);
    expect(tickets.filter(({ status }) => status === 'pending_payment')).toHaveLength(
      order.status === 'created' ? order.quantity : 0,
    );
    expect(tickets.filter(isTicketConfirmed)).toHaveLength(
      isCharged && order.refundStatus === null ? order.quantity : 0,
    );
    if (!isCharged) expect(order.refundStatus).toBeNull();
    if (order.refundStatus === null) expect(refunds).toEqual([]);
    else if (order.refundStatus === 'done')
      expect(refunds).toMatchObject([{ amountMinor: order.amountMinor }]);
    else expect(order.nextRefundAttemptAt).not.toBeNull();
  }
}

function checkMembers({ event, tickets, orders, entries }: SeatState) {
  const ownTickets = tickets.filter((ticket) => isTicketConfirmed(ticket) && !ticket.isGuest);
  const unpaidOrders = orders.filter(({ status }) => status === 'created');
  for (const exclusiveBookings of [
    [...ownTickets, ...entries],
    [...unpaidOrders, ...entries],
  ]) {
    expect(new Set(exclusiveBookings.map(({ memberId }) => memberId)).size).toBe(exclusiveBookings.length);
  }
  if (event.waitingCount > 0) expect(countAvailableSeats(event)).toBe(0);
}

/** Records each change of `getValue`, and sorts by first appearance, because ids differ between replays. */
function trackDocuments<Model extends { id: string }>(
  model: SeatModel,
  label: string,
  previousDocuments: Model[],
  documents: Model[],
  getValue: (document: Model) => string,
) {
  const findIndex = ({ id }: Model) => previousDocuments.findIndex((document) => document.id === id);
  const retainedDocuments = previousDocuments.flatMap((previousDocument) => {
    const document = documents.find(({ id }) => id === previousDocument.id);
    model.observedTransitions.add(
      `${label}:${getValue(previousDocument)}>${document ? getValue(document) : 'deleted'}`,
    );
    return document ?? [];
  });
  return [...retainedDocuments, ...documents.filter((document) => findIndex(document) < 0)];
}

export async function checkInvariants(model: SeatModel, system: SeatSystem) {
  const { event, tickets, orders, entries } = await expectConsistentSeats(system);
  const { state } = model;
  tickets.sort((left, right) => left.orderPosition - right.orderPosition);
  model.state = {
    event,
    tickets: trackDocuments(model, 'ticket', state.tickets, tickets, ({ status, transferredBy }) =>
      status === 'valid' && transferredBy !== null ? 'transferred' : status,
    ),
    orders: trackDocuments(model, 'order', state.orders, orders, (order) =>
      order.refundStatus === 'done'
        ? order.refundReason!
        : (order.refundStatus ?? order.failureReason ?? order.status),
    ),
    entries: trackDocuments(model, 'entry', state.entries, entries, ({ status }) => status),
  };
  checkPayments(model, system);
  checkMembers(model.state);
}
