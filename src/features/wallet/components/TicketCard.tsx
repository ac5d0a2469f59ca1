import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Row } from '@/components/Layout';
import type { WalletItem } from '@/features/tickets';

import { useTicketText } from '../core/useTicketText';
import { TicketLayout } from './TicketLayout';
import { TicketStamp } from './TicketStamp';

interface TicketCardProps {
  item: WalletItem;
  now: Date;
  /** Otherwise a stamp says what became of the ticket. */
  showsQrCode: boolean;
}

export function TicketCard({ item, now, showsQrCode }: TicketCardProps): ReactNode {
  const { t } = useTranslation();
  const { ticket, event } = item;
  const changeBadges = (['timeChangedAt', 'venueChangedAt'] as const)
    .filter((field) => Number(event[field]) > Number(ticket.issuedAt))
    .map((field) => (
      <Badge key={field} tone="warning" label={t(`wallet.changes.${field}`, { venue: event.venueName })} />
    ));
  return (
    <TicketLayout
      text={useTicketText(item, now)}
      badges={changeBadges.length > 0 && <Row isWrapping>{changeBadges}</Row>}
      stamp={showsQrCode ? null : <TicketStamp item={item} now={now} />}
      qrTestId="ticket-qr"
    />
  );
}
