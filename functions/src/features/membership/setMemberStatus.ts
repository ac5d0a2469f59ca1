import { memberCollection } from '@domain/members/member';
import type { setMemberStatusContract } from '@domain/membership/contracts';
import { getStatusAction, type StatusAction } from '@domain/membership/membershipState';
import { writeMember } from '@server/features/members';
import { prepareWelcomeEntry } from '@server/features/raffles';
import { recordAuditEntry } from '@server/lib/auditLog';
import type { CallerContext, Handler, HandlerInput } from '@server/lib/callable';
import { getReference, readDocumentsById } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import { assertAdminRemains } from './assertAdminRemains';
import { notifyStatusChanges, type StatusChange } from './notifyStatusChanges';
import { prepareReferralCredit } from './prepareReferralCredit';

type StatusRequest = Omit<HandlerInput<typeof setMemberStatusContract>, 'memberIds'>;

function changeStatus(
  context: CallerContext,
  memberId: string,
  { status, reason, expectedStatus }: StatusRequest,
): Promise<StatusAction | null> {
  const { firestore, getCurrentTime } = context;
  return firestore.runTransaction(async (transaction) => {
    const member = (await transaction.get(getReference(firestore, memberCollection, memberId))).data();
    if (member === undefined || (expectedStatus !== null && member.status !== expectedStatus)) return null;
    const action = getStatusAction(member, status);
    if (action === null) return null;

    if (action === 'member_suspended') await assertAdminRemains(firestore, [member], transaction);
    if (action === 'member_approved') {
      const commitReferralCredit = await prepareReferralCredit(context, transaction, member);
      const commitWelcomeEntry = await prepareWelcomeEntry(context, transaction, member);
      commitReferralCredit();
      commitWelcomeEntry();
    }
    const activatedAt = action === 'member_declined' ? null : (member.activatedAt ?? getCurrentTime());
    writeMember(firestore, transaction, { ...member, status, statusReason: reason, activatedAt });
    recordAuditEntry(context, transaction, { action, targetId: memberId, reason });
    return action;
  });
}

export const setMemberStatus: Handler<typeof setMemberStatusContract> = async (
  context,
  { memberIds, ...request },
) => {
  const members = await readDocumentsById(context.firestore, memberCollection, memberIds);
  if (members.size === 0) throw createRefusal('member_not_found', 'No id in memberIds belongs to a member.');
  const isSuspension = request.status === 'suspended';
  // Checked for the whole list first, so that a refusal changes nobody.
  if (isSuspension) await assertAdminRemains(context.firestore, [...members.values()]);

  const reason = isSuspension && request.reason !== '' ? request.reason : null;
  const changes: StatusChange[] = [];
  try {
    // Sequential, because applicants with the same referrer would contend for her document.
    for (const memberId of members.keys()) {
      const action = await changeStatus(context, memberId, { ...request, reason });
      if (action !== null) changes.push({ memberId, action });
    }
  } finally {
    await notifyStatusChanges(context, changes, reason);
  }
  return { changedCount: changes.length };
};
