import type { createReportContract } from '@domain/moderation/contracts';
import { isBlockingReport, reportCollection } from '@domain/moderation/report';
import { HOUR_MS } from '@domain/time/durations';
import { copyMediaAsEvidence, deleteMedia } from '@server/features/media';
import type { Handler } from '@server/lib/callable';
import { deriveDocumentId } from '@server/lib/crypto';
import { getReference } from '@server/lib/firestore';
import { enforceRateLimit, type RateLimit } from '@server/lib/rateLimiter';

import { addBlock } from './addBlock';
import { readReportedContent } from './readReportedContent';

export const REPORT_LIMIT: RateLimit = { name: 'createReport', maxCount: 20, windowMs: HOUR_MS };

export const createReport: Handler<typeof createReportContract> = async (
  context,
  { requestId, ...fields },
) => {
  const { firestore, caller } = context;
  await enforceRateLimit(context, REPORT_LIMIT, caller.id);
  const { reportedMemberId, evidence } = await readReportedContent(context, fields);
  const imageUrl = await copyMediaAsEvidence(context, evidence.imageUrl);
  const reference = getReference(firestore, reportCollection, deriveDocumentId(caller.id, requestId));

  const { isRepeat, hasBlocked } = await firestore.runTransaction(async (transaction) => {
    const outcome = {
      isRepeat: (await transaction.get(reference)).exists,
      hasBlocked:
        isBlockingReport(fields) &&
        reportedMemberId !== null &&
        (await addBlock(context, transaction, reportedMemberId)),
    };
    if (outcome.isRepeat) return outcome;
    transaction.create(reference, {
      ...fields,
      id: reference.id,
      reporterId: caller.id,
      reportedMemberId,
      evidence: { ...evidence, imageUrl },
      status: 'open',
      resolution: null,
      resolvedBy: null,
      resolvedAt: null,
      createdAt: context.getCurrentTime(),
    });
    return outcome;
  });
  if (isRepeat) await deleteMedia(context, imageUrl);
  return { reportId: reference.id, hasBlocked };
};
