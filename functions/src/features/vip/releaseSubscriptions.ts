import type { Member } from '@domain/members/member';
import { buildMemberSubscriptionsQuery } from '@domain/vip/queries';
import { subscriptionCollection } from '@domain/vip/subscription';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference, readAllPages } from '@server/lib/firestore';

/** The store keeps billing a deleted account, so its subscriptions stay restorable by a new one. */
export async function releaseSubscriptions({ firestore }: Dependencies, member: Member): Promise<void> {
  for (const { id } of await readAllPages(firestore, buildMemberSubscriptionsQuery(member.id))) {
    await getReference(firestore, subscriptionCollection, id).update({ memberId: null });
  }
}
