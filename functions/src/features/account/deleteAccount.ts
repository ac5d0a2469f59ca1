import * as logger from 'firebase-functions/logger';

import { accountDeletionCollection } from '@domain/account/accountDeletion';
import { memberCollection, profileCollection, type Member } from '@domain/members/member';
import { addMilliseconds, MINUTE_MS } from '@domain/time/durations';
import { requireRecentSignIn } from '@server/features/auth';
import { readMember } from '@server/features/members';
import { assertAdminRemains } from '@server/features/membership';
import { recordAuditEntry } from '@server/lib/auditLog';
import type { CallerContext } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';
import { getReference } from '@server/lib/firestore';

import { eraseAccountData } from './eraseAccountData';
import { sendDeletionMail } from './sendDeletionMail';

/** Longer than any function runs, so the final pass sees the writes of requests that were in flight. */
const FINAL_PASS_DELAY_MS = 10 * MINUTE_MS;

/** Once her member document is gone, the rules and every callable refuse her. */
function removeMember(context: CallerContext, memberId: string): Promise<Member> {
  const { firestore, caller, getCurrentTime } = context;
  return firestore.runTransaction(async (transaction) => {
    const member = await readMember(firestore, transaction, memberId);
    await assertAdminRemains(firestore, [member], transaction);
    transaction.delete(getReference(firestore, memberCollection, memberId));
    transaction.delete(getReference(firestore, profileCollection, memberId));
    transaction.set(getReference(firestore, accountDeletionCollection, memberId), {
      id: memberId,
      member,
      finalPassAt: addMilliseconds(getCurrentTime(), FINAL_PASS_DELAY_MS),
    });
    if (caller.id !== memberId)
      recordAuditEntry(context, transaction, { action: 'member_deleted', targetId: memberId });
    return member;
  });
}

function anonymizeMember(member: Member): Member {
  return {
    ...member,
    email: `${member.id}@deleted.invalid`,
    firstName: '',
    statusReason: null,
    searchTokens: [],
  };
}

/** Succeeds once the member document is removed, because `finishAccountDeletions` repeats a failed erasure. */
export async function deleteAccount(
  context: CallerContext,
  features: readonly ServerFeature[],
  memberId: string,
): Promise<Record<string, never>> {
  requireRecentSignIn(context);
  const member = await removeMember(context, memberId);
  try {
    await eraseAccountData(context, features, member);
    await getReference(context.firestore, accountDeletionCollection, memberId).update({
      member: anonymizeMember(member),
    });
  } catch (error) {
    logger.error(`The first erasure pass for member ${memberId} failed.`, error);
  }
  await sendDeletionMail(context, member).catch((error: unknown) =>
    logger.error(`Sending the deletion mail to member ${memberId} failed.`, error),
  );
  return {};
}
