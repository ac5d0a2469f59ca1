import { subscriptionCollection, type StoreSubscription, type Subscription } from '@domain/vip/subscription';
import { deriveDocumentId } from '@server/lib/crypto';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import { reconcileMemberTier } from './memberTier';

export function getSubscriptionId({ store, originalTransactionId }: StoreSubscription): string {
  return deriveDocumentId(store, originalTransactionId);
}

/**
 * Keeps the newest state that the store has signed, and binds the subscription to its first claimant.
 * A notification has no `claimantId`. Its state is stored even without a member, so that a receipt issued
 * before a refund grants nothing afterwards.
 */
export function applyStoreState(
  dependencies: Dependencies,
  state: StoreSubscription,
  claimantId: string | null,
): Promise<Subscription> {
  const reference = getReference(dependencies.firestore, subscriptionCollection, getSubscriptionId(state));
  return dependencies.firestore.runTransaction(async (transaction) => {
    const storedSubscription = (await transaction.get(reference)).data();
    const memberId = storedSubscription?.memberId ?? claimantId;
    if (claimantId !== null && claimantId !== memberId) {
      throw createRefusal('receipt_in_use', `Subscription ${reference.id} is bound to another member.`);
    }
    const isOutdated = storedSubscription !== undefined && state.signedAt <= storedSubscription.signedAt;
    const subscription = { ...(isOutdated ? storedSubscription : state), id: reference.id, memberId };
    if (memberId === null) transaction.set(reference, subscription);
    else await reconcileMemberTier(dependencies, transaction, memberId, [subscription]);
    return subscription;
  });
}
