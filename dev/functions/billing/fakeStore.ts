import { randomUUID } from 'node:crypto';

import { defineCollection } from '@domain/collection';
import { idSchema } from '@domain/fields';
import { addMilliseconds, DAY_MS } from '@domain/time/durations';
import { storeSubscriptionSchema, type StoreSubscription } from '@domain/vip/subscription';

import type { StoreEvent } from './contracts';

const BILLING_PERIOD_MS = 30 * DAY_MS;
const GRACE_PERIOD_MS = 6 * DAY_MS;

/** The store's own records, keyed by store account. */
export const fakeStoreCollection = defineCollection(
  'devStoreSubscriptions',
  storeSubscriptionSchema.extend({ id: idSchema }),
);

export function createStoreSubscription(now: Date): StoreSubscription {
  return {
    store: 'apple',
    originalTransactionId: randomUUID(),
    productId: 'club.mimoza.vip.monthly',
    status: 'active',
    expiresAt: addMilliseconds(now, BILLING_PERIOD_MS),
    willRenew: true,
    signedAt: now,
  };
}

export function applyStoreEvent(state: StoreSubscription, event: StoreEvent, now: Date): StoreSubscription {
  const paidUntil = state.status === 'active' && state.expiresAt > now ? state.expiresAt : now;
  const changesByEvent: Record<StoreEvent, Partial<StoreSubscription>> = {
    renew: { status: 'active', expiresAt: addMilliseconds(paidUntil, BILLING_PERIOD_MS), willRenew: true },
    cancel: { willRenew: false },
    grace: { status: 'grace', expiresAt: addMilliseconds(now, GRACE_PERIOD_MS), willRenew: true },
    lapse: { status: 'expired', expiresAt: now, willRenew: false },
    refund: { status: 'expired', willRenew: false },
  };
  // Two events within one millisecond must still be ordered.
  const signedAt = now > state.signedAt ? now : addMilliseconds(state.signedAt, 1);
  return { ...state, ...changesByEvent[event], signedAt };
}
