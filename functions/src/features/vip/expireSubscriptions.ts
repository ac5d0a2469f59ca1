import { buildLapsedVipMembersQuery } from '@domain/vip/queries';
import type { Dependencies } from '@server/lib/dependencies';
import { iteratePages } from '@server/lib/firestore';

import { reconcileMemberTier } from './memberTier';

/** Access already ends at `vipExpiresAt`; this updates the tier, the public badge and the subscription's status. */
export async function expireSubscriptions(dependencies: Dependencies): Promise<void> {
  const { firestore, getCurrentTime } = dependencies;
  for await (const members of iteratePages(firestore, buildLapsedVipMembersQuery(getCurrentTime()))) {
    for (const { id } of members) {
      await firestore.runTransaction((transaction) => reconcileMemberTier(dependencies, transaction, id));
    }
  }
}
