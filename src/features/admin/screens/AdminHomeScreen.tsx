import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { Section } from '@/components/Section';
import type { ScreenProps } from '@/lib/routes';

export function AdminHomeScreen({ renderSlot }: ScreenProps<'AdminHome'>): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('admin.title')}>
      <ScrollContent>
        <Section title={t('admin.queues')}>
          <RowGroup>{renderSlot('adminQueueRows', {})}</RowGroup>
        </Section>
        <Section title={t('admin.management')}>
          <RowGroup>{renderSlot('adminManagementRows', {})}</RowGroup>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
