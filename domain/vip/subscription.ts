import { z } from 'zod';

import { defineCollection } from '../collection';
import { idSchema, instantSchema, makeNullable } from '../fields';

/** A subscription's state as its app store reports it. */
export const storeSubscriptionSchema = z.object({
  store: z.enum(['apple', 'google']),
  /** Stable across renewals. */
  originalTransactionId: z.string(),
  productId: z.string(),
  /** A refunded subscription is `expired`, whatever its `expiresAt`. */
  status: z.enum(['active', 'expired', 'grace']),
  /** The end of the paid period, or of the grace period. */
  expiresAt: instantSchema,
  willRenew: z.boolean(),
  /** When the store produced this state; orders notifications that arrive late. */
  signedAt: instantSchema,
});
export type StoreSubscription = z.infer<typeof storeSubscriptionSchema>;
export type StoreName = StoreSubscription['store'];

const subscriptionSchema = storeSubscriptionSchema.extend({
  id: idSchema,
  /** `null` until a member presents the receipt, and after she has deleted her account. */
  memberId: makeNullable(idSchema),
});
export type Subscription = z.infer<typeof subscriptionSchema>;
export const subscriptionCollection = defineCollection('subscriptions', subscriptionSchema);

export function grantsVip({ status, expiresAt }: StoreSubscription, now: Date): boolean {
  return status !== 'expired' && expiresAt > now;
}

/** The subscription that grants VIP for the longest time. A member can have one in each store. */
export function findCurrentSubscription(
  subscriptions: readonly Subscription[],
  now: Date,
): Subscription | undefined {
  return subscriptions
    .filter((subscription) => grantsVip(subscription, now))
    .sort((left, right) => right.expiresAt.getTime() - left.expiresAt.getTime())[0];
}
