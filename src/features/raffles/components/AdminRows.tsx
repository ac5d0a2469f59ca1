import Dices from 'lucide-react-native/icons/dices';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { QueueRow } from '@/components/QueueRow';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { openScreen } from '@/lib/routes/navigation';
import { buildAdminRafflesQuery } from '@domain/raffles/queries';

export function PendingDrawsRow(): ReactNode {
  const { t } = useTranslation();
  const queue = useCachedQuery(buildAdminRafflesQuery('closed'), 'adminRaffles/closed');
  return (
    <QueueRow
      queue={queue}
      icon={Dices}
      title={t('raffles.admin.queueTitle')}
      subtitle={t('raffles.admin.queueSummary')}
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
