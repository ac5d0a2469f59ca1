import type { Transaction } from 'firebase-admin/firestore';

import { countAvailableSeats } from '@domain/events/availability';
import { buildWaitlistHeadQuery } from '@domain/ticketing/queries';
import {
  isWaitlistOpen,
  WAITLIST_OFFER_DURATION_MS,
  type WaitlistEntry,
} from '@domain/ticketing/waitlistEntry';
import { addMilliseconds } from '@domain/time/durations';
import { deriveDocumentId } from '@server/lib/crypto';
import { createQuery, parseSnapshot } from '@server/lib/firestore';

import { loadMembers } from './loadLedger';
import { isMemberEligible } from './saleRules';
import type { SeatLedger } from './SeatLedger';

/** Read beyond the number of free seats, in case some members are no longer eligible. */
const SPARE_CANDIDATE_COUNT = 5;
/** Greater than the batch size, so that one batch's entries never overtake the next millisecond's. */
const SEQUENCE_NUMBERS_PER_MILLISECOND = 1000;

/** An entry at the end of the waitlist. It is not yet in the ledger. */
export function createWaitlistEntry(ledger: SeatLedger, memberId: string): WaitlistEntry {
  const { event, now } = ledger;
  return {
    id: deriveDocumentId(event.id, memberId),
    memberId,
    eventId: event.id,
    status: 'waiting',
    offerExpiresAt: null,
    sequenceNumber: Math.max(
      now.getTime() * SEQUENCE_NUMBERS_PER_MILLISECOND,
      ...ledger.waitlistEntries.listDocuments().map(({ sequenceNumber }) => sequenceNumber + 1),
    ),
    createdAt: now,
  };
}

function limitToEventStart({ event }: SeatLedger, instant: Date): Date {
  return instant < event.startsAt ? instant : event.startsAt;
}

/** Holds a seat for the entry's member until `expiresAt`, or until the event starts if that is sooner. */
export function holdOfferedSeat(ledger: SeatLedger, entry: WaitlistEntry, expiresAt: Date): void {
  const offerExpiresAt = limitToEventStart(ledger, expiresAt);
  ledger.waitlistEntries.setDocument({ ...entry, status: 'offered', offerExpiresAt });
}

/** Returns the ids of the removed members. Precondition: the scope had `includesWaitlist`. */
export function clearWaitlist({ waitlistEntries }: SeatLedger): string[] {
  const entries = waitlistEntries.listDocuments();
  for (const { id } of entries) waitlistEntries.deleteDocument(id);
  return entries.map(({ memberId }) => memberId);
}

function countPossibleOffers({ event, now }: SeatLedger): number {
  return isWaitlistOpen(event, now) ? Math.min(countAvailableSeats(event), event.waitingCount) : 0;
}

/** The first `limit` stored entries that are still waiting, then this batch's new ones if none lie between. */
async function loadWaitlistHead(
  ledger: SeatLedger,
  transaction: Transaction,
  limit: number,
): Promise<{ entries: WaitlistEntry[]; hasMore: boolean }> {
  const query = createQuery(ledger.firestore, buildWaitlistHeadQuery(ledger.event.id, limit));
  const storedEntries = parseSnapshot(await transaction.get(query));
  ledger.waitlistEntries.addStoredDocuments(storedEntries);
  const maxSequenceNumber = storedEntries[limit - 1]?.sequenceNumber ?? Infinity;
  const entries = ledger.waitlistEntries
    .listDocuments(
      ({ status, sequenceNumber }) => status === 'waiting' && sequenceNumber <= maxSequenceNumber,
    )
    .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
  await loadMembers(
    ledger,
    transaction,
    entries.map(({ memberId }) => memberId),
  );
  return { entries, hasMore: storedEntries.length === limit };
}

/**
 * Offers each free seat to the next eligible member. An ineligible member is removed, because her entry
 * would otherwise keep the seat from everybody else. Precondition: `transaction` has no writes yet.
 */
export async function offerFreeSeats(ledger: SeatLedger, transaction: Transaction): Promise<void> {
  const offerExpiresAt = limitToEventStart(ledger, addMilliseconds(ledger.now, WAITLIST_OFFER_DURATION_MS));
  const recipientIds: string[] = [];
  for (
    let limit = countPossibleOffers(ledger) + SPARE_CANDIDATE_COUNT;
    countPossibleOffers(ledger) > 0;
    limit *= 2
  ) {
    const { entries, hasMore } = await loadWaitlistHead(ledger, transaction, limit);
    for (const entry of entries) {
      if (countPossibleOffers(ledger) === 0) break;
      if (isMemberEligible(ledger, entry.memberId)) {
        holdOfferedSeat(ledger, entry, offerExpiresAt);
        recipientIds.push(entry.memberId);
      } else {
        ledger.waitlistEntries.deleteDocument(entry.id);
      }
    }
    if (!hasMore) break;
  }
  ledger.addNotice({ type: 'waitlist_offer', offerExpiresAt }, recipientIds);
}
