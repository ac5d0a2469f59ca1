import { createHmac } from 'node:crypto';

import { z } from 'zod';

import { defineCollection } from '@domain/collection';
import { idSchema } from '@domain/fields';
import { localeSchema } from '@domain/locale';
import { currencySchema } from '@domain/money';
import { getReference } from '@server/lib/firestore';
import type {
  PaymentNotification,
  PaymentProcessor,
  WebhookRequest,
} from '@server/lib/providers/paymentProcessor';

import type { FakeProviderFactory } from '../fakeProviderFactory';

export const CHECKOUT_ENDPOINT_NAME = 'serveFakeCheckout';
const SIGNING_SECRET = 'dev-payment-signing-secret';
const SIGNATURE_HEADER = 'x-fake-payment-signature';

export const paymentOutcomeSchema = z.enum(['paid', 'failed']);

const paymentSchema = z.object({
  processorRef: z.string(),
  amountMinor: z.number().int(),
  currency: z.string(),
});
const notificationSchema = paymentSchema.extend({ orderId: z.string(), outcome: paymentOutcomeSchema });

const fakeCheckoutSchema = paymentSchema.extend({
  orderId: idSchema,
  currency: currencySchema,
  description: z.string(),
  locale: localeSchema,
  returnUrl: z.string(),
});
export type FakeCheckout = z.infer<typeof fakeCheckoutSchema>;

/** One document per idempotency key. */
export const fakeRefundCollection = defineCollection('fakeRefunds', paymentSchema.extend({ id: idSchema }));

function signPayload(payload: string | Buffer): string {
  return createHmac('sha256', SIGNING_SECRET).update(payload).digest('hex');
}

export function createSignedWebhook(notification: PaymentNotification): WebhookRequest {
  const rawBody = Buffer.from(JSON.stringify(notificationSchema.parse(notification)));
  return {
    rawBody,
    headers: { 'content-type': 'application/json', [SIGNATURE_HEADER]: signPayload(rawBody) },
  };
}

/** A checkout is not stored: its URL carries it as a signed token. */
function encodeCheckoutToken(checkout: FakeCheckout): string {
  const payload = Buffer.from(JSON.stringify(checkout)).toString('base64url');
  return `${payload}.${signPayload(payload)}`;
}

export function decodeCheckoutToken(token: unknown): FakeCheckout | null {
  const [payload = '', signature] = typeof token === 'string' ? token.split('.') : [];
  if (signature !== signPayload(payload)) return null;
  return fakeCheckoutSchema.parse(JSON.parse(Buffer.from(payload, 'base64url').toString()));
}

export const createFakePaymentProcessor: FakeProviderFactory<PaymentProcessor> = (
  firestore,
  { functionsOrigin },
) => ({
  // The page stays payable after `expiresAt`, so that a late payment can be tried by hand.
  createCheckout({ expiresAt, ...request }) {
    const processorRef = `fake-${request.orderId}`;
    const token = encodeCheckoutToken({ ...request, processorRef });
    return Promise.resolve({
      processorRef,
      checkoutUrl: `${functionsOrigin}/${CHECKOUT_ENDPOINT_NAME}?token=${token}`,
    });
  },

  webhook({ rawBody, headers }) {
    const isAuthentic = headers[SIGNATURE_HEADER] === signPayload(rawBody);
    return Promise.resolve(isAuthentic ? notificationSchema.parse(JSON.parse(rawBody.toString())) : null);
  },

  async refundPayment({ idempotencyKey: id, ...payment }) {
    await getReference(firestore, fakeRefundCollection, id).set({ id, ...payment });
  },
});
