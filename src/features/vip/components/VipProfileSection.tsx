import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { openScreen } from '@/lib/routes/navigation';

import { useSubscriptionStatus } from '../core/useSubscriptionStatus';

export function VipProfileSection(): ReactNode {
  const { t } = useTranslation();
  const status = useSubscriptionStatus();
  return (
    <RowGroup>
      <ListRow
        icon={Crown}
        tone={status?.subscription?.status === 'grace' ? 'warning' : 'accent'}
        title={t(status === null ? 'vip.upgrade' : 'vip.membership')}
        subtitle={status?.summary ?? t('vip.summary')}
        onPress={() => openScreen('VipUpgrade')}
      />
    </RowGroup>
  );
}
