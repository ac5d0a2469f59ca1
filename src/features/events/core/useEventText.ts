import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { isFreeEvent, type ClubEvent } from '@domain/events/event';
import { DAY_MS } from '@domain/time/durations';
import { formatTimeZoneCity } from '@domain/time/timeZoneNames';

interface EventText {
  /** `19:30`, followed by the zone's name when it is not the device's. */
  startTime: string;
  /** `19:30–23:30`, likewise. */
  timeRange: string;
  /** `Thu 14 Jan · 19:30` */
  startDateTime: string;
  price: string;
}

export function useEventText(event: ClubEvent): EventText {
  const { t } = useTranslation();
  const { locale, deviceTimeZone, formatDate, formatMoney } = useFormatters();
  const { startsAt, endsAt, timeZone } = event;
  const appendZone = (time: string): string =>
    timeZone === deviceTimeZone
      ? time
      : t('events.zonedTime', { time, city: formatTimeZoneCity(timeZone, locale) });
  const start = formatDate(startsAt, 'time', timeZone);
  const end = formatDate(endsAt, 'time', timeZone);
  const spansDays = endsAt.getTime() - startsAt.getTime() >= DAY_MS;
  return {
    startTime: appendZone(start),
    timeRange: appendZone(
      spansDays ? `${start} – ${formatDate(endsAt, 'shortDate', timeZone)} ${end}` : `${start}–${end}`,
    ),
    startDateTime: `${formatDate(startsAt, 'shortDate', timeZone)} · ${appendZone(start)}`,
    price: isFreeEvent(event) ? t('events.free') : formatMoney(event.priceMinor, event.currency),
  };
}
