import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { openScreen } from '@/lib/routes/navigation';

export function NotificationSettingsRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={Bell}
      title={t('notifications.title')}
      subtitle={t('notifications.settings.summary')}
      onPress={() => openScreen('NotificationSettings')}
    />
  );
}
