import { PAGE_SIZE, type QueryFilter, type QuerySpec } from '../collection';
import { addMilliseconds, DAY_MS } from '../time/durations';
import { eventCollection, MAX_EVENT_DURATION_DAYS, type ClubEvent } from './event';

export const EVENT_FILTERS = ['all', 'free', 'paid', 'vip'] as const;
export type EventFilter = (typeof EVENT_FILTERS)[number];

export const ADMIN_EVENT_FILTERS = ['upcoming', 'drafts', 'past'] as const;
export type AdminEventFilter = (typeof ADMIN_EVENT_FILTERS)[number];

function createUnfinishedEventsQuery(now: Date, filters: QueryFilter<ClubEvent>[]): QuerySpec<ClubEvent> {
  return {
    collection: eventCollection,
    filters: [
      ...filters,
      // Without this bound, the index scan would start at the club's first event.
      ['startsAt', '>=', addMilliseconds(now, -MAX_EVENT_DURATION_DAYS * DAY_MS)],
      ['endsAt', '>', now],
    ],
    orderBy: [['startsAt', 'asc']],
    limit: PAGE_SIZE,
  };
}

export function buildUpcomingEventsQuery(
  filter: EventFilter,
  canSeeVipEvents: boolean,
  now: Date,
): QuerySpec<ClubEvent> {
  const filters: QueryFilter<ClubEvent>[] = [['status', '==', 'published']];
  if (filter === 'vip' || !canSeeVipEvents) filters.push(['vipOnly', '==', filter === 'vip']);
  if (filter === 'free') filters.push(['priceMinor', '==', 0]);
  if (filter === 'paid') filters.push(['priceMinor', '>', 0]);
  return createUnfinishedEventsQuery(now, filters);
}

export function buildAdminEventsQuery(filter: AdminEventFilter, now: Date): QuerySpec<ClubEvent> {
  const announcedFilter: QueryFilter<ClubEvent> = ['status', 'in', ['published', 'cancelled']];
  if (filter === 'upcoming') return createUnfinishedEventsQuery(now, [announcedFilter]);
  return {
    collection: eventCollection,
    filters: filter === 'drafts' ? [['status', '==', 'draft']] : [announcedFilter, ['endsAt', '<=', now]],
    orderBy: [['endsAt', 'desc']],
    limit: PAGE_SIZE,
  };
}
