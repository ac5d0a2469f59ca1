import type { IncomingHttpHeaders } from 'node:http';

import type { StoreSubscription } from '@domain/vip/subscription';

export interface StoreNotificationRequest {
  rawBody: Buffer;
  headers: IncomingHttpHeaders;
}

/**
 * Both methods resolve to `null` for input that the store did not sign for this app's VIP product,
 * and reject when the store cannot be reached.
 */
export interface Billing {
  verifyPurchase: (receipt: string) => Promise<StoreSubscription | null>;
  onStoreNotification: (request: StoreNotificationRequest) => Promise<StoreSubscription | null>;
}
