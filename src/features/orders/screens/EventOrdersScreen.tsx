import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ChipGroup';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/form/SearchField';
import { Notice } from '@/components/Notice';
import { QueryList } from '@/components/QueryList';
import { StackScreen } from '@/components/Screen';
import { EventLoader } from '@/features/events';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import type { ScreenProps } from '@/lib/routes';
import type { Order } from '@domain/ticketing/order';
import { buildEventOrdersQuery, ORDER_FILTERS } from '@domain/ticketing/queries';

import { OrderCard } from '../components/OrderCard';
import { OrderSheet } from '../components/OrderSheet';
import { useOrderSearch } from '../core/useOrderSearch';

export function EventOrdersScreen({ params }: ScreenProps<'EventOrders'>): ReactNode {
  const { t } = useTranslation();
  const { eventId } = params;
  const [filter, setFilter] = useState(ORDER_FILTERS.find((value) => value === params.filter) ?? 'all');
  const [searchText, setSearchText] = useState('');
  const [selectedOrder, setSelectedOrder] = useState<Order | null>(null);
  const filterResult = useCachedQuery(
    buildEventOrdersQuery(eventId, filter),
    `eventOrders/${eventId}/${filter}`,
  );
  const searchResult = useOrderSearch(eventId, searchText);
  const filterOptions = ORDER_FILTERS.map((value) => ({
    value,
    label: t(`ticketing.orders.filters.${value}`),
  }));
  const emptyKey = searchResult ? 'search' : filter;
  return (
    <EventLoader eventId={eventId}>
      {(event) => (
        <StackScreen title={t('ticketing.orders.title')} subtitle={event.title}>
          <QueryList
            result={searchResult ?? filterResult}
            renderItem={(order) => <OrderCard order={order} onPress={() => setSelectedOrder(order)} />}
            header={
              <>
                <SearchField
                  label={t('ticketing.orders.search')}
                  value={searchText}
                  onChange={setSearchText}
                />
                {searchResult === null && (
                  <ChipGroup options={filterOptions} value={filter} onChange={setFilter} />
                )}
                {searchResult?.isTruncated && (
                  <Notice tone="accent" message={t('ticketing.orders.searchTruncated')} />
                )}
              </>
            }
            emptyState={
              <EmptyState
                icon={ReceiptText}
                title={t(`ticketing.orders.empty.${emptyKey}.title`)}
                message={t(`ticketing.orders.empty.${emptyKey}.message`)}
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
