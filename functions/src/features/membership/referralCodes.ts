import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Member } from '@domain/members/member';
import { buildReferralCodeOwnerQuery } from '@domain/membership/queries';
import { REFERRAL_CODE_LENGTH } from '@domain/membership/referralCode';
import { generateReadableCode } from '@server/lib/crypto';
import { createQuery, parseSnapshot } from '@server/lib/firestore';

async function findCodeOwner(
  firestore: Firestore,
  referralCode: string,
  transaction?: Transaction,
): Promise<Member | undefined> {
  const query = createQuery(firestore, buildReferralCodeOwnerQuery(referralCode));
  return parseSnapshot(await (transaction?.get(query) ?? query.get()))[0];
}

/** The active member who owns `referralCode`. The code of a pending or suspended member invites nobody. */
export async function findReferrer(
  firestore: Firestore,
  referralCode: string | null,
  transaction?: Transaction,
): Promise<Member | null> {
  if (referralCode === null) return null;
  const owner = await findCodeOwner(firestore, referralCode, transaction);
  return owner?.status === 'active' ? owner : null;
}

/** A code that no member has. Precondition: `transaction` has not written yet. */
export async function generateReferralCode(firestore: Firestore, transaction: Transaction): Promise<string> {
  const referralCode = generateReadableCode(REFERRAL_CODE_LENGTH);
  const owner = await findCodeOwner(firestore, referralCode, transaction);
  return owner === undefined ? referralCode : generateReferralCode(firestore, transaction);
}
