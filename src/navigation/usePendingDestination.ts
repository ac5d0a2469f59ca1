import { t } from 'i18next';
import { useEffect } from 'react';

import { runInBackground } from '@/lib/logging';
import { showToast } from '@/lib/overlays/toast';
import { pendingDestination } from '@/lib/routes/pendingDestination';
import { getMember, useSessionStore } from '@/lib/session/sessionStore';
import { useStoredValue } from '@/lib/storage/storedValue';
import type { Destination } from '@domain/destination';

import { NAVIGATION_MODULES } from './modules';

function navigateToDestination<Type extends Destination['type']>(
  type: Type,
  destination: Extract<Destination, { type: Type }>,
): void {
  for (const { destinations } of NAVIGATION_MODULES) destinations?.[type]?.(destination);
}

/** Consumes the pending destination, once, as soon as the member may see it. */
export function usePendingDestination(canNavigate: boolean): void {
  const pending = useStoredValue(pendingDestination);
  const isLocked = useSessionStore((state) => state.isLocked);
  useEffect(() => {
    if (pending === null || !canNavigate || isLocked) return;
    runInBackground('Clearing the pending destination', pendingDestination.removeValue());
    const { destination, recipientId } = pending;
    if (recipientId === null || recipientId === getMember()?.id)
      navigateToDestination(destination.type, destination);
    else showToast(t('common.errors.otherAccount'), 'error');
  }, [pending, canNavigate, isLocked]);
}
