import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { createProfile, memberCollection, profileCollection, type Member } from '@domain/members/member';
import { createSearchTokens } from '@domain/search';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

export async function readMember(
  firestore: Firestore,
  transaction: Transaction,
  memberId: string,
): Promise<Member> {
  const member = (await transaction.get(getReference(firestore, memberCollection, memberId))).data();
  if (member === undefined) throw createRefusal('member_not_found', `Member ${memberId} does not exist.`);
  return member;
}

/**
 * Replaces a member document and the profile derived from it.
 * Precondition: an existing member was read in the same `transaction`.
 */
export function writeMember(firestore: Firestore, transaction: Transaction, member: Member): void {
  transaction.set(getReference(firestore, memberCollection, member.id), {
    ...member,
    searchTokens: createSearchTokens(member.firstName, member.email),
  });
  // Other members must not learn who has only applied.
  if (member.status === 'active' || member.activatedAt !== null) {
    transaction.set(getReference(firestore, profileCollection, member.id), createProfile(member));
  }
}
