import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { openScreen } from '@/lib/routes/navigation';

export function AdminEventsRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={CalendarDays}
      title={t('events.admin.title')}
      subtitle={t('events.admin.summary')}
      onPress={() => openScreen('AdminEvents')}
    />
  );
}
