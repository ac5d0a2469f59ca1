import type { Transaction } from 'firebase-admin/firestore';

import { isVip, type Member } from '@domain/members/member';
import { buildWelcomeRafflesQuery } from '@domain/raffles/queries';
import { raffleEntryCollection } from '@domain/raffles/raffleEntry';
import type { Dependencies } from '@server/lib/dependencies';
import { createQuery, getReference, parseSnapshot } from '@server/lib/firestore';

import { createEntry } from './createEntry';

/**
 * Reads the open welcome raffles, if any, and returns the write that enters `member` into each.
 * Precondition: `transaction` is the member's first activation.
 */
export async function prepareWelcomeEntry(
  { firestore, getCurrentTime }: Dependencies,
  transaction: Transaction,
  member: Member,
): Promise<() => void> {
  const now = getCurrentTime();
  const query = createQuery(firestore, buildWelcomeRafflesQuery(isVip(member, now), now));
  const entries = parseSnapshot(await transaction.get(query)).map((raffle) =>
    createEntry(raffle, { memberId: member.id, entryNumber: 1, requestId: null, createdAt: now }),
  );
  return () => {
    for (const entry of entries)
      transaction.set(getReference(firestore, raffleEntryCollection, entry.id), entry);
  };
}
