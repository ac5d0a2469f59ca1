import type { redeemRecoveryLinkContract } from '@domain/auth/contracts';
import { emailCodeCollection, isRedeemable } from '@domain/auth/emailCode';
import { buildRecoveryLinkQuery } from '@domain/auth/queries';
import { readMember } from '@server/features/members';
import type { Handler } from '@server/lib/callable';
import { createQuery, getReference, parseSnapshot } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import { grantSession } from './grantSession';
import { hashLinkToken } from './secrets';

/** Ignores failed attempts at the code, so that a stranger's guesses cannot invalidate the link. */
export const redeemRecoveryLink: Handler<typeof redeemRecoveryLinkContract> = async (
  { auth, firestore, settings, getCurrentTime },
  { token, requestId },
) => {
  const query = createQuery(firestore, buildRecoveryLinkQuery(hashLinkToken(settings, token)));
  const member = await firestore.runTransaction(async (transaction) => {
    const [emailCode] = parseSnapshot(await transaction.get(query));
    if (!emailCode?.memberId || !isRedeemable(emailCode, requestId, getCurrentTime())) {
      throw createRefusal('recovery_link_expired', 'token is unknown, expired or already redeemed.');
    }
    const owner = await readMember(firestore, transaction, emailCode.memberId);
    transaction.update(getReference(firestore, emailCodeCollection, emailCode.id), {
      isRedeemed: true,
      redemptionRequestId: requestId,
    });
    return owner;
  });
  return grantSession(auth, member);
};
