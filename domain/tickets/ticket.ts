import { z } from 'zod';

import { defineCollection, type CollectionDefinition } from '../collection';
import { idSchema, instantSchema, makeNullable } from '../fields';

export const QR_TOKEN_LENGTH = 32;
export const TICKET_REFERENCE_LENGTH = 6;
/** Bounds `revokedQrTokens`. */
export const MAX_TRANSFER_COUNT = 10;

export const ticketStatusSchema = z.enum(['pending_payment', 'valid', 'checked_in', 'cancelled', 'refunded']);
export type TicketStatus = z.infer<typeof ticketStatusSchema>;

export const ticketSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  memberId: idSchema,
  kind: z.enum(['rsvp', 'paid']),
  qrToken: z.string(),
  /** The tokens that transfers replaced, oldest first. */
  revokedQrTokens: z.array(z.string()).default([]),
  /** The sender of the last transfer, whose repeated request is a no-op. */
  transferredBy: makeNullable(idSchema),
  status: ticketStatusSchema,
  orderId: makeNullable(idSchema),
  checkedInAt: makeNullable(instantSchema),
  /** The scan that admitted the ticket. */
  checkInScanId: makeNullable(idSchema),
  holderName: z.string(),
  /** Whether the member holds this ticket for somebody else. */
  isGuest: z.boolean().default(false),
  /** One-based position among the `orderQuantity` tickets of its order. */
  orderPosition: z.number().int().default(1),
  orderQuantity: z.number().int().default(1),
  /** Read aloud at the door. It identifies a ticket but does not authenticate it. */
  reference: z.string(),
  /** When the current member received the ticket; `null` unless its order has been paid. */
  issuedAt: makeNullable(instantSchema),
  /** Set by every write, so that a door can fetch only the changes to its guest list. */
  updatedAt: makeNullable(instantSchema),
});
export type Ticket = z.infer<typeof ticketSchema>;
export const ticketCollection = defineCollection('tickets', ticketSchema);

export const CONFIRMED_TICKET_STATUSES: readonly TicketStatus[] = ['valid', 'checked_in'];

export function isTicketConfirmed(ticket: Pick<Ticket, 'status'>): boolean {
  return CONFIRMED_TICKET_STATUSES.includes(ticket.status);
}

export function formatTicketReference(reference: string): string {
  return `${reference.slice(0, 3)} ${reference.slice(3)}`;
}

const eventHolderSchema = z.object({ id: idSchema });
export type EventHolder = z.infer<typeof eventHolderSchema>;

/** Rules cannot query tickets, so this document, keyed by member id, grants a holder access to the event. */
export function getHolderCollection(eventId: string): CollectionDefinition<EventHolder> {
  return defineCollection(`events/${eventId}/holders`, eventHolderSchema);
}
