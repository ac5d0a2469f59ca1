import type { Transaction } from 'firebase-admin/firestore';

import { isVip, memberCollection, memberSchema } from '@domain/members/member';
import { findEligibilityViolation } from '@domain/raffles/eligibility';
import {
  buildLatestEntriesQuery,
  buildSuspendedMembersQuery,
  buildVipMembersQuery,
} from '@domain/raffles/queries';
import type { Raffle } from '@domain/raffles/raffle';
import { drawEntrySchema, type DrawEntry } from '@domain/raffles/raffleEntry';
import { buildConfirmedTicketsQuery } from '@domain/ticketing/queries';
import type { Dependencies } from '@server/lib/dependencies';
import { readAllPages, readDocumentsById } from '@server/lib/firestore';
import { readProjections } from '@server/lib/projections';

import { hasQualifyingTicket } from './raffleDocuments';

const memberTierSchema = memberSchema.pick({ id: true, vipExpiresAt: true });

export function listMemberIds(documents: readonly { memberId: string }[]): string[] {
  return documents.map(({ memberId }) => memberId);
}

/**
 * Splits the members' latest entries, with one query per condition instead of one read per entrant.
 * It uses no transaction, so `findIneligibleMemberIds` must confirm the winners.
 */
export async function partitionEntries(
  { firestore, getCurrentTime }: Dependencies,
  raffle: Raffle,
  ineligibleMemberIds: readonly string[],
): Promise<Record<'eligibleEntries' | 'excludedEntries', DrawEntry[]>> {
  const now = getCurrentTime();
  const [entries, suspendedMembers, vipMembers, tickets] = await Promise.all([
    readProjections(firestore, buildLatestEntriesQuery(raffle.id), drawEntrySchema),
    readProjections(firestore, buildSuspendedMembersQuery(), memberTierSchema),
    raffle.vipOnly ? readProjections(firestore, buildVipMembersQuery(), memberTierSchema) : [],
    raffle.eventId === null ? [] : readAllPages(firestore, buildConfirmedTicketsQuery(raffle.eventId)),
  ]);
  const excludedIds = new Set([...ineligibleMemberIds, ...suspendedMembers.map(({ id }) => id)]);
  const vipIds = new Set(vipMembers.filter((member) => isVip(member, now)).map(({ id }) => id));
  const holderIds = new Set(listMemberIds(tickets));
  const isEligible = ({ memberId }: DrawEntry): boolean =>
    !excludedIds.has(memberId) &&
    findEligibilityViolation(raffle, { isVip: vipIds.has(memberId), hasTicket: holderIds.has(memberId) }) ===
      null;
  return {
    eligibleEntries: entries.filter(isEligible),
    excludedEntries: entries.filter((entry) => !isEligible(entry)),
  };
}

/** Detects a deleted account, and a suspension, refund or transfer that `partitionEntries` did not see. */
export async function findIneligibleMemberIds(
  { firestore, getCurrentTime }: Dependencies,
  transaction: Transaction,
  raffle: Raffle,
  memberIds: readonly string[],
): Promise<string[]> {
  const members = await readDocumentsById(firestore, memberCollection, memberIds, transaction);
  const eligibilityResults = await Promise.all(
    memberIds.map(async (memberId) => {
      const member = members.get(memberId);
      if (member?.status !== 'active') return false;
      const hasTicket = await hasQualifyingTicket(firestore, transaction, raffle, memberId);
      return findEligibilityViolation(raffle, { isVip: isVip(member, getCurrentTime()), hasTicket }) === null;
    }),
  );
  return memberIds.filter((_, index) => !eligibilityResults[index]);
}
