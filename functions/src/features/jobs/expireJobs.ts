import { buildExpiredJobsQuery } from '@domain/jobs/queries';
import type { Dependencies } from '@server/lib/dependencies';
import { createQuery } from '@server/lib/firestore';

/** Each page is one transaction, so a job that its poster has just renewed stays open. */
export async function expireJobs({ firestore, getCurrentTime }: Dependencies): Promise<void> {
  const spec = buildExpiredJobsQuery(getCurrentTime());
  let closedJobCount: number;
  do {
    closedJobCount = await firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(createQuery(firestore, spec));
      for (const { ref } of docs) transaction.update(ref, { status: 'closed' });
      return docs.length;
    });
  } while (closedJobCount === spec.limit);
}
