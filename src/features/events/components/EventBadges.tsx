import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, VipBadge } from '@/components/Badge';
import { Row } from '@/components/Layout';
import { useHeldTickets } from '@/features/tickets';
import { countRemainingSeats, getAvailability, hasFewSeats } from '@domain/events/availability';
import type { ClubEvent } from '@domain/events/event';

interface EventBadgesProps {
  event: ClubEvent;
  now: Date;
}

function StatusBadge({ event, now }: EventBadgesProps): ReactNode {
  const { t } = useTranslation();
  const isGoing = useHeldTickets(event.id).length > 0;
  const availability = getAvailability(event, now);
  if (availability === 'cancelled') return <Badge label={t('events.availability.cancelled')} tone="error" />;
  if (availability === 'draft' || availability === 'ended')
    return <Badge label={t(`events.availability.${availability}`)} />;
  if (isGoing) return <Badge label={t('events.going')} tone="success" icon={Check} />;
  if (availability === 'sold_out') return <Badge label={t('events.availability.sold_out')} />;
  return (
    hasFewSeats(event) && (
      <Badge label={t('events.seatsLeft', { count: countRemainingSeats(event) })} tone="warning" />
    )
  );
}

export function EventBadges({ event, now }: EventBadgesProps): ReactNode {
  return (
    <Row isWrapping>
      {event.vipOnly && <VipBadge />}
      <StatusBadge event={event} now={now} />
    </Row>
  );
}
