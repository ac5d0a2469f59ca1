import { randomBytes } from 'node:crypto';

import { QR_TOKEN_LENGTH, TICKET_REFERENCE_LENGTH, ticketSchema, type Ticket } from '@domain/tickets/ticket';
import { generateReadableCode } from '@server/lib/crypto';
import { createRefusal } from '@server/lib/refusal';

const TICKET_ID_LENGTH = 20;

type TicketFields = Pick<Ticket, 'eventId' | 'memberId' | 'kind' | 'status' | 'holderName'> & Partial<Ticket>;

export function generateQrToken(): string {
  return randomBytes(QR_TOKEN_LENGTH / 2).toString('hex');
}

export function createTicket(fields: TicketFields): Ticket {
  return ticketSchema.parse({
    id: generateReadableCode(TICKET_ID_LENGTH),
    qrToken: generateQrToken(),
    reference: generateReadableCode(TICKET_REFERENCE_LENGTH),
    ...fields,
  });
}

export function assertTicketUnused({ id, status }: Ticket): void {
  if (status === 'valid') return;
  const reason = status === 'checked_in' ? 'ticket_already_used' : 'ticket_not_valid';
  throw createRefusal(reason, `Ticket ${id} has status ${status}.`);
}
