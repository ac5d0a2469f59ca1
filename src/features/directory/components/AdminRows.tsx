import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { QueueRow } from '@/components/QueueRow';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { openScreen } from '@/lib/routes/navigation';
import { buildBusinessesQuery } from '@domain/directory/queries';

export function BusinessQueueRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueueRow
      queue={useCachedQuery(buildBusinessesQuery('pending'), 'businessList/pending')}
      icon={Store}
      title={t('directory.admin.queueTitle')}
      subtitle={t('directory.admin.queueSummary')}
      onPress={() => openScreen('AdminBusinesses')}
    />
  );
}

export function AdminDirectoryRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Store}
      title={t('directory.title')}
      subtitle={t('directory.admin.summary')}
      onPress={() => openScreen('AdminBusinesses', { status: 'listed' })}
    />
  );
}
