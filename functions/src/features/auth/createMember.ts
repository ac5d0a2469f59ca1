import type { Transaction } from 'firebase-admin/firestore';

import type { createMemberContract } from '@domain/auth/contracts';
import { memberCollection, memberSchema, type Member } from '@domain/members/member';
import { TERMS_VERSION } from '@domain/membership/terms';
import { writeMember } from '@server/features/members';
import { generateReferralCode, recordReferral } from '@server/features/membership';
import type { Handler, HandlerInput } from '@server/lib/callable';
import type { Dependencies } from '@server/lib/dependencies';
import { getCollection } from '@server/lib/firestore';

import { grantSession } from './grantSession';
import { redeemEmailCode } from './redeemEmailCode';

async function writeApplicant(
  dependencies: Dependencies,
  transaction: Transaction,
  { email, firstName, locale, referralCode, eventId }: HandlerInput<typeof createMemberContract>,
): Promise<Member> {
  const { firestore, getCurrentTime } = dependencies;
  // Always a new uid: an existing Auth user with this email may belong to somebody else.
  const { id } = getCollection(firestore, memberCollection).doc();
  const { referredBy, commitReferral } = await recordReferral(dependencies, transaction, {
    refereeId: id,
    refereeEmail: email,
    referralCode,
    eventId,
  });
  const member = memberSchema.parse({
    id,
    authSubject: id,
    email,
    firstName,
    role: 'member',
    tier: 'standard',
    status: 'pending',
    referralCode: await generateReferralCode(firestore, transaction),
    referredBy,
    locale,
    termsVersion: TERMS_VERSION,
    createdAt: getCurrentTime(),
  });
  writeMember(firestore, transaction, member);
  commitReferral();
  return member;
}

export const createMember: Handler<typeof createMemberContract> = async (context, input) => {
  const member = await redeemEmailCode(context, input, (transaction) =>
    writeApplicant(context, transaction, input),
  );
  return grantSession(context.auth, member);
};
