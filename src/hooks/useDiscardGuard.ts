import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { runInBackground } from '@/lib/logging';
import { requestConfirmation } from '@/lib/overlays/confirmation';

/** Asks before a screen with unsaved input closes. Call the returned function after a successful save. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    async function confirmRemoval(): Promise<void> {
      const isAllowed =
        isReleasedRef.current ||
        (await requestConfirmation({
          title: t('common.discard.title'),
          message: t('common.discard.message'),
          confirmLabel: t('common.discard.confirm'),
          cancelLabel: t('common.discard.cancel'),
          isDestructive: true,
        }));
      if (isAllowed) navigation.dispatch(data.action);
    }
    runInBackground('Confirming the discard', confirmRemoval());
  });

  return () => {
    isReleasedRef.current = true;
  };
}
