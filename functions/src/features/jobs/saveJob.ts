import type { saveJobContract } from '@domain/jobs/contracts';
import { createJobSearchTokens, createPostingPeriod, jobCollection } from '@domain/jobs/job';
import type { Handler } from '@server/lib/callable';
import { deriveDocumentId } from '@server/lib/crypto';
import { getReference } from '@server/lib/firestore';
import { enforceRateLimit } from '@server/lib/rateLimiter';

import { assertJobEditable, assertJobExists, JOB_CREATION_LIMIT, JOB_UPDATE_LIMIT } from './jobGuards';

export const saveJob: Handler<typeof saveJobContract> = async (context, { jobId, requestId, ...fields }) => {
  const { firestore, caller } = context;
  await enforceRateLimit(context, jobId === null ? JOB_CREATION_LIMIT : JOB_UPDATE_LIMIT, caller.id);
  const reference = getReference(firestore, jobCollection, jobId ?? deriveDocumentId(caller.id, requestId));

  await firestore.runTransaction(async (transaction) => {
    const storedJob = (await transaction.get(reference)).data();
    if (jobId !== null) assertJobExists(storedJob, jobId);
    if (storedJob !== undefined) assertJobEditable(storedJob, caller.id);
    transaction.set(reference, {
      id: reference.id,
      posterId: caller.id,
      status: 'open',
      statusReason: null,
      isWithheld: false,
      ...createPostingPeriod(context.getCurrentTime()),
      ...storedJob,
      ...fields,
      searchTokens: createJobSearchTokens(fields),
    });
  });
  return { jobId: reference.id };
};
