import type { QuerySpec } from '../collection';
import { MAX_EVENT_CAPACITY } from '../events/contracts';
import { orderCollection, type Order, type RefundStatus } from '../ticketing/order';
import { ticketCollection, type Ticket } from '../tickets/ticket';

/** Its one result is the first arrival for `asc` and the last for `desc`. */
export function buildArrivalsQuery(eventId: string, direction: 'asc' | 'desc'): QuerySpec<Ticket> {
  return {
    collection: ticketCollection,
    filters: [
      ['eventId', '==', eventId],
      ['status', '==', 'checked_in'],
    ],
    orderBy: [['checkedInAt', direction]],
    limit: 1,
  };
}

export function buildArrivalRangeQuery(eventId: string, start: Date, end: Date): QuerySpec<Ticket> {
  const { filters = [], ...query } = buildArrivalsQuery(eventId, 'asc');
  return { ...query, filters: [...filters, ['checkedInAt', '>=', start], ['checkedInAt', '<', end]] };
}

/** The ordering puts `amountMinor` in the index, which a sum requires. Each match holds at least one seat. */
export function buildRevenueQuery(eventId: string): QuerySpec<Order> {
  return {
    collection: orderCollection,
    filters: [
      ['eventId', '==', eventId],
      ['status', '==', 'paid'],
      ['refundStatus', '==', null],
    ],
    orderBy: [['amountMinor', 'asc']],
    limit: MAX_EVENT_CAPACITY,
  };
}

export function buildEventRefundsQuery(eventId: string): QuerySpec<Order> {
  return {
    collection: orderCollection,
    filters: [
      ['eventId', '==', eventId],
      ['refundStatus', 'in', ['queued', 'failing', 'done'] satisfies RefundStatus[]],
    ],
    limit: 1,
  };
}
