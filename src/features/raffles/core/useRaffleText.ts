import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';
import { getRaffleStatus, type Raffle } from '@domain/raffles/raffle';
import { countCalendarDays } from '@domain/time/timeZones';

interface RaffleText {
  /** `3 days left`. Precondition: the raffle is open. */
  remainingTime: string;
  /** `Entries close`, `Entries closed` or `Drawn` */
  scheduleLabel: string;
  /** `14 Jan 2027 · 20:00`: the time of the draw once there is one, and else the closing time. */
  scheduleTime: string;
}

export function useRaffleText(raffle: Raffle): RaffleText {
  const { t } = useTranslation();
  const { deviceTimeZone, formatDate } = useFormatters();
  const now = useCurrentTime();
  const instant = raffle.draw?.drawnAt ?? raffle.closesAt;
  const time = formatDate(instant, 'time');
  const dayCount = countCalendarDays(now, instant, deviceTimeZone);
  return {
    remainingTime:
      dayCount > 1
        ? t('raffles.daysLeft', { count: dayCount })
        : t(dayCount === 1 ? 'raffles.closesTomorrow' : 'raffles.closesToday', { time }),
    scheduleLabel: t(`raffles.schedule.${getRaffleStatus(raffle, now)}`),
    scheduleTime: `${formatDate(instant, 'dateWithYear')} · ${time}`,
  };
}
