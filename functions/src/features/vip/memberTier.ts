import type { Transaction } from 'firebase-admin/firestore';

import { memberCollection } from '@domain/members/member';
import { buildMemberSubscriptionsQuery } from '@domain/vip/queries';
import {
  findCurrentSubscription,
  grantsVip,
  subscriptionCollection,
  type Subscription,
} from '@domain/vip/subscription';
import { writeMember } from '@server/features/members';
import type { Dependencies } from '@server/lib/dependencies';
import { createQuery, getReference, parseSnapshot } from '@server/lib/firestore';

/**
 * Stores `changedSubscriptions`, marks the member's ended subscriptions `expired`, and derives her tier from the rest.
 * Precondition: `transaction` has not written yet.
 */
export async function reconcileMemberTier(
  { firestore, getCurrentTime }: Dependencies,
  transaction: Transaction,
  memberId: string,
  changedSubscriptions: readonly Subscription[] = [],
): Promise<void> {
  const now = getCurrentTime();
  const member = (await transaction.get(getReference(firestore, memberCollection, memberId))).data();
  const snapshot = await transaction.get(createQuery(firestore, buildMemberSubscriptionsQuery(memberId)));
  const subscriptions = [
    ...changedSubscriptions,
    ...parseSnapshot(snapshot).filter(({ id }) => changedSubscriptions.every((changed) => changed.id !== id)),
  ];

  for (const subscription of subscriptions) {
    const status = grantsVip(subscription, now) ? subscription.status : 'expired';
    transaction.set(getReference(firestore, subscriptionCollection, subscription.id), {
      ...subscription,
      status,
    });
  }
  // The member can have deleted her account since the caller read her id.
  if (member === undefined) return;
  const vipExpiresAt = findCurrentSubscription(subscriptions, now)?.expiresAt ?? null;
  writeMember(firestore, transaction, {
    ...member,
    vipExpiresAt,
    tier: vipExpiresAt === null ? 'standard' : 'vip',
  });
}
