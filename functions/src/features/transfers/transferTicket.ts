import { blockCollection, getBlockId } from '@domain/moderation/block';
import type { transferTicketContract } from '@domain/ticketing/contracts';
import { MAX_TRANSFER_COUNT, ticketCollection, type Ticket } from '@domain/tickets/ticket';
import type { Handler } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import {
  changeSeats,
  findEventRefusal,
  generateQrToken,
  isMemberEligible,
  throwIfRefused,
  type SeatLedger,
} from '../seats';
import { assertTicketEditable } from './assertTicketEditable';

/** One refusal for an inactive recipient and for one who has blocked the sender, so that it reveals neither. */
function createRecipientRefusal(recipientId: string): Error {
  return createRefusal('recipient_unavailable', `recipientId ${recipientId} cannot receive this ticket.`);
}

function reassignTicket(ledger: SeatLedger, ticket: Ticket, recipientId: string): void {
  const recipient = ledger.members.get(recipientId);
  if (recipient?.status !== 'active') throw createRecipientRefusal(recipientId);
  if (!isMemberEligible(ledger, recipientId)) {
    throw createRefusal('recipient_not_vip', `recipientId ${recipientId} is not a VIP member.`);
  }
  const hasOwnTicket = ledger.findOwnTicket(recipientId) !== undefined;
  if (hasOwnTicket && ticket.kind === 'rsvp') {
    throw createRefusal('recipient_already_attending', `recipientId ${recipientId} already has an RSVP.`);
  }
  if (ticket.revokedQrTokens.length >= MAX_TRANSFER_COUNT) {
    throw createRefusal(
      'transfer_limit_reached',
      `Ticket ${ticket.id} has had ${MAX_TRANSFER_COUNT} transfers.`,
      {
        maximum: MAX_TRANSFER_COUNT,
      },
    );
  }

  ledger.tickets.setDocument({
    ...ticket,
    memberId: recipientId,
    isGuest: hasOwnTicket,
    holderName: hasOwnTicket ? '' : recipient.firstName,
    qrToken: generateQrToken(),
    revokedQrTokens: [...ticket.revokedQrTokens, ticket.qrToken],
    transferredBy: ticket.memberId,
    issuedAt: ledger.now,
  });
  ledger.removeFromWaitlist(recipientId);
}

export const transferTicket: Handler<typeof transferTicketContract> = async (
  context,
  { ticketId, recipientId },
) => {
  const senderId = context.caller.id;
  if (recipientId === senderId) throw createRefusal('transfer_to_self', 'recipientId is the caller.');
  const isTransferred = (ticket?: Ticket): boolean =>
    ticket?.transferredBy === senderId && ticket.memberId === recipientId;

  const storedTicket = (await getReference(context.firestore, ticketCollection, ticketId).get()).data();
  if (isTransferred(storedTicket)) return {};
  assertTicketEditable(storedTicket, senderId);
  if (
    (await getReference(context.firestore, blockCollection, getBlockId(recipientId, senderId)).get()).exists
  ) {
    throw createRecipientRefusal(recipientId);
  }

  const scope = { ticketIds: [ticketId], memberIds: [recipientId] };
  await changeSeats(context, storedTicket.eventId, scope, (ledger) => {
    const ticket = ledger.tickets.getDocument(ticketId);
    if (isTransferred(ticket)) return;
    assertTicketEditable(ticket, senderId);
    throwIfRefused(findEventRefusal(ledger));
    reassignTicket(ledger, ticket, recipientId);
    ledger.addNotice({ type: 'ticket_received' }, [recipientId]);
  });
  return {};
};
