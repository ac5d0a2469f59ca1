import {
  AlarmMethod,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  type ExpoCalendar,
} from 'expo-calendar';
import { Platform } from 'react-native';

import { runSystemPrompt } from '@/lib/systemPrompt';
import { REMINDER_LEAD_MINUTES, type CalendarEntry } from '@domain/calendar/calendarEntry';

export type CalendarOutcome = 'added' | 'permission_denied' | 'no_calendar';

/** Android has no default calendar, and may have none at all. */
async function findTargetCalendar(): Promise<ExpoCalendar | undefined> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const writableCalendars = (await getCalendars()).filter(
    ({ allowsModifications, isVisible }) => allowsModifications && isVisible,
  );
  return writableCalendars.find(({ isPrimary }) => isPrimary) ?? writableCalendars[0];
}

export async function addCalendarEntry({
  title,
  startsAt,
  endsAt,
  timeZone,
  location,
  notes,
  url,
}: CalendarEntry): Promise<CalendarOutcome> {
  const isWriteOnly = true;
  const { granted } = await runSystemPrompt(() => requestCalendarPermissions(isWriteOnly));
  if (!granted) return 'permission_denied';
  const calendar = await findTargetCalendar();
  if (calendar === undefined) return 'no_calendar';
  await calendar.createEvent({
    title,
    timeZone,
    location,
    notes,
    url,
    startDate: startsAt,
    endDate: endsAt,
    alarms: [{ relativeOffset: -REMINDER_LEAD_MINUTES, method: AlarmMethod.ALERT }],
  });
  return 'added';
}
