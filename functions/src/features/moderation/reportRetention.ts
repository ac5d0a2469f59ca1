import type { QuerySpec } from '@domain/collection';
import { buildExpiredReportsQuery, buildMemberReportsQuery } from '@domain/moderation/queries';
import { reportCollection, type ContentReport } from '@domain/moderation/report';
import { deleteMedia } from '@server/features/media';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference, iteratePages } from '@server/lib/firestore';
import { redactAuditEntries } from '@server/lib/redactAuditEntries';

/** Replaces `targetId`, which in a member report is her id. */
const ERASED_TARGET_ID = 'erased';

/** `writeReport` runs after the image and audit text are erased, so that an interrupted run leaves no orphan. */
async function eraseReports(
  dependencies: Dependencies,
  spec: QuerySpec<ContentReport>,
  writeReport: (report: ContentReport) => Promise<unknown>,
): Promise<void> {
  for await (const page of iteratePages(dependencies.firestore, spec)) {
    await Promise.all(
      page.map(async (report) => {
        await deleteMedia(dependencies, report.evidence?.imageUrl ?? null);
        await redactAuditEntries(dependencies.firestore, report.id);
        await writeReport(report);
      }),
    );
  }
}

/** A TTL policy would leave the evidence images behind. */
export function deleteExpiredReports(dependencies: Dependencies): Promise<void> {
  const { firestore, getCurrentTime } = dependencies;
  return eraseReports(dependencies, buildExpiredReportsQuery(getCurrentTime()), ({ id }) =>
    getReference(firestore, reportCollection, id).delete(),
  );
}

/** Keeps the reason, reporter and outcome of each report about `memberId`, and closes the open ones. */
export function anonymizeReportedMember(dependencies: Dependencies, memberId: string): Promise<void> {
  const { firestore, getCurrentTime } = dependencies;
  return eraseReports(dependencies, buildMemberReportsQuery('reportedMemberId', memberId), ({ id, status }) =>
    getReference(firestore, reportCollection, id).update({
      reportedMemberId: null,
      targetId: ERASED_TARGET_ID,
      conversationId: null,
      evidence: null,
      // The reporter's note can name her.
      details: '',
      ...(status === 'open' && {
        status: 'resolved',
        resolution: 'account_deleted',
        resolvedAt: getCurrentTime(),
      }),
    }),
  );
}
