import { LANGUAGE_TAGS, type Locale } from '../locale';
import { getDateFormatter } from './formatterCache';

const DATE_STYLES = {
  /** 19:30 */
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  /** 14 */
  day: { day: 'numeric' },
  /** Thu */
  weekday: { weekday: 'short' },
  /** Jan */
  month: { month: 'short' },
  /** 14 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** Thu 14 Jan */
  shortDate: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thursday 14 January */
  longDate: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 14 Jan 2027 */
  dateWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export function formatDate(instant: Date, style: DateStyle, locale: Locale, timeZone: string): string {
  return getDateFormatter(LANGUAGE_TAGS[locale], { ...DATE_STYLES[style], timeZone }).format(instant);
}
