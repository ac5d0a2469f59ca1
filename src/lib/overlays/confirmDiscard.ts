import { t } from 'i18next';

import { requestConfirmation } from './confirmation';

/** Asks before unsaved input is lost. */
export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
  });
}
