import type { Transaction } from 'firebase-admin/firestore';

import { isVip, memberCollection, type Member } from '@domain/members/member';
import { findEligibilityViolation } from '@domain/raffles/eligibility';
import { buildLatestEntriesQuery } from '@domain/raffles/queries';
import type { Raffle } from '@domain/raffles/raffle';
import type { RaffleEntry } from '@domain/raffles/raffleEntry';
import { buildConfirmedTicketsQuery } from '@domain/ticketing/queries';
import type { Dependencies } from '@server/lib/dependencies';
import { iteratePages, readAllPages, readDocumentsById } from '@server/lib/firestore';

import { hasQualifyingTicket } from './raffleDocuments';

function isEligible(raffle: Raffle, member: Member | undefined, hasTicket: boolean, now: Date): boolean {
  return (
    member?.status === 'active' &&
    findEligibilityViolation(raffle, { isVip: isVip(member, now), hasTicket }) === null
  );
}

export function listMemberIds(documents: readonly { memberId: string }[]): string[] {
  return documents.map(({ memberId }) => memberId);
}

/** Splits the members' latest entries. It uses no transaction, which would lock every entrant's documents. */
export async function partitionEntries(
  { firestore, getCurrentTime }: Dependencies,
  raffle: Raffle,
): Promise<Record<'eligibleEntries' | 'excludedEntries', RaffleEntry[]>> {
  const now = getCurrentTime();
  const tickets =
    raffle.eventId === null ? [] : await readAllPages(firestore, buildConfirmedTicketsQuery(raffle.eventId));
  const holderIds = new Set(listMemberIds(tickets));
  const eligibleEntries: RaffleEntry[] = [];
  const excludedEntries: RaffleEntry[] = [];
  for await (const entries of iteratePages(firestore, buildLatestEntriesQuery(raffle.id))) {
    const members = await readDocumentsById(firestore, memberCollection, listMemberIds(entries));
    for (const entry of entries) {
      const canWin = isEligible(raffle, members.get(entry.memberId), holderIds.has(entry.memberId), now);
      (canWin ? eligibleEntries : excludedEntries).push(entry);
    }
  }
  return { eligibleEntries, excludedEntries };
}

/** Detects a suspension, refund or transfer that committed after `partitionEntries` had read the member. */
export async function areMembersEligible(
  { firestore, getCurrentTime }: Dependencies,
  transaction: Transaction,
  raffle: Raffle,
  memberIds: readonly string[],
): Promise<boolean> {
  const members = await readDocumentsById(firestore, memberCollection, memberIds, transaction);
  const results = await Promise.all(
    memberIds.map(async (memberId) => {
      const hasTicket = await hasQualifyingTicket(firestore, transaction, raffle, memberId);
      return isEligible(raffle, members.get(memberId), hasTicket, getCurrentTime());
    }),
  );
  return results.every(Boolean);
}
