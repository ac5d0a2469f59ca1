import Dices from 'lucide-react-native/icons/dices';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountBadge } from '@/components/Badge';
import { ListRow } from '@/components/ListRow';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { openScreen } from '@/lib/routes/navigation';
import { PAGE_SIZE } from '@domain/collection';
import { buildAdminRafflesQuery } from '@domain/raffles/queries';

export function PendingDrawsRow(): ReactNode {
  const { t } = useTranslation();
  const { items } = useCachedQuery(buildAdminRafflesQuery('closed'), 'adminRaffles/closed');
  return (
    <ListRow
      icon={Dices}
      title={t('raffles.admin.queueTitle')}
      subtitle={t('raffles.admin.queueSummary')}
      trailing={<CountBadge count={items.length} maxCount={PAGE_SIZE - 1} />}
      onPress={() => openScreen('AdminRaffles', { status: 'closed' })}
    />
  );
}

export function AdminRafflesRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Gift}
      title={t('raffles.title')}
      subtitle={t('raffles.admin.summary')}
      onPress={() => openScreen('AdminRaffles')}
    />
  );
}
