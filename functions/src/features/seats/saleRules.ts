import type { HttpsError } from 'firebase-functions/https';

import { countAvailableSeats, countRemainingSeats } from '@domain/events/availability';
import { hasEventEnded } from '@domain/events/event';
import { isVip } from '@domain/members/member';
import { isOfferOpen, isWaitlistOpen } from '@domain/ticketing/waitlistEntry';
import { createRefusal } from '@server/lib/refusal';

import type { SeatLedger } from './SeatLedger';

export function throwIfRefused(refusal: HttpsError | null): void {
  if (refusal !== null) throw refusal;
}

/** Whether she is active and has the event's tier. */
export function isMemberEligible({ event, members, now }: SeatLedger, memberId: string): boolean {
  const member = members.get(memberId);
  return member?.status === 'active' && (!event.vipOnly || isVip(member, now));
}

/** Refuses an event that is a draft, is cancelled or has ended. */
export function findEventRefusal({ event, now }: SeatLedger): HttpsError | null {
  if (event.status === 'draft')
    return createRefusal('event_not_found', `Event ${event.id} is not published.`);
  if (event.status === 'cancelled')
    return createRefusal('event_cancelled', `Event ${event.id} is cancelled.`);
  return hasEventEnded(event, now) ? createRefusal('event_ended', `Event ${event.id} has ended.`) : null;
}

/** Refuses a member to whom the event is not on sale, however many seats it has. */
export function findSaleRefusal(ledger: SeatLedger, memberId: string): HttpsError | null {
  const eventRefusal = findEventRefusal(ledger);
  if (eventRefusal !== null || isMemberEligible(ledger, memberId)) return eventRefusal;
  return createRefusal('vip_required', `Member ${memberId} is not eligible for event ${ledger.event.id}.`);
}

/** The seat of her open offer, plus the free seats to which no other waiting member has a claim. */
export function countBookableSeats(ledger: SeatLedger, memberId: string): number {
  const { event, now } = ledger;
  const unclaimedSeatCount =
    countAvailableSeats(event) - (isWaitlistOpen(event, now) ? event.waitingCount : 0);
  const entry = ledger.findWaitlistEntry(memberId);
  if (entry === undefined) return Math.max(0, unclaimedSeatCount);
  // Booking removes her entry, which frees either her own claim or the seat of her expired offer.
  return Math.max(isOfferOpen(entry, now) ? 1 : 0, unclaimedSeatCount + 1);
}

export function findCapacityRefusal(
  ledger: SeatLedger,
  memberId: string,
  quantity: number,
): HttpsError | null {
  const available = countBookableSeats(ledger, memberId);
  if (quantity <= available) return null;
  const message = `quantity ${quantity} exceeds the ${available} bookable seats of event ${ledger.event.id}.`;
  if (available > 0) return createRefusal('not_enough_seats', message, { available });
  return createRefusal(countRemainingSeats(ledger.event) === 0 ? 'sold_out' : 'seats_reserved', message);
}

export function findUnpaidOrderRefusal(ledger: SeatLedger, memberId: string): HttpsError | null {
  const order = ledger.findUnpaidOrder(memberId);
  if (order === undefined) return null;
  return createRefusal('unpaid_order_exists', `Member ${memberId} already has unpaid order ${order.id}.`);
}
