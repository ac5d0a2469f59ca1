import type { Ticket } from '@domain/tickets/ticket';
import { createRefusal } from '@server/lib/refusal';

import { assertTicketUnused } from '../seats';

/** A missing ticket and another member's get the same refusal. */
export function assertTicketEditable(ticket: Ticket | undefined, memberId: string): asserts ticket is Ticket {
  if (ticket?.memberId !== memberId) {
    throw createRefusal('ticket_not_held', `ticketId is not a ticket of member ${memberId}.`);
  }
  assertTicketUnused(ticket);
}
