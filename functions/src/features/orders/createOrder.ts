import * as logger from 'firebase-functions/logger';

import type { createOrderContract } from '@domain/ticketing/contracts';
import { buildCheckoutReturnUrl, orderCollection, type Order } from '@domain/ticketing/order';
import type { DeferredCallerHandler } from '@server/lib/callable';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference } from '@server/lib/firestore';
import type { Checkout } from '@server/lib/providers/paymentProcessor';
import { createRefusal } from '@server/lib/refusal';

import { changeSeats } from '../seats';
import { changeOrder } from './changeOrder';
import { holdSeats } from './holdSeats';
import { deriveOrderId } from './orderIds';
import { failOrder } from './orderTransitions';

function releaseHold(dependencies: Dependencies, heldOrder: Order): Promise<void> {
  return changeOrder(dependencies, heldOrder, (ledger, order) => {
    // A concurrent request with the same requestId may have obtained a checkout.
    if (order.status === 'created' && order.checkoutUrl === null) failOrder(ledger, order, 'processor_error');
  });
}

/** Goes through the queue, which stores a whole batch of checkouts in one commit. */
function storeCheckout(
  dependencies: Dependencies,
  order: Order,
  { processorRef, checkoutUrl }: Checkout,
): Promise<void> {
  const reference = getReference(dependencies.firestore, orderCollection, order.id);
  return changeSeats(dependencies, order.eventId, {}, (ledger) =>
    ledger.addWrite((transaction) => transaction.update(reference, { processorRef, checkoutUrl })),
  );
}

export const createOrder: DeferredCallerHandler<typeof createOrderContract> = async (context, input) => {
  const { callerId, paymentProcessor, settings } = context;
  const orderId = deriveOrderId(context, callerId, input.eventId, input.requestId);
  const scope = { memberIds: [callerId], orderIds: [orderId] };

  const { order, event, locale, processor } = await changeSeats(context, input.eventId, scope, (ledger) => {
    const buyer = context.authorizeCaller(ledger.members.get(callerId));
    if (paymentProcessor === null) throw createRefusal('payments_unavailable', 'paymentProcessor is null.');
    return {
      order: ledger.orders.getDocument(orderId) ?? holdSeats(ledger, orderId, buyer, input),
      event: ledger.event,
      locale: buyer.locale,
      processor: paymentProcessor,
    };
  });
  if (order.checkoutUrl !== null) return { orderId, checkoutUrl: order.checkoutUrl };
  if (order.status !== 'created') {
    throw createRefusal('checkout_failed', `Order ${orderId} ended without a checkout.`);
  }

  let checkout: Checkout;
  try {
    checkout = await processor.createCheckout({
      orderId,
      amountMinor: order.amountMinor,
      currency: order.currency,
      description: `${order.quantity} × ${event.title}`,
      locale,
      returnUrl: buildCheckoutReturnUrl(settings.linkOrigin),
      expiresAt: order.expiresAt,
    });
  } catch (error) {
    logger.error(`createCheckout failed for order ${orderId}.`, error);
    await releaseHold(context, order);
    throw createRefusal('checkout_failed', `The processor created no checkout for order ${orderId}.`);
  }
  await storeCheckout(context, order, checkout);
  return { orderId, checkoutUrl: checkout.checkoutUrl };
};
