import { z } from 'zod';

import type { ClubEvent } from '../events/event';
import { parseQrText } from '../tickets/qrText';
import { hashQrToken, type Guest } from './guest';

export const scanRefusalSchema = z.enum([
  'already_checked_in',
  'wrong_event',
  'unpaid',
  'refunded',
  'cancelled',
  'suspended_holder',
  /** The code that a transfer replaced. */
  'transferred',
  'unknown_code',
  /** Decided only on a device: the ticket may have been issued after the list's last update. */
  'not_listed',
]);

export const scanOutcomeSchema = z.enum(['checked_in', ...scanRefusalSchema.options]);
export type ScanOutcome = z.infer<typeof scanOutcomeSchema>;

/** What was presented at the door. A manual check-in has no `qrToken`. */
export const credentialSchema = z.object({ ticketId: z.string(), qrToken: z.string().nullable() });
export type TicketCredential = z.infer<typeof credentialSchema>;

/** Returns `null` for a `qrText` that is not a ticket's. */
export function parseCredential(input: {
  qrText: string | null;
  ticketId: string | null;
}): TicketCredential | null {
  return input.ticketId === null
    ? parseQrText(input.qrText ?? '')
    : { ticketId: input.ticketId, qrToken: null };
}

/** Whether `qrToken` is the guest's current token; if not, the reason for refusing it. */
export function findTokenRefusal(
  guest: Guest,
  qrToken: string | null,
): 'transferred' | 'unknown_code' | null {
  const tokenHash = qrToken === null ? guest.tokenHash : hashQrToken(qrToken);
  if (tokenHash === guest.tokenHash) return null;
  return guest.revokedTokenHashes.includes(tokenHash) ? 'transferred' : 'unknown_code';
}

/** The admission rule, for both the server and an offline door. Precondition: the ticket is for this event. */
export function decideAdmission(
  guest: Guest,
  eventStatus: ClubEvent['status'],
): Exclude<ScanOutcome, 'wrong_event' | 'transferred' | 'unknown_code' | 'not_listed'> {
  if (guest.status === 'refunded') return 'refunded';
  // The tickets of a cancelled event are voided in batches, some time after the event itself.
  if (guest.status === 'cancelled' || eventStatus === 'cancelled') return 'cancelled';
  if (guest.status === 'pending_payment') return 'unpaid';
  if (guest.isHolderSuspended) return 'suspended_holder';
  return guest.status === 'checked_in' ? 'already_checked_in' : 'checked_in';
}
