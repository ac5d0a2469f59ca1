import type { Transaction } from 'firebase-admin/firestore';

import { memberCollection, type Member } from '@domain/members/member';
import { referralCollection } from '@domain/membership/referral';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference } from '@server/lib/firestore';

/** Reads the referral of `referee`, if any, and returns the write that credits it once. */
export async function prepareReferralCredit(
  { firestore, getCurrentTime }: Dependencies,
  transaction: Transaction,
  referee: Member,
): Promise<() => void> {
  const referralReference = getReference(firestore, referralCollection, referee.id);
  const referral = (await transaction.get(referralReference)).data();
  if (referral === undefined || referral.creditedAt !== null) return () => undefined;

  const referrerReference = getReference(firestore, memberCollection, referral.referrerId);
  const referrer = (await transaction.get(referrerReference)).data();
  return () => {
    if (referrer === undefined) return;
    transaction.update(referralReference, { creditedAt: getCurrentTime() });
    transaction.update(referrerReference, { referralCount: referrer.referralCount + 1 });
  };
}
