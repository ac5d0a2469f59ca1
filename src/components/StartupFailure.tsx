import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function StartupFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={HardDrive}
      tone="warning"
      title={t('common.errors.storageTitle')}
      message={t('common.errors.storageMessage')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
