import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmationStore } from '@/lib/overlays/confirmation';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const confirmation = useConfirmationStore((state) => state.confirmation);
  if (confirmation === null) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive,
    settleRequest,
  } = confirmation;
  return (
    <Sheet title={title} onClose={() => settleRequest(false)}>
      <AppText color="textSecondary">{message}</AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => settleRequest(true)}
      />
      <Button label={cancelLabel} variant="text" onPress={() => settleRequest(false)} />
    </Sheet>
  );
}
