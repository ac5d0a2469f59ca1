import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { getServices } from '@/lib/services';
import { openExternalUrl } from '@/platform/externalUrl';

export function SupportContact(): ReactNode {
  const { t } = useTranslation();
  const { supportEmail } = getServices().settings;
  return (
    <RowGroup>
      <ListRow
        icon={Mail}
        title={t('links.contact')}
        subtitle={supportEmail}
        onPress={() => void openExternalUrl(`mailto:${supportEmail}`)}
      />
    </RowGroup>
  );
}
