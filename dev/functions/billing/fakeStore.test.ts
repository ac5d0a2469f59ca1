import { describeBillingContract } from '@test/server/billingContract';
import { createTestServer } from '@test/server/testServer';

import { applyStoreEvent, createStoreSubscription } from './fakeStore';
import { createNotification, createReceipt } from './signedState';

describeBillingContract('fake store', async () => {
  const state = createStoreSubscription(new Date());
  return {
    billing: createTestServer().dependencies.billing!,
    receipt: createReceipt(state),
    triggerNotification: async (event) => createNotification(applyStoreEvent(state, event, new Date())),
  };
});
