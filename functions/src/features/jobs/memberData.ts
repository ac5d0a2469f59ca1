import { buildOwnJobsQuery } from '@domain/jobs/queries';
import type { ServerFeature } from '@server/lib/feature';
import { deleteAllPages, readAllPages } from '@server/lib/firestore';
import { redactAuditEntries } from '@server/lib/redactAuditEntries';

export const exportMemberData: ServerFeature['exportMemberData'] = async ({ firestore }, member) => {
  const jobs = await readAllPages(firestore, buildOwnJobsQuery(member.id));
  return { jobs: jobs.map(({ searchTokens, ...job }) => job) };
};

export const eraseMemberData: ServerFeature['eraseMemberData'] = async ({ firestore }, member) => {
  const spec = buildOwnJobsQuery(member.id);
  for (const { id } of await readAllPages(firestore, spec)) await redactAuditEntries(firestore, id);
  await deleteAllPages(firestore, spec);
};
