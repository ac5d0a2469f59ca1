import { z } from 'zod';

import { defineCallable } from '../callable';
import {
  countSchema,
  createLineSchema,
  createParagraphSchema,
  emptySchema,
  idSchema,
  makeNullable,
  MAX_NAME_LENGTH,
  requestIdSchema,
} from '../fields';
import { MAX_ORDER_QUANTITY } from './order';

const MAX_HOLDER_MESSAGE_LENGTH = 1000;

const eventIdInputSchema = z.object({ eventId: idSchema });
const orderIdInputSchema = z.object({ orderId: idSchema });

/** Empty for an unnamed guest. */
const guestNameSchema = createLineSchema(MAX_NAME_LENGTH, 0);

/** Also accepts her waitlist offer. */
export const createRsvpContract = defineCallable({
  name: 'createRsvp',
  access: 'member',
  input: eventIdInputSchema,
  output: z.object({ ticketId: idSchema }),
});

export const cancelRsvpContract = defineCallable({
  name: 'cancelRsvp',
  access: 'member',
  input: eventIdInputSchema,
  output: emptySchema,
});

/** Also accepts her waitlist offer, which covers one of the `quantity` seats. */
export const createOrderContract = defineCallable({
  name: 'createOrder',
  access: 'member',
  input: eventIdInputSchema.extend({
    quantity: z.number().int().min(1).max(MAX_ORDER_QUANTITY),
    requestId: requestIdSchema,
    /**
     * Names for the order's guest tickets, in order. Ticket 1 is the buyer's own, unless she
     * already holds her own ticket for the event: then every ticket is a guest's.
     */
    guestNames: makeNullable(z.array(guestNameSchema).max(MAX_ORDER_QUANTITY)),
    /** The total that she was shown. A different total is refused with `price_changed`. */
    expectedAmountMinor: makeNullable(z.number().int().min(0)),
  }),
  output: z.object({ orderId: idSchema, checkoutUrl: z.string() }),
});

export const cancelOrderContract = defineCallable({
  name: 'cancelOrder',
  access: 'member',
  input: orderIdInputSchema,
  output: emptySchema,
});

export const joinWaitlistContract = defineCallable({
  name: 'joinWaitlist',
  access: 'member',
  input: eventIdInputSchema,
  output: emptySchema,
});

/** Also declines her offer. */
export const leaveWaitlistContract = defineCallable({
  name: 'leaveWaitlist',
  access: 'member',
  input: eventIdInputSchema,
  output: emptySchema,
});

export const getWaitlistPositionContract = defineCallable({
  name: 'getWaitlistPosition',
  access: 'member',
  input: eventIdInputSchema,
  /** One-based; `null` unless her entry is `waiting`. */
  output: z.object({ position: z.number().int().nullable() }),
});

export const transferTicketContract = defineCallable({
  name: 'transferTicket',
  access: 'member',
  input: z.object({ ticketId: idSchema, recipientId: idSchema }),
  output: emptySchema,
});

export const renameGuestContract = defineCallable({
  name: 'renameGuest',
  access: 'member',
  input: z.object({ ticketId: idSchema, holderName: guestNameSchema }),
  output: emptySchema,
});

export const cancelEventContract = defineCallable({
  name: 'cancelEvent',
  access: 'admin',
  input: eventIdInputSchema,
  output: emptySchema,
});

/** For an order whose refund is `failing`, this retries it at once. */
export const refundOrderContract = defineCallable({
  name: 'refundOrder',
  access: 'admin',
  input: orderIdInputSchema,
  output: emptySchema,
});

export const getRefundProgressContract = defineCallable({
  name: 'getRefundProgress',
  access: 'admin',
  input: eventIdInputSchema,
  output: z.object({ paymentCount: countSchema, refundedCount: countSchema, failingCount: countSchema }),
});

export const messageHoldersContract = defineCallable({
  name: 'messageHolders',
  access: 'admin',
  input: eventIdInputSchema.extend({
    message: createParagraphSchema(MAX_HOLDER_MESSAGE_LENGTH),
    requestId: requestIdSchema,
  }),
  output: emptySchema,
});
