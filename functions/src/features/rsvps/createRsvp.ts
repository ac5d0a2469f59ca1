import { isFreeEvent } from '@domain/events/event';
import type { createRsvpContract } from '@domain/ticketing/contracts';
import type { DeferredCallerHandler } from '@server/lib/callable';
import { createRefusal } from '@server/lib/refusal';

import { changeSeats, createTicket, findCapacityRefusal, findSaleRefusal, throwIfRefused } from '../seats';

export const createRsvp: DeferredCallerHandler<typeof createRsvpContract> = (context, { eventId }) =>
  changeSeats(context, eventId, { memberIds: [context.callerId] }, (ledger) => {
    const member = context.authorizeCaller(ledger.members.get(context.callerId));
    const ownTicket = ledger.findOwnTicket(member.id);
    if (ownTicket?.kind === 'rsvp' && ledger.event.status === 'published') return { ticketId: ownTicket.id };

    throwIfRefused(findSaleRefusal(ledger, member.id));
    if (!isFreeEvent(ledger.event))
      throw createRefusal('event_not_free', `Event ${eventId} is a paid event.`);
    throwIfRefused(findCapacityRefusal(ledger, member.id, 1));

    const ticket = createTicket({
      eventId,
      memberId: member.id,
      kind: 'rsvp',
      status: 'valid',
      holderName: member.firstName,
      issuedAt: ledger.now,
    });
    ledger.removeFromWaitlist(member.id);
    ledger.tickets.setDocument(ticket);
    return { ticketId: ticket.id };
  });
