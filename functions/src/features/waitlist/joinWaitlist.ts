import type { joinWaitlistContract } from '@domain/ticketing/contracts';
import { isOfferOpen, isWaitlistOpen, MAX_WAITLIST_LENGTH } from '@domain/ticketing/waitlistEntry';
import type { DeferredCallerHandler } from '@server/lib/callable';
import { createRefusal } from '@server/lib/refusal';

import {
  changeSeats,
  countBookableSeats,
  createWaitlistEntry,
  findSaleRefusal,
  findUnpaidOrderRefusal,
  throwIfRefused,
  type SeatLedger,
} from '../seats';

function assertCanJoin(ledger: SeatLedger, memberId: string): void {
  const { event, now } = ledger;
  if (!isWaitlistOpen(event, now)) throw createRefusal('waitlist_closed', `Event ${event.id} has started.`);
  if (ledger.findOwnTicket(memberId) !== undefined) {
    throw createRefusal('already_attending', `Member ${memberId} has a ticket for event ${event.id}.`);
  }
  throwIfRefused(findUnpaidOrderRefusal(ledger, memberId));
  if (countBookableSeats(ledger, memberId) > 0) {
    throw createRefusal('seats_available', `Event ${event.id} has bookable seats.`);
  }
  if (event.waitingCount >= MAX_WAITLIST_LENGTH) {
    throw createRefusal('waitlist_full', `Event ${event.id} has ${event.waitingCount} waiting members.`);
  }
}

export const joinWaitlist: DeferredCallerHandler<typeof joinWaitlistContract> = (context, { eventId }) =>
  changeSeats(context, eventId, { memberIds: [context.callerId] }, (ledger) => {
    const member = context.authorizeCaller(ledger.members.get(context.callerId));
    throwIfRefused(findSaleRefusal(ledger, member.id));
    const entry = ledger.findWaitlistEntry(member.id);
    if (entry !== undefined && (entry.status === 'waiting' || isOfferOpen(entry, ledger.now))) return {};
    assertCanJoin(ledger, member.id);
    ledger.removeFromWaitlist(member.id);
    ledger.waitlistEntries.setDocument(createWaitlistEntry(ledger, member.id));
    return {};
  });
