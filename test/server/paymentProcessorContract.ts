import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { ORDER_HOLD_DURATION_MS } from '@domain/ticketing/order';
import type {
  Checkout,
  CheckoutRequest,
  PaymentProcessor,
  WebhookRequest,
} from '@server/lib/providers/paymentProcessor';

/** A processor's test mode. */
export interface PaymentSandbox {
  processor: PaymentProcessor;
  /** Acts as the buyer on the hosted page, and resolves to the webhook request that the processor sends. */
  completeCheckout: (checkout: Checkout, outcome: 'paid' | 'failed') => Promise<WebhookRequest>;
  readRefundedAmountMinor: (processorRef: string) => Promise<number>;
}

function buildCheckoutRequest(overrides: Partial<CheckoutRequest> = {}): CheckoutRequest {
  return {
    orderId: randomUUID(),
    amountMinor: 250_050,
    currency: 'TRY',
    description: '2 × Işık & <Gölge>',
    locale: 'tr',
    returnUrl: 'https://links.mimoza.example/checkout/return',
    expiresAt: new Date(Date.now() + ORDER_HOLD_DURATION_MS),
    ...overrides,
  };
}

/** Declares the tests that every `PaymentProcessor` adapter must pass. */
export function describePaymentProcessorContract(adapterName: string, createSandbox: () => PaymentSandbox) {
  async function runCheckout(request: CheckoutRequest, outcome: 'paid' | 'failed') {
    const sandbox = createSandbox();
    const checkout = await sandbox.processor.createCheckout(request);
    return { ...sandbox, webhookRequest: await sandbox.completeCheckout(checkout, outcome) };
  }

  describe(`PaymentProcessor contract: ${adapterName}`, () => {
    it('creates one checkout per orderId', async () => {
      const { processor } = createSandbox();
      const request = buildCheckoutRequest();
      const checkout = await processor.createCheckout(request);

      expect(checkout.checkoutUrl).toMatch(/^https?:\/\//);
      expect(await processor.createCheckout(request)).toEqual(checkout);
      expect((await processor.createCheckout(buildCheckoutRequest())).processorRef).not.toBe(
        checkout.processorRef,
      );
    });

    it.each([
      ['paid', 'TRY'],
      ['paid', 'JPY'],
      ['paid', 'KWD'],
      ['failed', 'GBP'],
    ] as const)(
      'decodes a %s webhook in minor units of %s, also when it is redelivered',
      async (outcome, currency) => {
        const request = buildCheckoutRequest({ currency });
        const { processor, webhookRequest } = await runCheckout(request, outcome);
        const notification = await processor.webhook(webhookRequest);

        expect(notification).toMatchObject({
          orderId: request.orderId,
          amountMinor: request.amountMinor,
          outcome,
        });
        expect(notification?.currency.toUpperCase()).toBe(currency);
        expect(await processor.webhook(webhookRequest)).toEqual(notification);
      },
    );

    it('resolves to null for an altered, empty or unsigned webhook', async () => {
      const request = buildCheckoutRequest();
      const { processor, webhookRequest } = await runCheckout(request, 'paid');
      const { rawBody, headers } = webhookRequest;
      const alteredBody = Buffer.from(rawBody.toString().replace(request.orderId, randomUUID()));

      expect(await processor.webhook({ rawBody: alteredBody, headers })).toBeNull();
      expect(await processor.webhook({ rawBody: Buffer.alloc(0), headers })).toBeNull();
      expect(await processor.webhook({ rawBody, headers: {} })).toBeNull();
    });

    it('refunds once per idempotencyKey', async () => {
      const { processor, webhookRequest, readRefundedAmountMinor } = await runCheckout(
        buildCheckoutRequest(),
        'paid',
      );
      const { processorRef, amountMinor, currency } = (await processor.webhook(webhookRequest))!;
      const refund = { processorRef, amountMinor, currency, idempotencyKey: randomUUID() };
      await processor.refundPayment(refund);
      await processor.refundPayment(refund);
      expect(await readRefundedAmountMinor(processorRef)).toBe(amountMinor);
    });
  });
}
