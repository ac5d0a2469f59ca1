import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { runInBackground } from '@/lib/logging';
import { confirmDiscard } from '@/lib/overlays/confirmDiscard';

/** Asks before a screen with unsaved input closes. Call the returned function after a successful save. */
export function useDiscardGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    async function confirmRemoval(): Promise<void> {
      if (isReleasedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
    }
    runInBackground('Confirming the discard', confirmRemoval());
  });

  return () => {
    isReleasedRef.current = true;
  };
}
