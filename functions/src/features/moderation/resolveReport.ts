import { businessCollection } from '@domain/directory/business';
import type { resolveReportContract } from '@domain/moderation/contracts';
import { buildOpenTargetReportsQuery } from '@domain/moderation/queries';
import { isResolutionAllowed, reportCollection, type ContentReport } from '@domain/moderation/report';
import { removeMessage } from '@server/features/chat';
import { hideBusiness } from '@server/features/directory';
import { removeJob } from '@server/features/jobs';
import { setMemberStatus } from '@server/features/membership';
import { recordAuditEntry } from '@server/lib/auditLog';
import type { CallerContext, Handler, HandlerInput } from '@server/lib/callable';
import { createQuery, getReference, parseSnapshot } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

function assertReportOpen({ id, resolution }: ContentReport): void {
  if (resolution !== null) {
    throw createRefusal('report_already_resolved', `Report ${id} has resolution ${resolution}.`);
  }
}

async function removeContent(
  context: CallerContext,
  { targetType, targetId, conversationId }: ContentReport,
  reason: string | null,
): Promise<void> {
  if (conversationId !== null) await removeMessage(context, conversationId, targetId);
  if (targetType === 'job') await removeJob(context, { jobId: targetId, reason });
  if (targetType === 'business') {
    // Its owner can delete a listing while the report is open.
    const { exists } = await getReference(context.firestore, businessCollection, targetId).get();
    if (exists) await hideBusiness(context, { businessId: targetId, reason });
  }
}

/** A dismissal closes one report. A removal or suspension closes every open report of the same target. */
async function closeReports(
  context: CallerContext,
  { reportId, resolution, reason }: HandlerInput<typeof resolveReportContract>,
): Promise<void> {
  const { firestore, caller } = context;
  await firestore.runTransaction(async (transaction) => {
    const report = (await transaction.get(getReference(firestore, reportCollection, reportId))).data();
    if (report === undefined || report.resolution === resolution) return;
    const reportIds = new Set([reportId]);
    if (resolution === 'dismiss') assertReportOpen(report);
    else {
      // The decision has taken effect, so it replaces one that another admin made meanwhile.
      const snapshot = await transaction.get(
        createQuery(firestore, buildOpenTargetReportsQuery(report.targetId)),
      );
      for (const { id, targetType, conversationId } of parseSnapshot(snapshot)) {
        if (targetType === report.targetType && conversationId === report.conversationId) reportIds.add(id);
      }
    }
    for (const id of reportIds) {
      transaction.update(getReference(firestore, reportCollection, id), {
        status: 'resolved',
        resolution,
        resolvedBy: caller.id,
        resolvedAt: context.getCurrentTime(),
      });
    }
    recordAuditEntry(context, transaction, { action: 'report_resolved', targetId: reportId, reason });
  });
}

/** Every step is idempotent and the report closes last, so an interrupted request can be repeated. */
export const resolveReport: Handler<typeof resolveReportContract> = async (context, input) => {
  const { reportId, resolution, reason } = input;
  const report = (await getReference(context.firestore, reportCollection, reportId).get()).data();
  if (report === undefined) throw createRefusal('report_not_found', `Report ${reportId} does not exist.`);
  if (report.reportedMemberId === context.caller.id) {
    throw createRefusal('self_resolution', `Report ${reportId} is about the caller ${context.caller.id}.`);
  }
  if (report.resolution === resolution) return {};
  assertReportOpen(report);
  if (!isResolutionAllowed(report, resolution)) {
    throw createRefusal('invalid_input', `resolution ${resolution} does not apply to report ${reportId}.`);
  }

  if (resolution === 'suspend' && report.reportedMemberId !== null) {
    await setMemberStatus(context, {
      memberIds: [report.reportedMemberId],
      status: 'suspended',
      reason,
      expectedStatus: null,
    });
  }
  if (resolution !== 'dismiss') await removeContent(context, report, reason);
  await closeReports(context, input);
  return {};
};
