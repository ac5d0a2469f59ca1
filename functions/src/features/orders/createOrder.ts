import * as logger from 'firebase-functions/logger';

import type { Member } from '@domain/members/member';
import type { createOrderContract } from '@domain/ticketing/contracts';
import {
  buildCheckoutReturnUrl,
  ORDER_HOLD_DURATION_MS,
  orderCollection,
  orderSchema,
  type Order,
} from '@domain/ticketing/order';
import { addMilliseconds } from '@domain/time/durations';
import type { DeferredCallerHandler, HandlerInput } from '@server/lib/callable';
import { deriveDocumentId } from '@server/lib/crypto';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import { changeSeats, createTicket, throwIfRefused, type SeatLedger } from '../seats';
import { changeOrder } from './changeOrder';
import { findPurchaseRefusal } from './findPurchaseRefusal';
import { expireUnpaidOrder, failOrder } from './orderTransitions';

type OrderInput = HandlerInput<typeof createOrderContract>;

function addPendingTickets(ledger: SeatLedger, order: Order, buyer: Member, guestNames: string[]): void {
  const ownTicketCount = ledger.findOwnTicket(buyer.id) === undefined ? 1 : 0;
  for (let index = 0; index < order.quantity; index++) {
    const isGuest = index >= ownTicketCount;
    ledger.tickets.setDocument(
      createTicket({
        eventId: order.eventId,
        memberId: buyer.id,
        kind: 'paid',
        status: 'pending_payment',
        isGuest,
        holderName: isGuest ? (guestNames[index - ownTicketCount] ?? '') : buyer.firstName,
        orderId: order.id,
        orderPosition: index + 1,
        orderQuantity: order.quantity,
      }),
    );
  }
}

function holdSeats(ledger: SeatLedger, orderId: string, buyer: Member, input: OrderInput): Order {
  const { event, now } = ledger;
  const amountMinor = event.priceMinor * input.quantity;
  const purchase = { memberId: buyer.id, quantity: input.quantity, currency: event.currency };
  expireUnpaidOrder(ledger, ledger.findUnpaidOrder(buyer.id));
  throwIfRefused(
    findPurchaseRefusal(ledger, { ...purchase, amountMinor: input.expectedAmountMinor ?? amountMinor }),
  );

  const order = orderSchema.parse({
    ...purchase,
    id: orderId,
    eventId: event.id,
    amountMinor,
    status: 'created',
    createdAt: now,
    expiresAt: addMilliseconds(now, ORDER_HOLD_DURATION_MS),
    offerExpiresAt: ledger.findWaitlistEntry(buyer.id)?.offerExpiresAt,
  } satisfies Partial<Order>);
  ledger.removeFromWaitlist(buyer.id);
  ledger.orders.setDocument(order);
  addPendingTickets(ledger, order, buyer, input.guestNames ?? []);
  return order;
}

function releaseHold(dependencies: Dependencies, heldOrder: Order): Promise<void> {
  return changeOrder(dependencies, heldOrder, (ledger, order) => {
    // A concurrent request with the same requestId may have obtained a checkout.
    if (order.status === 'created' && order.checkoutUrl === null) failOrder(ledger, order, 'processor_error');
  });
}

export const createOrder: DeferredCallerHandler<typeof createOrderContract> = async (context, input) => {
  const { callerId, firestore, paymentProcessor, settings } = context;
  const orderId = deriveDocumentId(callerId, input.eventId, input.requestId);

  const { order, requestCheckout } = await changeSeats(
    context,
    input.eventId,
    { memberIds: [callerId], orderIds: [orderId] },
    (ledger) => {
      const buyer = context.authorizeCaller(ledger.members.get(callerId));
      if (paymentProcessor === null) throw createRefusal('payments_unavailable', 'paymentProcessor is null.');
      const heldOrder = ledger.orders.getDocument(orderId) ?? holdSeats(ledger, orderId, buyer, input);
      const checkoutRequest = {
        orderId,
        amountMinor: heldOrder.amountMinor,
        currency: heldOrder.currency,
        description: `${heldOrder.quantity} × ${ledger.event.title}`,
        locale: buyer.locale,
        returnUrl: buildCheckoutReturnUrl(settings.linkOrigin),
        expiresAt: heldOrder.expiresAt,
      };
      return { order: heldOrder, requestCheckout: () => paymentProcessor.createCheckout(checkoutRequest) };
    },
  );
  if (order.checkoutUrl !== null) return { orderId, checkoutUrl: order.checkoutUrl };
  if (order.status !== 'created')
    throw createRefusal('checkout_failed', `Order ${orderId} ended without a checkout.`);

  const { processorRef, checkoutUrl } = await requestCheckout().catch(async (error: unknown) => {
    logger.error(`createCheckout failed for order ${orderId}.`, error);
    await releaseHold(context, order);
    throw createRefusal('checkout_failed', `The processor created no checkout for order ${orderId}.`);
  });
  // The queue stores a whole burst of checkouts in one commit.
  await changeSeats(context, input.eventId, {}, (ledger) =>
    ledger.addWrite((transaction) =>
      transaction.update(getReference(firestore, orderCollection, orderId), { processorRef, checkoutUrl }),
    ),
  );
  return { orderId, checkoutUrl };
};
