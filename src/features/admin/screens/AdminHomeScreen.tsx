import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { Section } from '@/components/Section';
import type { ScreenProps } from '@/lib/routes';
import { openScreen } from '@/lib/routes/navigation';

export function AdminHomeScreen({ renderSlot }: ScreenProps<'AdminHome'>): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('admin.title')}>
      <ScrollContent>
        <Section title={t('admin.queues')}>
          <RowGroup>{renderSlot('adminQueueRows', {})}</RowGroup>
        </Section>
        <Section title={t('admin.management')}>
          <RowGroup>
            {renderSlot('adminManagementRows', {})}
            <ListRow
              icon={ClipboardList}
              title={t('admin.audit.title')}
              subtitle={t('admin.audit.summary')}
              onPress={() => openScreen('AuditLog')}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
