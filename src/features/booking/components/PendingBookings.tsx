import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useCachedDocument } from '@/hooks/useCachedDocument';
import { openScreen } from '@/lib/routes/navigation';
import { eventCollection } from '@domain/events/event';
import type { Order } from '@domain/ticketing/order';

import { useUnpaidOrders, useWaitlistEntries } from '../core/pendingBookings';
import { useHoldText } from '../core/useHoldText';

function EventRow({ eventId, ...rowProps }: { eventId: string } & Omit<ListRowProps, 'title'>): ReactNode {
  const { t } = useTranslation();
  const event = useCachedDocument(eventCollection, eventId).value;
  return <ListRow {...rowProps} title={event?.title ?? t('events.detail.title')} />;
}

function UnpaidOrderRow({ order }: { order: Order }): ReactNode {
  return (
    <EventRow
      eventId={order.eventId}
      icon={Clock}
      tone="warning"
      subtitle={useHoldText(order)}
      onPress={() => openScreen('Order', { orderId: order.id })}
    />
  );
}

/** Unpaid orders and waitlist entries: seats that are not tickets yet. */
export function PendingBookings(): ReactNode {
  const { t } = useTranslation();
  const orders = useUnpaidOrders();
  const entries = useWaitlistEntries();
  if (orders.length + entries.length === 0) return null;
  return (
    <Section title={t('booking.pending')}>
      <RowGroup>
        {orders.map((order) => (
          <UnpaidOrderRow key={order.id} order={order} />
        ))}
        {entries.map(({ id, eventId, status }) => (
          <EventRow
            key={id}
            eventId={eventId}
            icon={Hourglass}
            tone={status === 'offered' ? 'success' : 'accent'}
            subtitle={t(`booking.waitlist.status.${status}`)}
            onPress={() => openScreen('EventDetail', { eventId })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
