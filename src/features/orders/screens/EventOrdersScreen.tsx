import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { QueryList } from '@/components/QueryList';
import { StackScreen } from '@/components/Screen';
import { EventLoader } from '@/features/events';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import type { ScreenProps } from '@/lib/routes';
import type { Order } from '@domain/ticketing/order';
import { buildEventOrdersQuery, ORDER_FILTERS } from '@domain/ticketing/queries';

import { OrderCard } from '../components/OrderCard';
import { OrderSheet } from '../components/OrderSheet';

export function EventOrdersScreen({ params }: ScreenProps<'EventOrders'>): ReactNode {
  const { t } = useTranslation();
  const { eventId } = params;
  const [filter, setFilter] = useState(ORDER_FILTERS.find((value) => value === params.filter) ?? 'all');
  const [selectedOrder, setSelectedOrder] = useState<Order | null>(null);
  const result = useCachedQuery(buildEventOrdersQuery(eventId, filter), `eventOrders/${eventId}/${filter}`);
  return (
    <EventLoader eventId={eventId}>
      {(event) => (
        <StackScreen title={t('ticketing.orders.title')} subtitle={event.title}>
          <QueryList
            result={result}
            renderItem={(order) => <OrderCard order={order} onPress={() => setSelectedOrder(order)} />}
            header={
              <ChipGroup
                options={ORDER_FILTERS.map((value) => ({
                  value,
                  label: t(`ticketing.orders.filters.${value}`),
                }))}
                value={filter}
                onChange={setFilter}
              />
            }
            emptyState={
              <EmptyState
                icon={ReceiptText}
                title={t(`ticketing.orders.empty.${filter}.title`)}
                message={t(`ticketing.orders.empty.${filter}.message`)}
              />
            }
          />
          {selectedOrder && (
            <OrderSheet initialOrder={selectedOrder} onClose={() => setSelectedOrder(null)} />
          )}
        </StackScreen>
      )}
    </EventLoader>
  );
}
