import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useFormatters } from '@/hooks/useFormatters';
import type { Order } from '@domain/ticketing/order';

import { getOrderState, ORDER_STATE_TONES } from '../core/orderState';
import { useBuyer } from '../core/useBuyer';

export function OrderCard({ order, onPress }: { order: Order; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const buyer = useBuyer(order);
  const state = getOrderState(order);
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar {...buyer} />}
        title={buyer.name}
        titleAccessory={
          <Badge label={t(`ticketing.orders.states.${state}`)} tone={ORDER_STATE_TONES[state]} />
        }
        subtitle={[
          t('ticketing.orders.ticketCount', { count: order.quantity }),
          formatMoney(order.amountMinor, order.currency),
          formatDate(order.createdAt, 'dayMonth'),
        ].join(' · ')}
        onPress={onPress}
      />
    </RowGroup>
  );
}
