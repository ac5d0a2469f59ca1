import type { Transaction } from 'firebase-admin/firestore';

import { referralCollection } from '@domain/membership/referral';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference } from '@server/lib/firestore';

import { findReferrer } from './referralCodes';

interface ReferralRequest {
  refereeId: string;
  refereeEmail: string;
  referralCode: string | null;
  eventId: string | null;
}

/**
 * Reads the referrer now; `commitReferral` writes the referral once `transaction` has finished its reads.
 * An unknown code and a self-referral are ignored.
 */
export async function recordReferral(
  { firestore, getCurrentTime }: Dependencies,
  transaction: Transaction,
  { refereeId, refereeEmail, referralCode, eventId }: ReferralRequest,
): Promise<{ referredBy: string | null; commitReferral: () => void }> {
  const referrer = await findReferrer(firestore, referralCode, transaction);
  if (referrer === null || referrer.id === refereeId || referrer.email === refereeEmail) {
    return { referredBy: null, commitReferral: () => undefined };
  }
  return {
    referredBy: referrer.id,
    commitReferral: () => {
      transaction.set(getReference(firestore, referralCollection, refereeId), {
        id: refereeId,
        referrerId: referrer.id,
        refereeId,
        source: eventId === null ? 'code' : 'event_link',
        eventId,
        createdAt: getCurrentTime(),
        creditedAt: null,
      });
    },
  };
}
