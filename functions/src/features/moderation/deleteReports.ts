import type { QuerySpec } from '@domain/collection';
import { buildExpiredReportsQuery } from '@domain/moderation/queries';
import { reportCollection, type ContentReport } from '@domain/moderation/report';
import { deleteMedia } from '@server/features/media';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference, iteratePages } from '@server/lib/firestore';
import { redactAuditEntries } from '@server/lib/redactAuditEntries';

/** Deletes each evidence image before its report, so that an interrupted run leaves no orphan. */
export async function deleteReports(
  dependencies: Dependencies,
  spec: QuerySpec<ContentReport>,
): Promise<void> {
  for await (const page of iteratePages(dependencies.firestore, spec)) {
    await Promise.all(
      page.map(async ({ id, evidence }) => {
        await deleteMedia(dependencies, evidence.imageUrl);
        await redactAuditEntries(dependencies.firestore, id);
        await getReference(dependencies.firestore, reportCollection, id).delete();
      }),
    );
  }
}

/** A TTL policy would leave the evidence images behind. */
export function deleteExpiredReports(dependencies: Dependencies): Promise<void> {
  return deleteReports(dependencies, buildExpiredReportsQuery(dependencies.getCurrentTime()));
}
