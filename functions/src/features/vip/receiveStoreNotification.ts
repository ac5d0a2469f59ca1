import type { Dependencies } from '@server/lib/dependencies';
import type { StoreNotificationRequest } from '@server/lib/providers/billing';

import { applyStoreState } from './applyStoreState';

/** Resolves to the HTTP status. The stores redeliver a notification until they receive 200. */
export async function receiveStoreNotification(
  dependencies: Dependencies,
  request: StoreNotificationRequest,
): Promise<200 | 400 | 503> {
  if (dependencies.billing === null) return 503;
  const state = await dependencies.billing.onStoreNotification(request);
  if (state === null) return 400;
  await applyStoreState(dependencies, state, null);
  return 200;
}
