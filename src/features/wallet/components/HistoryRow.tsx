import TicketIcon from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import type { WalletItem } from '@/features/tickets';
import { useFormatters } from '@/hooks/useFormatters';
import { openScreen } from '@/lib/routes/navigation';

import { getTicketOutcome, OUTCOME_TONES } from '../core/ticketOutcome';

export function HistoryRow({ item, now }: { item: WalletItem; now: Date }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { ticket, event } = item;
  const outcome = getTicketOutcome(item, now);
  const date = formatDate(event.startsAt, 'dateWithYear', event.timeZone);
  return (
    <ListRow
      icon={TicketIcon}
      title={event.title}
      subtitle={ticket.isGuest ? `${date} · ${ticket.holderName || t('wallet.unnamedGuest')}` : date}
      trailing={<Badge label={t(`wallet.outcomes.${outcome}`)} tone={OUTCOME_TONES[outcome]} />}
      hasChevron={false}
      onPress={() => openScreen('TicketDetail', { ticketId: ticket.id })}
    />
  );
}
