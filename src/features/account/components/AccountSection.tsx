import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { openScreen } from '@/lib/routes/navigation';

import { ExportRow } from './ExportRow';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('account.title')}>
      <RowGroup>
        <ExportRow />
        <ListRow
          icon={Trash}
          tone="error"
          title={t('account.deletion.action')}
          onPress={() => openScreen('DeleteAccount')}
        />
      </RowGroup>
    </Section>
  );
}
