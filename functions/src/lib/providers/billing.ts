import type { IncomingHttpHeaders } from 'node:http';

export interface StoreSubscription {
  store: 'apple' | 'google';
  /** Stable across renewals. */
  originalTransactionId: string;
  productId: string;
  status: 'active' | 'expired' | 'grace';
  expiresAt: Date;
  /** When the store produced this state; orders notifications that arrive late. */
  signedAt: Date;
}

/** Both methods resolve to `null` when the store's signature is invalid. */
export interface Billing {
  verifyPurchase: (receipt: string) => Promise<StoreSubscription | null>;
  onStoreNotification: (request: {
    rawBody: Buffer;
    headers: IncomingHttpHeaders;
  }) => Promise<StoreSubscription | null>;
}
