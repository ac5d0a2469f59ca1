import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueueRow } from '@/components/QueueRow';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { openScreen } from '@/lib/routes/navigation';
import { buildReportsQuery } from '@domain/moderation/queries';

export function ReportQueueRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <QueueRow
      queue={useCachedQuery(buildReportsQuery('open'), 'reportList/open')}
      icon={Flag}
      title={t('moderation.queue.title')}
      subtitle={t('moderation.queue.summary')}
      onPress={() => openScreen('Reports')}
    />
  );
}
