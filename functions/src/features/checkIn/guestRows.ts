import type { Firestore } from 'firebase-admin/firestore';

import { createGuest } from '@domain/checkIn/guest';
import { encodeGuest, type GuestRow } from '@domain/checkIn/guestRow';
import { memberCollection } from '@domain/members/member';
import type { Ticket } from '@domain/tickets/ticket';
import { addMilliseconds, SECOND_MS } from '@domain/time/durations';
import { readDocumentsById } from '@server/lib/firestore';

/** A write commits some time after its `updatedAt` was taken, so consecutive syncs overlap by this much. */
const SYNC_OVERLAP_MS = 30 * SECOND_MS;

/** Precondition: `now` was taken before the tickets were read. */
export function createSyncCursor(now: Date): string {
  return addMilliseconds(now, -SYNC_OVERLAP_MS).toISOString();
}

/** Leaves out the tickets of orders that were never paid, whose codes no Wallet has shown. */
export async function readGuestRows(firestore: Firestore, tickets: readonly Ticket[]): Promise<GuestRow[]> {
  const issuedTickets = tickets.filter(({ issuedAt }) => issuedAt !== null);
  const holderIds = issuedTickets.map(({ memberId }) => memberId);
  const holders = await readDocumentsById(firestore, memberCollection, holderIds);
  return issuedTickets.map((ticket) => encodeGuest(createGuest(ticket, holders.get(ticket.memberId))));
}
