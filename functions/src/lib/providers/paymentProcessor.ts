import type { IncomingHttpHeaders } from 'node:http';

import type { Locale } from '@domain/locale';
import type { Currency } from '@domain/money';

export interface CheckoutRequest {
  /** Also the idempotency key: a repeat returns the same checkout. */
  orderId: string;
  amountMinor: number;
  currency: Currency;
  description: string;
  locale: Locale;
  returnUrl: string;
  expiresAt: Date;
}

export interface PaymentNotification {
  orderId: string;
  processorRef: string;
  outcome: 'paid' | 'failed';
  amountMinor: number;
  currency: string;
}

export interface RefundRequest {
  processorRef: string;
  amountMinor: number;
  currency: string;
  idempotencyKey: string;
}

export interface PaymentProcessor {
  createCheckout: (request: CheckoutRequest) => Promise<{ processorRef: string; checkoutUrl: string }>;
  /** Verifies and decodes a webhook request. Resolves to `null` when its signature is invalid. */
  webhook: (request: {
    rawBody: Buffer;
    headers: IncomingHttpHeaders;
  }) => Promise<PaymentNotification | null>;
  refundPayment: (request: RefundRequest) => Promise<void>;
}
