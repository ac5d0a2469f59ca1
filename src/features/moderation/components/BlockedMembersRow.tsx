import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { openScreen } from '@/lib/routes/navigation';

import { useBlocks } from '../core/useBlocks';

export function BlockedMembersRow(): ReactNode {
  const { t } = useTranslation();
  const { items, status } = useBlocks();
  const summary =
    items.length === 0
      ? t('moderation.blocked.none')
      : t('moderation.blocked.count', { count: items.length });
  return (
    <ListRow
      icon={Ban}
      title={t('moderation.blocked.title')}
      subtitle={status === 'ready' ? summary : undefined}
      onPress={() => openScreen('BlockedMembers')}
    />
  );
}
