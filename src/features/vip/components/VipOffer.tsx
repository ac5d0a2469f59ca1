import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { openScreen } from '@/lib/routes/navigation';

import { VipCover } from './VipCover';

export function VipOffer(): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      <VipCover title={t('vip.offer.title')} message={t('vip.offer.message')} />
      <Button label={t('vip.upgrade')} icon={Crown} onPress={() => openScreen('VipUpgrade')} />
    </Column>
  );
}
