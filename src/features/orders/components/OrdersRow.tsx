import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { openScreen } from '@/lib/routes/navigation';
import { buildEventOrdersQuery } from '@domain/ticketing/queries';

export function OrdersRow({ eventId }: { eventId: string }): ReactNode {
  const { t } = useTranslation();
  const hasFailingRefund =
    useCachedQuery({ ...buildEventOrdersQuery(eventId, 'failing'), limit: 1 }, null).items.length > 0;
  return (
    <ListRow
      icon={ReceiptText}
      title={t('ticketing.orders.title')}
      titleAccessory={
        hasFailingRefund && <Badge label={t('ticketing.orders.states.refund_failing')} tone="error" />
      }
      onPress={() => openScreen('EventOrders', { eventId })}
    />
  );
}
