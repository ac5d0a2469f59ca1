import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { openScreen } from '@/lib/routes/navigation';
import { hasEventEnded, isFreeEvent, type ClubEvent } from '@domain/events/event';

import { CancelEventRow } from './CancelEventRow';
import { OrdersRow } from './OrdersRow';
import { RefundProgress } from './RefundProgress';

export function EventManagementSection({ event }: { event: ClubEvent }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { id: eventId, status } = event;
  if (status === 'draft') return null;
  return (
    <>
      {status === 'cancelled' && !isFreeEvent(event) && <RefundProgress eventId={eventId} />}
      <RowGroup>
        {!isFreeEvent(event) && <OrdersRow eventId={eventId} />}
        <ListRow
          icon={Megaphone}
          title={t('ticketing.message.title')}
          onPress={() => openScreen('MessageHolders', { eventId })}
        />
        {status === 'published' && !hasEventEnded(event, now) && <CancelEventRow event={event} />}
      </RowGroup>
    </>
  );
}
