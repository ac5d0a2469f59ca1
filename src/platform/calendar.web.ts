import type { CalendarEntry } from '@domain/calendar/calendarEntry';
import { renderIcs } from '@domain/calendar/renderIcs';

import type { CalendarOutcome } from './calendar';
import { shareFile } from './shareFile';

export async function addCalendarEntry(entry: CalendarEntry): Promise<CalendarOutcome> {
  await shareFile({
    fileName: `mimoza-${entry.id}.ics`,
    mimeType: 'text/calendar',
    content: renderIcs(entry),
  });
  return 'added';
}
