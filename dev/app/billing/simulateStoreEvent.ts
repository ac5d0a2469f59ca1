import { callFunction } from '@/lib/backend/callFunction';
import { closeSheets } from '@/lib/overlays/sheets';
import { showToast } from '@/lib/overlays/toast';

import { simulateStoreEventContract, type StoreEvent } from '../../functions/billing/contracts';

/** Closes the open sheet afterwards, so that the effect is visible. */
export async function simulateStoreEvent(event: StoreEvent, isNotificationLost = false): Promise<void> {
  const { hasSubscription } = await callFunction(simulateStoreEventContract, { event, isNotificationLost });
  if (hasSubscription) closeSheets();
  else showToast('This login has never bought VIP.', 'error');
}
