import { PAGE_SIZE, type QueryFilter, type QuerySpec } from '../collection';
import { MAX_EVENT_CAPACITY } from '../events/contracts';
import { eventCollection, type ClubEvent } from '../events/event';
import { memberCollection, type Member } from '../members/member';
import {
  CONFIRMED_TICKET_STATUSES,
  getHolderCollection,
  ticketCollection,
  type EventHolder,
  type Ticket,
} from '../tickets/ticket';
import { eventCancellationCollection, type EventCancellation } from './eventCancellation';
import { eventNoticeCollection, type EventNotice } from './notice';
import { orderCollection, type Order, type RefundStatus } from './order';
import { MAX_WAITLIST_LENGTH, waitlistEntryCollection, type WaitlistEntry } from './waitlistEntry';

const MEMBER_WAITLIST_PAGE_SIZE = 50;
const JOB_PAGE_SIZE = 200;

/** Firestore's limit on the product of the lengths of a query's `in` lists. */
export const MAX_DISJUNCTION_COUNT = 30;

export const ORDER_FILTERS = ['all', 'paid', 'refunds', 'failing'] as const;
export type OrderFilter = (typeof ORDER_FILTERS)[number];

const ORDER_FILTER_CONDITIONS: Record<OrderFilter, QueryFilter<Order>[]> = {
  all: [],
  paid: [
    ['status', '==', 'paid'],
    ['refundStatus', '==', null],
  ],
  refunds: [['refundStatus', 'in', ['queued', 'failing', 'done']]],
  failing: [['refundStatus', '==', 'failing']],
};

function createOrderQuery(...filters: QueryFilter<Order>[]): QuerySpec<Order> {
  return { collection: orderCollection, filters, limit: JOB_PAGE_SIZE };
}

function createOrderListQuery(eventId: string, filters: QueryFilter<Order>[]): QuerySpec<Order> {
  return {
    ...createOrderQuery(['eventId', '==', eventId], ...filters),
    orderBy: [['createdAt', 'desc']],
    limit: PAGE_SIZE,
  };
}

function createTicketQuery(...filters: QueryFilter<Ticket>[]): QuerySpec<Ticket> {
  return { collection: ticketCollection, filters, limit: JOB_PAGE_SIZE };
}

function createWaitlistQuery(...filters: QueryFilter<WaitlistEntry>[]): QuerySpec<WaitlistEntry> {
  return { collection: waitlistEntryCollection, filters, limit: JOB_PAGE_SIZE };
}

/** Includes an expired order until the next run of `expireOrders`. */
export function buildUnpaidOrdersQuery(memberId: string): QuerySpec<Order> {
  return { ...createOrderQuery(['memberId', '==', memberId], ['status', '==', 'created']), limit: PAGE_SIZE };
}

export function buildMemberOrdersQuery(memberId: string): QuerySpec<Order> {
  return createOrderQuery(['memberId', '==', memberId]);
}

export function buildEventOrdersQuery(eventId: string, filter: OrderFilter): QuerySpec<Order> {
  return createOrderListQuery(eventId, ORDER_FILTER_CONDITIONS[filter]);
}

export function buildBuyerSearchQuery(): QuerySpec<Member> {
  return {
    collection: memberCollection,
    filters: [['searchTokens', 'array-contains', '']],
    limit: MAX_DISJUNCTION_COUNT,
  };
}

export function buildOrdersOfBuyersQuery(eventId: string, memberIds: string[]): QuerySpec<Order> {
  return createOrderListQuery(eventId, [['memberId', 'in', memberIds]]);
}

/** Orders that are unpaid, or paid with no refund yet. */
export function buildOpenOrdersQuery(eventId: string): QuerySpec<Order> {
  return createOrderQuery(
    ['eventId', '==', eventId],
    ['status', 'in', ['created', 'paid']],
    ['refundStatus', '==', null],
  );
}

/** Orders that received a payment, whether or not it has been refunded. */
export function buildChargedOrdersQuery(eventId: string): QuerySpec<Order> {
  return createOrderQuery(['eventId', '==', eventId], ['paidAt', '>', new Date(0)]);
}

export function buildRefundsByStatusQuery(eventId: string, refundStatus: RefundStatus): QuerySpec<Order> {
  return createOrderQuery(['eventId', '==', eventId], ['refundStatus', '==', refundStatus]);
}

export function buildExpiredOrdersQuery(now: Date): QuerySpec<Order> {
  return {
    ...createOrderQuery(['status', '==', 'created'], ['expiresAt', '<=', now]),
    orderBy: [['expiresAt', 'asc']],
  };
}

export function buildDueRefundsQuery(now: Date): QuerySpec<Order> {
  return {
    ...createOrderQuery(['nextRefundAttemptAt', '<=', now]),
    orderBy: [['nextRefundAttemptAt', 'asc']],
  };
}

export function buildMemberTicketsQuery(memberId: string): QuerySpec<Ticket> {
  return createTicketQuery(['memberId', '==', memberId]);
}

export function buildTransferredTicketsQuery(senderId: string): QuerySpec<Ticket> {
  return createTicketQuery(['transferredBy', '==', senderId]);
}

export function buildConfirmedTicketsOfMembersQuery(eventId: string, memberIds: string[]): QuerySpec<Ticket> {
  return {
    ...createTicketQuery(
      ['eventId', '==', eventId],
      ['status', 'in', CONFIRMED_TICKET_STATUSES],
      ['memberId', 'in', memberIds],
    ),
    limit: MAX_EVENT_CAPACITY,
  };
}

export function buildConfirmedTicketsQuery(eventId: string): QuerySpec<Ticket> {
  return createTicketQuery(['eventId', '==', eventId], ['status', 'in', CONFIRMED_TICKET_STATUSES]);
}

export function buildHoldersQuery(eventId: string): QuerySpec<EventHolder> {
  return { collection: getHolderCollection(eventId), limit: JOB_PAGE_SIZE };
}

export function buildMemberWaitlistQuery(memberId: string): QuerySpec<WaitlistEntry> {
  return { ...createWaitlistQuery(['memberId', '==', memberId]), limit: MEMBER_WAITLIST_PAGE_SIZE };
}

export function buildWaitlistEntriesOfMembersQuery(
  eventId: string,
  memberIds: string[],
): QuerySpec<WaitlistEntry> {
  return createWaitlistQuery(['eventId', '==', eventId], ['memberId', 'in', memberIds]);
}

/** Every waiting member and every offer, in one page. */
export function buildEventWaitlistQuery(eventId: string): QuerySpec<WaitlistEntry> {
  return {
    ...createWaitlistQuery(['eventId', '==', eventId]),
    limit: MAX_WAITLIST_LENGTH + MAX_EVENT_CAPACITY,
  };
}

export function buildWaitlistHeadQuery(eventId: string, limit: number): QuerySpec<WaitlistEntry> {
  return {
    ...createWaitlistQuery(['eventId', '==', eventId], ['status', '==', 'waiting']),
    orderBy: [['sequenceNumber', 'asc']],
    limit,
  };
}

export function buildPrecedingWaitlistEntriesQuery(
  eventId: string,
  sequenceNumber: number,
): QuerySpec<WaitlistEntry> {
  return createWaitlistQuery(
    ['eventId', '==', eventId],
    ['status', '==', 'waiting'],
    ['sequenceNumber', '<', sequenceNumber],
  );
}

export function buildExpiredOffersQuery(now: Date): QuerySpec<WaitlistEntry> {
  return { ...createWaitlistQuery(['offerExpiresAt', '<=', now]), orderBy: [['offerExpiresAt', 'asc']] };
}

export function buildWaitlistedEventsQuery(): QuerySpec<ClubEvent> {
  return {
    collection: eventCollection,
    filters: [['waitingCount', '>', 0]],
    orderBy: [['waitingCount', 'asc']],
    limit: JOB_PAGE_SIZE,
  };
}

export function buildStartingEventsQuery(now: Date, latestStartTime: Date): QuerySpec<ClubEvent> {
  return {
    collection: eventCollection,
    filters: [
      ['status', '==', 'published'],
      ['startsAt', '>', now],
      ['startsAt', '<=', latestStartTime],
    ],
    orderBy: [['startsAt', 'asc']],
    limit: JOB_PAGE_SIZE,
  };
}

export function buildUnsentNoticesQuery(): QuerySpec<EventNotice> {
  return { collection: eventNoticeCollection, filters: [['isSent', '==', false]], limit: JOB_PAGE_SIZE };
}

export function buildEventCancellationsQuery(): QuerySpec<EventCancellation> {
  return { collection: eventCancellationCollection, limit: JOB_PAGE_SIZE };
}
