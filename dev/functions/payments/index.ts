import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { completeFakePayment, completeFakePaymentContract } from './completeFakePayment';
import { CHECKOUT_ENDPOINT_NAME } from './fakePaymentProcessor';
import { serveFakeCheckout } from './serveFakeCheckout';

export { completeFakePaymentContract };
export {
  createFakePaymentProcessor,
  createSignedWebhook,
  fakeRefundCollection,
} from './fakePaymentProcessor';

export const fakePaymentsFeature: ServerFeature = {
  callables: [implementCallable(completeFakePaymentContract, completeFakePayment)],
  httpEndpoints: [{ name: CHECKOUT_ENDPOINT_NAME, handleRequest: serveFakeCheckout }],
};
