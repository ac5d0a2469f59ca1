import { buildTargetAuditQuery } from '@domain/audit/queries';
import type { Member } from '@domain/members/member';
import { buildReferralsQuery } from '@domain/membership/queries';
import { referralCollection } from '@domain/membership/referral';
import type { Dependencies } from '@server/lib/dependencies';
import { deleteAllPages, getReference, readAllPages } from '@server/lib/firestore';
import { redactAuditEntries } from '@server/lib/redactAuditEntries';

/** Omits the ids of her referees and of the admins, which are other members' data. */
export async function exportMemberData(
  { firestore }: Dependencies,
  member: Member,
): Promise<Record<string, unknown>> {
  const [referrals, auditEntries] = await Promise.all([
    readAllPages(firestore, buildReferralsQuery(member.id)),
    readAllPages(firestore, buildTargetAuditQuery(member.id)),
  ]);
  return {
    referrals: referrals
      .filter(({ creditedAt }) => creditedAt !== null)
      .map(({ source, eventId, creditedAt }) => ({ source, eventId, creditedAt })),
    membershipHistory: auditEntries.map(({ action, reason, createdAt }) => ({ action, reason, createdAt })),
  };
}

export async function eraseMemberData({ firestore }: Dependencies, member: Member): Promise<void> {
  await getReference(firestore, referralCollection, member.id).delete();
  await deleteAllPages(firestore, buildReferralsQuery(member.id));
  await redactAuditEntries(firestore, member.id);
}
