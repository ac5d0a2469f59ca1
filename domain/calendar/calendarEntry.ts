import type { ClubEvent } from '../events/event';
import { buildEventLink } from '../links/eventLinks';

export const REMINDER_LEAD_MINUTES = 120;

export interface CalendarEntry extends Pick<ClubEvent, 'id' | 'title' | 'startsAt' | 'endsAt' | 'timeZone'> {
  location: string;
  /** Ends with `url`, because Android calendars have no URL field. */
  notes: string;
  url: string;
}

export function createCalendarEntry(event: ClubEvent, linkOrigin: string): CalendarEntry {
  const { id, title, startsAt, endsAt, timeZone } = event;
  const url = buildEventLink(linkOrigin, id);
  return {
    id,
    title,
    startsAt,
    endsAt,
    timeZone,
    url,
    location: `${event.venueName}, ${event.address}`,
    notes: `${event.description}\n\n${url}`.trim(),
  };
}
