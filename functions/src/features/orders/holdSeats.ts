import type { Member } from '@domain/members/member';
import type { createOrderContract } from '@domain/ticketing/contracts';
import { ORDER_HOLD_DURATION_MS, orderSchema, type Order } from '@domain/ticketing/order';
import type { Ticket } from '@domain/tickets/ticket';
import { addMilliseconds } from '@domain/time/durations';
import type { HandlerInput } from '@server/lib/callable';

import { createTicket, throwIfRefused, type SeatLedger } from '../seats';
import { findPurchaseRefusal } from './findPurchaseRefusal';
import { expireUnpaidOrder } from './orderTransitions';

type OrderInput = HandlerInput<typeof createOrderContract>;

function createPendingTickets(
  ledger: SeatLedger,
  orderId: string,
  buyer: Member,
  { eventId, quantity, guestNames }: OrderInput,
): Ticket[] {
  const ownTicketCount = ledger.findOwnTicket(buyer.id) === undefined ? 1 : 0;
  return Array.from({ length: quantity }, (_, index) => {
    const isGuest = index >= ownTicketCount;
    return createTicket({
      eventId,
      memberId: buyer.id,
      kind: 'paid',
      status: 'pending_payment',
      isGuest,
      holderName: isGuest ? (guestNames?.[index - ownTicketCount] ?? '') : buyer.firstName,
      orderId,
      orderPosition: index + 1,
      orderQuantity: quantity,
    });
  });
}

/** Adds an unpaid order and its pending tickets, or throws the refusal. */
export function holdSeats(ledger: SeatLedger, orderId: string, buyer: Member, input: OrderInput): Order {
  const { event, now } = ledger;
  const amountMinor = event.priceMinor * input.quantity;
  const purchase = { memberId: buyer.id, quantity: input.quantity, currency: event.currency };
  expireUnpaidOrder(ledger, ledger.findUnpaidOrder(buyer.id));
  throwIfRefused(
    findPurchaseRefusal(ledger, { ...purchase, amountMinor: input.expectedAmountMinor ?? amountMinor }),
  );

  const tickets = createPendingTickets(ledger, orderId, buyer, input);
  const order = orderSchema.parse({
    ...purchase,
    id: orderId,
    eventId: event.id,
    ticketIds: tickets.map(({ id }) => id),
    amountMinor,
    status: 'created',
    createdAt: now,
    expiresAt: addMilliseconds(now, ORDER_HOLD_DURATION_MS),
    offerExpiresAt: ledger.findWaitlistEntry(buyer.id)?.offerExpiresAt,
  } satisfies Partial<Order>);
  ledger.removeFromWaitlist(buyer.id);
  ledger.orders.setDocument(order);
  for (const ticket of tickets) ledger.tickets.setDocument(ticket);
  return order;
}
