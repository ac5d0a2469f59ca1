import { z } from 'zod';

import { defineCallable } from '@domain/callable';
import { emptySchema } from '@domain/fields';

export const STORE_EVENTS = ['renew', 'cancel', 'grace', 'lapse', 'refund'] as const;
export type StoreEvent = (typeof STORE_EVENTS)[number];

// The caller's member id stands in for her store account.

export const purchaseFakeSubscriptionContract = defineCallable({
  name: 'purchaseFakeSubscription',
  access: 'member',
  input: emptySchema,
  output: z.object({ receipt: z.string() }),
});

export const listFakeReceiptsContract = defineCallable({
  name: 'listFakeReceipts',
  access: 'member',
  input: emptySchema,
  output: z.object({ receipts: z.array(z.string()) }),
});

export const simulateStoreEventContract = defineCallable({
  name: 'simulateStoreEvent',
  access: 'member',
  input: z.object({ event: z.enum(STORE_EVENTS), isNotificationLost: z.boolean().default(false) }),
  output: z.object({ hasSubscription: z.boolean() }),
});
