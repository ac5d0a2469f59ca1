import type { Firestore } from 'firebase-admin/firestore';

import { buildPosterOpenJobsQuery, buildWithheldJobsQuery } from '@domain/jobs/queries';
import { memberCollection } from '@domain/members/member';
import { createQuery, getReference } from '@server/lib/firestore';

/** Closes the open jobs of a suspended poster, and reopens those jobs once she is active. */
export async function syncWithheldJobs(firestore: Firestore, posterId: string): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = await firestore.runTransaction(async (transaction) => {
      const poster = (await transaction.get(getReference(firestore, memberCollection, posterId))).data();
      const isWithheld = poster?.status !== 'active';
      const spec = isWithheld ? buildPosterOpenJobsQuery(posterId) : buildWithheldJobsQuery(posterId);
      const { docs } = await transaction.get(createQuery(firestore, spec));
      for (const { ref } of docs)
        transaction.update(ref, { status: isWithheld ? 'closed' : 'open', isWithheld });
      return docs.length === spec.limit;
    });
  }
}
