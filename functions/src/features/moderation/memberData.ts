import {
  buildBlocksAgainstMemberQuery,
  buildMemberReportsQuery,
  buildOwnBlocksQuery,
} from '@domain/moderation/queries';
import type { ServerFeature } from '@server/lib/feature';
import { deleteAllPages, readAllPages } from '@server/lib/firestore';
import { updateAllPages } from '@server/lib/updateAllPages';

import { anonymizeReportedMember } from './reportRetention';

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
  await anonymizeReportedMember(dependencies, member.id);
  await updateAllPages(firestore, buildMemberReportsQuery('reporterId', member.id), {
    reporterId: null,
    details: '',
  });
};
