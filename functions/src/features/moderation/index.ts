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
import { deleteExpiredReports } from './deleteReports';
import { eraseMemberData, exportMemberData } from './memberData';
import { resolveReport } from './resolveReport';
import { unblockMember } from './unblockMember';

export const moderationFeature: ServerFeature = {
  callables: [
    implementCallable(blockMemberContract, blockMember),
    implementCallable(unblockMemberContract, unblockMember),
    implementCallable(createReportContract, createReport),
    implementCallable(resolveReportContract, resolveReport),
  ],
  scheduledJobs: [{ name: 'deleteExpiredReports', intervalMinutes: 60, run: deleteExpiredReports }],
  exportMemberData,
  eraseMemberData,
};
