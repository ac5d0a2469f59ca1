import type { Firestore } from 'firebase-admin/firestore';

import { businessCollection } from '@domain/directory/business';
import { buildOwnBusinessQuery } from '@domain/directory/queries';
import { memberCollection } from '@domain/members/member';
import { createQuery, getReference, parseSnapshot } from '@server/lib/firestore';

/** Hides the listing of a suspended owner, and restores its status once she is active. */
export function syncWithheldBusiness(firestore: Firestore, ownerId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const owner = (await transaction.get(getReference(firestore, memberCollection, ownerId))).data();
    const [business] = parseSnapshot(
      await transaction.get(createQuery(firestore, buildOwnBusinessQuery(ownerId))),
    );
    if (business === undefined) return;
    const reference = getReference(firestore, businessCollection, business.id);
    const isOwnerActive = owner?.status === 'active';
    if (!isOwnerActive && business.status !== 'hidden') {
      transaction.update(reference, { status: 'hidden', withheldStatus: business.status });
    } else if (isOwnerActive && business.withheldStatus !== null) {
      transaction.update(reference, { status: business.withheldStatus, withheldStatus: null });
    }
  });
}
