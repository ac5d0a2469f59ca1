import type { setJobStatusContract } from '@domain/jobs/contracts';
import { createPostingPeriod, getJobState, jobCollection } from '@domain/jobs/job';
import type { Handler } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';
import { enforceRateLimit } from '@server/lib/rateLimiter';

import { assertJobEditable, assertJobExists, JOB_UPDATE_LIMIT } from './jobGuards';

export const setJobStatus: Handler<typeof setJobStatusContract> = async (context, { jobId, status }) => {
  const { firestore, caller } = context;
  await enforceRateLimit(context, JOB_UPDATE_LIMIT, caller.id);
  const reference = getReference(firestore, jobCollection, jobId);

  await firestore.runTransaction(async (transaction) => {
    const now = context.getCurrentTime();
    const job = (await transaction.get(reference)).data();
    assertJobExists(job, jobId);
    assertJobEditable(job, caller.id);
    // An unexpired job keeps its period, so closing and reopening cannot move it to the top of the board.
    const isRenewal = status === 'open' && getJobState(job, now) === 'expired';
    transaction.update(reference, { status, isWithheld: false, ...(isRenewal && createPostingPeriod(now)) });
  });
  return {};
};
