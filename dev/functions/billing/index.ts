import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';
import type { Billing } from '@server/lib/providers/billing';

import type { FakeProviderFactory } from '../fakeProviderFactory';
import {
  listFakeReceiptsContract,
  purchaseFakeSubscriptionContract,
  simulateStoreEventContract,
} from './contracts';
import { verifySignedState } from './signedState';
import { listFakeReceipts, purchaseFakeSubscription, simulateStoreEvent } from './storeCallables';

export const createFakeStoreVerifier: FakeProviderFactory<Billing> = () => ({
  verifyPurchase: (receipt) => Promise.resolve(verifySignedState(receipt)),
  onStoreNotification: ({ rawBody }) => Promise.resolve(verifySignedState(String(rawBody))),
});

export const fakeBillingFeature: ServerFeature = {
  callables: [
    implementCallable(purchaseFakeSubscriptionContract, purchaseFakeSubscription),
    implementCallable(listFakeReceiptsContract, listFakeReceipts),
    implementCallable(simulateStoreEventContract, simulateStoreEvent),
  ],
};
