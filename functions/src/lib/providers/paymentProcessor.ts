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

export interface Checkout {
  processorRef: string;
  checkoutUrl: string;
}

export interface WebhookRequest {
  rawBody: Buffer;
  headers: IncomingHttpHeaders;
}

export interface PaymentNotification {
  orderId: string;
  /** Identifies the payment to `refundPayment`. A second value for one order is refunded as a second payment. */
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
  createCheckout: (request: CheckoutRequest) => Promise<Checkout>;
  /** Verifies and decodes a webhook request. Resolves to `null` when its signature is invalid. */
  webhook: (request: WebhookRequest) => Promise<PaymentNotification | null>;
  /** Resolves once the refund is accepted. A repeated `idempotencyKey` resolves too, and moves no more money. */
  refundPayment: (request: RefundRequest) => Promise<void>;
}
