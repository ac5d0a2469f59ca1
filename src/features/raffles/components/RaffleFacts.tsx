import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useCachedDocument } from '@/hooks/useCachedDocument';
import { openScreen } from '@/lib/routes/navigation';
import { eventCollection } from '@domain/events/event';
import type { Raffle } from '@domain/raffles/raffle';
import type { RaffleEntry } from '@domain/raffles/raffleEntry';

import { useRaffleText } from '../core/useRaffleText';

function LinkedEventRow({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const event = useCachedDocument(eventCollection, eventId).value;
  return (
    event && (
      <ListRow
        icon={CalendarHeart}
        title={event.title}
        subtitle={t('raffles.forTicketHolders')}
        onPress={() => openScreen('EventDetail', { eventId })}
      />
    )
  );
}

export function RaffleFacts({ raffle, entry }: { raffle: Raffle; entry?: RaffleEntry }): ReactNode {
  const { t } = useTranslation();
  const { scheduleLabel, scheduleTime } = useRaffleText(raffle);
  const { draw } = raffle;
  return (
    <RowGroup>
      <ListRow icon={CalendarClock} title={scheduleLabel} subtitle={scheduleTime} />
      {raffle.eventId !== null && <LinkedEventRow eventId={raffle.eventId} />}
      <ListRow
        icon={Trophy}
        title={t('raffles.winnerCount', { count: (draw ?? raffle).winnerCount })}
        subtitle={
          draw
            ? t('raffles.detail.drawnAmong', { count: draw.entryCount })
            : t('raffles.detail.drawnAtRandom')
        }
      />
      <ListRow
        icon={Ticket}
        title={t('raffles.detail.entryLimit', { count: raffle.maxEntriesPerMember })}
        subtitle={entry && t('raffles.detail.ownEntryCount', { count: entry.entryNumber })}
      />
    </RowGroup>
  );
}
