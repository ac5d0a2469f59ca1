import { auditCollection, type AuditEntry } from '../audit/auditEntry';
import { PAGE_SIZE, type QueryFilter, type QuerySpec } from '../collection';
import type { ClubEvent } from '../events/event';
import { buildUpcomingEventsQuery } from '../events/queries';
import { ticketCollection, type Ticket } from '../tickets/ticket';
import { addMilliseconds, DAY_MS } from '../time/durations';
import { scanCollection, type Scan } from './scan';

const SERVER_PAGE_SIZE = 500;

export const SCAN_FILTERS = ['all', 'refused', 'conflict'] as const;
export type ScanFilter = (typeof SCAN_FILTERS)[number];

/** Published events that are under way or start within a day. */
export function buildDoorEventsQuery(now: Date): QuerySpec<ClubEvent> {
  const { filters = [], ...query } = buildUpcomingEventsQuery('all', true, now);
  return { ...query, filters: [...filters, ['startsAt', '<=', addMilliseconds(now, DAY_MS)]] };
}

export function buildGuestTicketsQuery(eventId: string): QuerySpec<Ticket> {
  return {
    collection: ticketCollection,
    filters: [['eventId', '==', eventId]],
    orderBy: [['__name__', 'asc']],
    limit: SERVER_PAGE_SIZE,
  };
}

export function buildChangedTicketsQuery(eventId: string, changedSince: Date): QuerySpec<Ticket> {
  return {
    collection: ticketCollection,
    filters: [
      ['eventId', '==', eventId],
      ['updatedAt', '>=', changedSince],
    ],
    orderBy: [['updatedAt', 'asc']],
    limit: SERVER_PAGE_SIZE,
  };
}

export function buildHolderTicketsQuery(eventId: string, memberId: string): QuerySpec<Ticket> {
  return {
    collection: ticketCollection,
    filters: [
      ['eventId', '==', eventId],
      ['memberId', '==', memberId],
    ],
    limit: SERVER_PAGE_SIZE,
  };
}

export function buildSuspensionChangesQuery(changedSince: Date): QuerySpec<AuditEntry> {
  return {
    collection: auditCollection,
    filters: [
      ['action', 'in', ['member_suspended', 'member_reinstated']],
      ['createdAt', '>=', changedSince],
    ],
    orderBy: [['createdAt', 'asc']],
    limit: SERVER_PAGE_SIZE,
  };
}

export function buildScanLogQuery(eventId: string, filter: ScanFilter): QuerySpec<Scan> {
  const filters: QueryFilter<Scan>[] = [['eventId', '==', eventId]];
  if (filter !== 'all') filters.push(['category', '==', filter]);
  return { collection: scanCollection, filters, orderBy: [['scannedAt', 'desc']], limit: PAGE_SIZE };
}

export function buildHolderScansQuery(memberId: string): QuerySpec<Scan> {
  return { collection: scanCollection, filters: [['holderId', '==', memberId]], limit: SERVER_PAGE_SIZE };
}
