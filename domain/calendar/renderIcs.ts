import { createEvent } from 'ics';

import { REMINDER_LEAD_MINUTES, type CalendarEntry } from './calendarEntry';

/** The UID is stable, so a second import updates the entry instead of doubling it. */
export function renderIcs({ id, title, startsAt, endsAt, location, notes, url }: CalendarEntry): string {
  const { value, error } = createEvent({
    productId: 'Mimoza',
    uid: `${id}@${new URL(url).hostname}`,
    title,
    location,
    url,
    description: notes,
    start: startsAt.getTime(),
    startInputType: 'utc',
    end: endsAt.getTime(),
    endInputType: 'utc',
    alarms: [
      { action: 'display', description: title, trigger: { minutes: REMINDER_LEAD_MINUTES, before: true } },
    ],
  });
  if (!value) throw new Error(`Event ${id} cannot be encoded as iCalendar.`, { cause: error });
  return value;
}
