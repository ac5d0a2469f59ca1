import type { Transaction } from 'firebase-admin/firestore';

import type { createReportContract } from '@domain/moderation/contracts';
import { isBlockingReport, reportCollection, type ContentReport } from '@domain/moderation/report';
import { HOUR_MS } from '@domain/time/durations';
import { prepareEvidenceCopy } from '@server/features/media';
import type { CallerContext, Handler } from '@server/lib/callable';
import { deriveDocumentId } from '@server/lib/crypto';
import { getReference } from '@server/lib/firestore';
import { enforceRateLimit, type RateLimit } from '@server/lib/rateLimiter';

import { addBlock } from './addBlock';
import { readReportedContent } from './readReportedContent';

export const REPORT_LIMIT: RateLimit = { name: 'createReport', maxCount: 20, windowMs: HOUR_MS };

async function blockReportedMember(
  context: CallerContext,
  transaction: Transaction,
  report: ContentReport,
): Promise<boolean> {
  if (!isBlockingReport(report) || report.reportedMemberId === null) return false;
  return addBlock(context, transaction, report.reportedMemberId);
}

export const createReport: Handler<typeof createReportContract> = async (
  context,
  { requestId, ...fields },
) => {
  const { firestore, caller } = context;
  await enforceRateLimit(context, REPORT_LIMIT, caller.id);
  const reference = getReference(firestore, reportCollection, deriveDocumentId(caller.id, requestId));

  const hasBlocked = await firestore.runTransaction(async (transaction) => {
    // Checked first, so that a repeat also succeeds after the content has been deleted.
    const storedReport = (await transaction.get(reference)).data();
    if (storedReport !== undefined) return blockReportedMember(context, transaction, storedReport);

    const { reportedMemberId, evidence } = await readReportedContent(context, fields);
    const imageCopy = await prepareEvidenceCopy(context, transaction, evidence.imageUrl);
    const report: ContentReport = {
      ...fields,
      id: reference.id,
      reporterId: caller.id,
      reportedMemberId,
      evidence: { ...evidence, imageUrl: imageCopy?.url ?? null },
      status: 'open',
      resolution: null,
      resolvedBy: null,
      resolvedAt: null,
      createdAt: context.getCurrentTime(),
    };
    const isBlocked = await blockReportedMember(context, transaction, report);
    imageCopy?.writeCopy();
    transaction.create(reference, report);
    return isBlocked;
  });
  return { reportId: reference.id, hasBlocked };
};
