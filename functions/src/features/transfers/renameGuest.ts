import type { renameGuestContract } from '@domain/ticketing/contracts';
import { ticketCollection } from '@domain/tickets/ticket';
import type { Handler } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import { assertTicketEditable } from './assertTicketEditable';

export const renameGuest: Handler<typeof renameGuestContract> = async (
  { firestore, caller, getCurrentTime },
  { ticketId, holderName },
) => {
  const reference = getReference(firestore, ticketCollection, ticketId);
  await firestore.runTransaction(async (transaction) => {
    const ticket = (await transaction.get(reference)).data();
    assertTicketEditable(ticket, caller.id);
    if (!ticket.isGuest) throw createRefusal('not_a_guest_ticket', `Ticket ${ticketId} has isGuest false.`);
    transaction.update(reference, { holderName, updatedAt: getCurrentTime() });
  });
  return {};
};
