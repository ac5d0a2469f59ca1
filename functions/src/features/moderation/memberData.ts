import {
  buildBlocksAgainstMemberQuery,
  buildMemberReportsQuery,
  buildOwnBlocksQuery,
} from '@domain/moderation/queries';
import { reportCollection } from '@domain/moderation/report';
import type { ServerFeature } from '@server/lib/feature';
import { deleteAllPages, getReference, iteratePages, readAllPages } from '@server/lib/firestore';

import { deleteReports } from './deleteReports';

/** Omits evidence, and blocks and reports against her: they would expose other members. */
export const exportMemberData: ServerFeature['exportMemberData'] = async ({ firestore }, member) => {
  const blocks = await readAllPages(firestore, buildOwnBlocksQuery(member.id));
  const reports = await readAllPages(firestore, buildMemberReportsQuery('reporterId', member.id));
  return {
    blocks: blocks.map(({ blockedMemberId, createdAt }) => ({ blockedMemberId, createdAt })),
    reports: reports.map(({ targetType, targetId, reason, details, status, createdAt }) => ({
      targetType,
      targetId,
      reason,
      details,
      status,
      createdAt,
    })),
  };
};

/** The reports that she filed stay in the queue, without her id and note. */
export const eraseMemberData: ServerFeature['eraseMemberData'] = async (dependencies, member) => {
  const { firestore } = dependencies;
  await deleteAllPages(firestore, buildOwnBlocksQuery(member.id));
  await deleteAllPages(firestore, buildBlocksAgainstMemberQuery(member.id));
  await deleteReports(dependencies, buildMemberReportsQuery('reportedMemberId', member.id));
  for await (const page of iteratePages(firestore, buildMemberReportsQuery('reporterId', member.id))) {
    const batch = firestore.batch();
    for (const { id } of page) {
      batch.update(getReference(firestore, reportCollection, id), { reporterId: null, details: '' });
    }
    await batch.commit();
  }
};
