import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { openScreen } from '@/lib/routes/navigation';

import { usePasskeys } from '../store/passkeyStore';

export function PasskeysRow(): ReactNode {
  const { t } = useTranslation();
  const passkeyCount = usePasskeys().value?.passkeys.length ?? 0;
  return (
    <ListRow
      icon={KeyRound}
      title={t('passkeys.title')}
      subtitle={passkeyCount === 0 ? t('passkeys.summary') : t('passkeys.savedCount', { passkeyCount })}
      onPress={() => openScreen('Passkeys')}
    />
  );
}
