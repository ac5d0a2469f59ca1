import { auditCollection } from '@domain/audit/auditEntry';
import {
  blockMemberContract,
  createReportContract,
  resolveReportContract,
  unblockMemberContract,
} from '@domain/moderation/contracts';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { blockMember } from './blockMember';
import { createReport } from './createReport';
import { eraseMemberData, exportMemberData } from './memberData';
import { deleteExpiredReports } from './reportRetention';
import { resolveReport } from './resolveReport';
import { syncMemberListings } from './syncMemberListings';
import { unblockMember } from './unblockMember';

export const moderationFeature: ServerFeature = {
  callables: [
    implementCallable(blockMemberContract, blockMember),
    implementCallable(unblockMemberContract, unblockMember),
    implementCallable(createReportContract, createReport),
    implementCallable(resolveReportContract, resolveReport),
  ],
  triggers: [
    {
      name: 'syncMemberListings',
      document: `${auditCollection.path}/{entryId}`,
      handleCreation: syncMemberListings,
    },
  ],
  scheduledJobs: [{ name: 'deleteExpiredReports', intervalMinutes: 60, run: deleteExpiredReports }],
  exportMemberData,
  eraseMemberData,
};
