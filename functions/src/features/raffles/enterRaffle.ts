import { isVip } from '@domain/members/member';
import type { enterRaffleContract } from '@domain/raffles/contracts';
import { findEntryViolation, type Entrant } from '@domain/raffles/eligibility';
import { buildOwnRaffleEntriesQuery, buildWelcomeEntryQuery } from '@domain/raffles/queries';
import { raffleEntryCollection } from '@domain/raffles/raffleEntry';
import type { Handler } from '@server/lib/callable';
import { createQuery, getCollection, parseSnapshot } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import { createEntry } from './createEntry';
import { hasMatch, hasQualifyingTicket, readRaffle } from './raffleDocuments';

export const enterRaffle: Handler<typeof enterRaffleContract> = async (
  { firestore, caller, getCurrentTime },
  { raffleId, requestId },
) => {
  await firestore.runTransaction(async (transaction) => {
    const raffle = await readRaffle(firestore, transaction, raffleId);
    const ownEntries = parseSnapshot(
      await transaction.get(createQuery(firestore, buildOwnRaffleEntriesQuery(caller.id, raffleId))),
    );
    if (ownEntries.some((entry) => entry.requestId === requestId)) return;

    const now = getCurrentTime();
    const entrant: Entrant = {
      isVip: isVip(caller, now),
      hasTicket: await hasQualifyingTicket(firestore, transaction, raffle, caller.id),
      entryCount: ownEntries.length,
      hasWelcomeEntry:
        raffle.kind === 'welcome' &&
        (await hasMatch(firestore, transaction, buildWelcomeEntryQuery(caller.id))),
    };
    const violation = findEntryViolation(raffle, entrant, now);
    if (violation !== null) {
      throw createRefusal(violation, `Member ${caller.id} cannot enter raffle ${raffleId}: ${violation}.`);
    }

    const entries = getCollection(firestore, raffleEntryCollection);
    const previousEntry = ownEntries.find(({ isLatest }) => isLatest);
    if (previousEntry !== undefined) transaction.update(entries.doc(previousEntry.id), { isLatest: false });
    const entryNumber = entrant.entryCount + 1;
    const entry = createEntry(raffle, { memberId: caller.id, entryNumber, requestId, createdAt: now });
    transaction.set(entries.doc(entry.id), entry);
  });
  return {};
};
