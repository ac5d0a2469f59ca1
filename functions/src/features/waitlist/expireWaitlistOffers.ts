import { buildExpiredOffersQuery, buildWaitlistedEventsQuery } from '@domain/ticketing/queries';
import { isOfferOpen, isWaitlistOpen, type WaitlistEntry } from '@domain/ticketing/waitlistEntry';
import type { Dependencies } from '@server/lib/dependencies';
import { iteratePages, readAllPages } from '@server/lib/firestore';

import { changeSeats, clearWaitlist } from '../seats';

function expireOffer(dependencies: Dependencies, { eventId, memberId }: WaitlistEntry): Promise<void> {
  return changeSeats(dependencies, eventId, { memberIds: [memberId] }, (ledger) => {
    const entry = ledger.findWaitlistEntry(memberId);
    if (entry?.status === 'offered' && !isOfferOpen(entry, ledger.now)) ledger.removeFromWaitlist(memberId);
  });
}

function closeWaitlist(dependencies: Dependencies, eventId: string): Promise<void> {
  return changeSeats(dependencies, eventId, { includesWaitlist: true }, (ledger) => {
    if (!isWaitlistOpen(ledger.event, ledger.now)) clearWaitlist(ledger);
  });
}

/** Passes each expired offer on to the next member, and empties the waitlists of events that have started. */
export async function expireWaitlistOffers(dependencies: Dependencies): Promise<void> {
  const { firestore } = dependencies;
  const now = dependencies.getCurrentTime();
  for await (const entries of iteratePages(firestore, buildExpiredOffersQuery(now))) {
    await Promise.all(entries.map((entry) => expireOffer(dependencies, entry)));
  }
  for (const event of await readAllPages(firestore, buildWaitlistedEventsQuery())) {
    if (!isWaitlistOpen(event, now)) await closeWaitlist(dependencies, event.id);
  }
}
