import { z } from 'zod';

import { defineCollection, type CollectionDefinition } from '../collection';
import { countSchema, idSchema, instantSchema, makeNullable } from '../fields';
import { currencySchema } from '../money';
import { MINUTE_MS } from '../time/durations';

export const MAX_ORDER_QUANTITY = 4;
export const ORDER_HOLD_DURATION_MS = 30 * MINUTE_MS;
export const CHECKOUT_RETURN_PATH = '/checkout/return';
/** Replaces `memberId` in the orders and tickets of a deleted account. */
export const DELETED_MEMBER_ID = 'deleted-member';

export const orderSchema = z.object({
  id: idSchema,
  /** The buyer, who receives any refund even after she has transferred a ticket. */
  memberId: idSchema,
  eventId: idSchema,
  quantity: z.number().int(),
  ticketIds: z.array(idSchema).default([]),
  amountMinor: z.number().int(),
  currency: currencySchema,
  /** `null` until the processor has created the checkout. */
  processorRef: makeNullable(z.string()),
  checkoutUrl: makeNullable(z.string()),
  /** Becomes `refunded` only when the processor has accepted the refund. */
  status: z.enum(['created', 'paid', 'failed', 'refunded']),
  /** `cancelled` is the buyer's own cancellation. */
  failureReason: makeNullable(
    z.enum(['expired', 'declined', 'cancelled', 'event_cancelled', 'processor_error']),
  ),
  createdAt: instantSchema,
  /** When the seat hold ends. Orders are financial records, so this is not a TTL field. */
  expiresAt: instantSchema,
  /** The expiry of the waitlist offer that this order accepted. If the order fails sooner, the offer resumes. */
  offerExpiresAt: makeNullable(instantSchema),
  /** Also set on a `failed` order whose late payment is being refunded. */
  paidAt: makeNullable(instantSchema),
  /** `failing`: the last attempt failed and another is scheduled. Any value means that the tickets are void. */
  refundStatus: makeNullable(z.enum(['queued', 'failing', 'done'])),
  refundReason: makeNullable(z.enum(['event_cancelled', 'admin_request', 'late_payment', 'account_deleted'])),
  refundAttemptCount: countSchema,
  nextRefundAttemptAt: makeNullable(instantSchema),
  refundedAt: makeNullable(instantSchema),
});
export type Order = z.infer<typeof orderSchema>;
export type OrderFailureReason = NonNullable<Order['failureReason']>;
export type RefundStatus = NonNullable<Order['refundStatus']>;
export type RefundReason = NonNullable<Order['refundReason']>;
export const orderCollection = defineCollection('orders', orderSchema);

const seatHoldSchema = z.object({ id: idSchema, orderId: idSchema });
export type SeatHold = z.infer<typeof seatHoldSchema>;

/** Each member's one unpaid order, keyed by her id, so that a batch of buyers is checked without queries. */
export function getSeatHoldCollection(eventId: string): CollectionDefinition<SeatHold> {
  return defineCollection(`events/${eventId}/seatHolds`, seatHoldSchema);
}

/** The expiry decides, because `status` only changes at the next run of `expireOrders`. */
export function isOrderPayable(order: Order, now: Date): boolean {
  return order.status === 'created' && order.expiresAt > now;
}

/** Where the processor's page sends the buyer afterwards. Reaching it proves nothing about the payment. */
export function buildCheckoutReturnUrl(linkOrigin: string): string {
  return `${linkOrigin}${CHECKOUT_RETURN_PATH}`;
}
