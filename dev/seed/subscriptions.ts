import { memberCollection } from '@domain/members/member';
import { subscriptionCollection } from '@domain/vip/subscription';
import { getSubscriptionId } from '@server/features/vip/applyStoreState';
import { getCollection, getReference, parseSnapshot } from '@server/lib/firestore';

import { createStoreSubscription, fakeStoreCollection } from '../functions/billing/fakeStore';
import type { Seeder } from './seeder';

/** Gives each seeded VIP member a subscription in the fake store and its verified copy. */
export const seedSubscriptions: Seeder = async ({ firestore, getCurrentTime }) => {
  const snapshot = await getCollection(firestore, memberCollection).where('tier', '==', 'vip').get();
  const batch = firestore.batch();
  for (const { id: memberId } of parseSnapshot(snapshot)) {
    const state = createStoreSubscription(getCurrentTime());
    const id = getSubscriptionId(state);
    batch.set(getReference(firestore, fakeStoreCollection, memberId), { ...state, id: memberId });
    batch.set(getReference(firestore, subscriptionCollection, id), { ...state, id, memberId });
  }
  await batch.commit();
};
