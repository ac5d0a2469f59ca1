import { describe, expect, it } from 'vitest';

import { describePaymentProcessorContract } from '@test/server/paymentProcessorContract';
import { createTestServer } from '@test/server/testServer';

import { createSignedWebhook, decodeCheckoutToken, fakeRefundCollection } from './fakePaymentProcessor';
import { renderCheckoutPage } from './renderCheckoutPage';

describePaymentProcessorContract('fake processor', () => {
  const server = createTestServer();
  return {
    processor: server.dependencies.paymentProcessor!,
    completeCheckout: async ({ checkoutUrl }, outcome) =>
      createSignedWebhook({
        ...decodeCheckoutToken(new URL(checkoutUrl).searchParams.get('token'))!,
        outcome,
      }),
    readRefundedAmountMinor: async (processorRef) =>
      (await server.readCollection(fakeRefundCollection))
        .filter((refund) => refund.processorRef === processorRef)
        .reduce((totalMinor, { amountMinor }) => totalMinor + amountMinor, 0),
  };
});

describe('the hosted page', () => {
  it.each([undefined, '', 'e30.0000'])('finds no checkout for the token %o', (token) => {
    expect(decodeCheckoutToken(token)).toBeNull();
  });

  it('shows the amount in her language and the event title as text', () => {
    const html = renderCheckoutPage({
      orderId: 'order',
      processorRef: 'payment',
      amountMinor: 125_050,
      currency: 'TRY',
      description: '1 × <i>Gala</i>',
      locale: 'tr',
      returnUrl: 'https://links.mimoza.example/checkout/return',
    });
    expect(html).toContain('₺1.250,50 öde');
    expect(html).toContain('1 × &lt;i&gt;Gala&lt;/i&gt;');
  });
});
