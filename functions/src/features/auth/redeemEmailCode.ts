import { timingSafeEqual } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { isRedeemable, MAX_CODE_ATTEMPT_COUNT } from '@domain/auth/emailCode';
import { buildEmailOwnerQuery } from '@domain/auth/queries';
import type { Member } from '@domain/members/member';
import type { Dependencies } from '@server/lib/dependencies';
import { createQuery } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import { getEmailCodeReference, hashCode } from './secrets';

function createAttemptRefusal(failedAttemptCount: number): HttpsError {
  const remainingCount = MAX_CODE_ATTEMPT_COUNT - failedAttemptCount;
  return remainingCount > 0
    ? createRefusal('wrong_code', `code is wrong; ${remainingCount} attempts remain.`, { remainingCount })
    : createRefusal('code_attempts_exhausted', `code had ${MAX_CODE_ATTEMPT_COUNT} failed attempts.`);
}

/**
 * Consumes `code` and returns the member who owns `email`. When there is none, `handleUnknownEmail` runs
 * in the same transaction, before any write; if it throws, the code stays valid.
 */
export async function redeemEmailCode(
  dependencies: Dependencies,
  { email, code, requestId }: { email: string; code: string; requestId: string | null },
  handleUnknownEmail: (transaction: Transaction) => Promise<Member>,
): Promise<Member> {
  const { firestore, settings, getCurrentTime } = dependencies;
  const reference = getEmailCodeReference(dependencies, email);
  const outcome = await firestore.runTransaction(async (transaction) => {
    const emailCode = (await transaction.get(reference)).data();
    if (emailCode === undefined || !isRedeemable(emailCode, requestId, getCurrentTime())) {
      throw createRefusal('code_expired', 'email has no unexpired, unredeemed code.');
    }
    if (emailCode.failedAttemptCount >= MAX_CODE_ATTEMPT_COUNT) {
      throw createAttemptRefusal(emailCode.failedAttemptCount);
    }
    if (!timingSafeEqual(Buffer.from(emailCode.codeHash), Buffer.from(hashCode(settings, email, code)))) {
      const failedAttemptCount = emailCode.failedAttemptCount + 1;
      transaction.update(reference, { failedAttemptCount });
      // Returned, because throwing would roll the count back.
      return createAttemptRefusal(failedAttemptCount);
    }
    const owners = await transaction.get(createQuery(firestore, buildEmailOwnerQuery(email)));
    const member = owners.docs[0]?.data() ?? (await handleUnknownEmail(transaction));
    transaction.update(reference, { isRedeemed: true, redemptionRequestId: requestId });
    return member;
  });
  if (outcome instanceof HttpsError) throw outcome;
  return outcome;
}
