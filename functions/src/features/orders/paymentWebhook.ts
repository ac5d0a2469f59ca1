import * as logger from 'firebase-functions/logger';

import { idSchema } from '@domain/fields';
import type { Order } from '@domain/ticketing/order';
import type { Dependencies } from '@server/lib/dependencies';
import type { HttpEndpoint } from '@server/lib/feature';
import type {
  PaymentNotification,
  PaymentProcessor,
  WebhookRequest,
} from '@server/lib/providers/paymentProcessor';

import { findEventRefusal, type SeatLedger } from '../seats';
import { changeOrder, readOrder } from './changeOrder';
import { findPurchaseRefusal } from './findPurchaseRefusal';
import { isOwnOrderId } from './orderIds';
import { confirmOrder, expireUnpaidOrder, failOrder, queueRefund } from './orderTransitions';
import { sendRefunds } from './refundQueue';

/** Another system's order is acknowledged, to end its redelivery. A thrown error responds with 500. */
const HTTP_STATUS_CODES = { processed: 200, foreign_order: 200, invalid_signature: 401, no_processor: 503 };

function canIssueTickets(ledger: SeatLedger, order: Order): boolean {
  if (order.status === 'created') return findEventRefusal(ledger) === null;
  return order.failureReason !== 'cancelled' && findPurchaseRefusal(ledger, order) === null;
}

/** `unmatched`: money was taken that does not pay for this order, because of its amount or an earlier payment. */
function applyNotification(
  ledger: SeatLedger,
  order: Order,
  { outcome, processorRef, amountMinor, currency }: PaymentNotification,
): 'applied' | 'refund_queued' | 'unmatched' {
  if (outcome === 'failed') {
    if (order.status === 'created') failOrder(ledger, order, 'declined');
    return 'applied';
  }
  if (order.paidAt !== null) return order.processorRef === processorRef ? 'applied' : 'unmatched';
  if (amountMinor !== order.amountMinor || currency.toUpperCase() !== order.currency) return 'unmatched';

  if (order.status === 'failed') expireUnpaidOrder(ledger, ledger.findUnpaidOrder(order.memberId));
  const paidOrder = { ...order, processorRef, paidAt: ledger.now };
  if (canIssueTickets(ledger, order)) {
    confirmOrder(ledger, paidOrder);
    return 'applied';
  }
  const failureReason = ledger.event.status === 'cancelled' ? 'event_cancelled' : 'expired';
  const failedOrder = order.status === 'created' ? failOrder(ledger, paidOrder, failureReason) : paidOrder;
  queueRefund(ledger, failedOrder, 'late_payment');
  ledger.addNotice({ type: 'late_payment_refunded', amountMinor, currency: order.currency }, [
    order.memberId,
  ]);
  return 'refund_queued';
}

/** If this rejects, the processor redelivers the webhook. */
function refundUnmatchedPayment(
  paymentProcessor: PaymentProcessor,
  { orderId, processorRef, amountMinor, currency }: PaymentNotification,
): Promise<void> {
  logger.error(
    `Refunding payment ${processorRef} of ${amountMinor} ${currency}: order ${orderId} is missing or does not match it.`,
  );
  return paymentProcessor.refundPayment({
    processorRef,
    amountMinor,
    currency,
    idempotencyKey: `unmatched-${processorRef}`,
  });
}

/** The only path by which an order becomes paid. Webhooks may repeat and arrive in any order. */
export async function processPaymentWebhook(
  dependencies: Dependencies,
  request: WebhookRequest,
): Promise<keyof typeof HTTP_STATUS_CODES> {
  const { paymentProcessor } = dependencies;
  if (paymentProcessor === null) return 'no_processor';
  const notification = await paymentProcessor.webhook(request);
  if (notification === null) return 'invalid_signature';

  const { orderId } = notification;
  const storedOrder = idSchema.safeParse(orderId).success
    ? await readOrder(dependencies, orderId)
    : undefined;
  if (storedOrder === undefined) {
    if (!isOwnOrderId(dependencies, orderId)) {
      logger.error(
        `Payment ${notification.processorRef} names order ${orderId}, which this deployment did not issue.`,
      );
      return 'foreign_order';
    }
    // Orders are never deleted, but a restored backup lacks the newest ones.
    if (notification.outcome === 'paid') await refundUnmatchedPayment(paymentProcessor, notification);
    return 'processed';
  }

  const result = await changeOrder(dependencies, storedOrder, (ledger, order) =>
    applyNotification(ledger, order, notification),
  );
  if (result === 'refund_queued') await sendRefunds(dependencies, [orderId]);
  if (result === 'unmatched') await refundUnmatchedPayment(paymentProcessor, notification);
  return 'processed';
}

export const handlePaymentWebhook: HttpEndpoint['handleRequest'] = async (
  dependencies,
  request,
  response,
) => {
  if (request.method === 'POST')
    response.sendStatus(HTTP_STATUS_CODES[await processPaymentWebhook(dependencies, request)]);
  else response.set('Allow', 'POST').sendStatus(405);
};
