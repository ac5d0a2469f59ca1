import type { cancelRsvpContract } from '@domain/ticketing/contracts';
import type { DeferredCallerHandler } from '@server/lib/callable';
import { createRefusal } from '@server/lib/refusal';

import { assertTicketUnused, changeSeats, findEventRefusal, throwIfRefused } from '../seats';

export const cancelRsvp: DeferredCallerHandler<typeof cancelRsvpContract> = (context, { eventId }) =>
  changeSeats(context, eventId, { memberIds: [context.callerId] }, (ledger) => {
    const member = context.authorizeCaller(ledger.members.get(context.callerId));
    const ticket = ledger.findOwnTicket(member.id);
    if (ticket === undefined) return {};
    if (ticket.kind !== 'rsvp')
      throw createRefusal('event_not_free', `Ticket ${ticket.id} is a paid ticket.`);
    throwIfRefused(findEventRefusal(ledger));
    assertTicketUnused(ticket);
    ledger.tickets.setDocument({ ...ticket, status: 'cancelled' });
    return {};
  });
