import {
  isOrderPayable,
  type Order,
  type OrderFailureReason,
  type RefundReason,
} from '@domain/ticketing/order';
import { isWaitlistOpen } from '@domain/ticketing/waitlistEntry';
import { isTicketConfirmed } from '@domain/tickets/ticket';

import { createWaitlistEntry, holdOfferedSeat, type SeatLedger } from '../seats';

/** A declined card does not cost her the rest of the waitlist offer that the order accepted. */
function restoreOffer(ledger: SeatLedger, { memberId, offerExpiresAt }: Order): void {
  if (offerExpiresAt === null || offerExpiresAt <= ledger.now) return;
  if (!isWaitlistOpen(ledger.event, ledger.now) || ledger.findOwnTicket(memberId) !== undefined) return;
  holdOfferedSeat(ledger, createWaitlistEntry(ledger, memberId), offerExpiresAt);
}

/** Releases the order's seats. Precondition: its status is `created`. */
export function failOrder(ledger: SeatLedger, order: Order, failureReason: OrderFailureReason): Order {
  const failedOrder: Order = { ...order, status: 'failed', failureReason };
  ledger.orders.setDocument(failedOrder);
  for (const ticket of ledger.listOrderTickets(order)) {
    ledger.tickets.setDocument({ ...ticket, status: 'cancelled' });
  }
  restoreOffer(ledger, order);
  return failedOrder;
}

export function expireUnpaidOrder(ledger: SeatLedger, order: Order | undefined): void {
  if (order?.status === 'created' && !isOrderPayable(order, ledger.now)) failOrder(ledger, order, 'expired');
}

/** Issues the order's tickets. Precondition: its seats are held, or have been checked to be bookable. */
export function confirmOrder(ledger: SeatLedger, order: Order): void {
  // She may have received her own ticket by a transfer or another order since she placed this one.
  const hasOwnTicket = ledger.findOwnTicket(order.memberId) !== undefined;
  ledger.orders.setDocument({ ...order, status: 'paid', failureReason: null });
  for (const ticket of ledger.listOrderTickets(order)) {
    const holder = hasOwnTicket && !ticket.isGuest ? { isGuest: true, holderName: '' } : {};
    ledger.tickets.setDocument({ ...ticket, ...holder, status: 'valid', issuedAt: ledger.now });
  }
  ledger.removeFromWaitlist(order.memberId);
}

/** Voids the order's tickets, whoever holds them. Precondition: it has `paidAt` and no `refundStatus`. */
export function queueRefund(ledger: SeatLedger, order: Order, refundReason: RefundReason): void {
  ledger.orders.setDocument({
    ...order,
    refundStatus: 'queued',
    refundReason,
    nextRefundAttemptAt: ledger.now,
  });
  const status = refundReason === 'event_cancelled' ? 'cancelled' : 'refunded';
  for (const ticket of ledger.listOrderTickets(order).filter(isTicketConfirmed)) {
    ledger.tickets.setDocument({ ...ticket, status });
  }
}
