import { z } from 'zod';

import { processPaymentWebhook } from '@server/features/orders';
import type { HttpEndpoint } from '@server/lib/feature';

import { createSignedWebhook, decodeCheckoutToken, paymentOutcomeSchema } from './fakePaymentProcessor';
import { renderCheckoutPage } from './renderCheckoutPage';

const paymentFormSchema = z.object({ outcome: paymentOutcomeSchema });

export const serveFakeCheckout: HttpEndpoint['handleRequest'] = async (dependencies, request, response) => {
  const checkout = decodeCheckoutToken(request.query.token);
  if (checkout === null) {
    response.sendStatus(404);
    return;
  }
  if (request.method !== 'POST') {
    response.type('html').send(renderCheckoutPage(checkout));
    return;
  }
  // An abandoned checkout sends no webhook.
  const outcome = paymentFormSchema.safeParse(request.body).data?.outcome;
  // The emulator runs one invocation at a time, so an HTTP request to the webhook endpoint would deadlock.
  if (outcome !== undefined)
    await processPaymentWebhook(dependencies, createSignedWebhook({ ...checkout, outcome }));
  response.redirect(303, checkout.returnUrl);
};
