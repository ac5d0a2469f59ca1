import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';
import { countCalendarDays } from '@domain/time/timeZones';

const DAYS_PER_WEEK = 7;
/** A date without its year is unambiguous up to about this age. */
const MAX_YEARLESS_DAY_COUNT = 300;

/** `separator` names a day in a thread. `list` is the short stamp of a conversation row. */
export function useDayFormatter(): (instant: Date, style: 'separator' | 'list') => string {
  const { t } = useTranslation();
  const { formatDate, deviceTimeZone } = useFormatters();
  const now = useCurrentTime();
  return (instant, style) => {
    const dayCount = countCalendarDays(instant, now, deviceTimeZone);
    if (dayCount <= 0) return style === 'list' ? formatDate(instant, 'time') : t('chat.today');
    if (dayCount === 1) return t('chat.yesterday');
    if (dayCount > MAX_YEARLESS_DAY_COUNT) return formatDate(instant, 'dateWithYear');
    if (style === 'separator') return formatDate(instant, 'longDate');
    return formatDate(instant, dayCount < DAYS_PER_WEEK ? 'weekday' : 'dayMonth');
  };
}
