import { removeJobContract, saveJobContract, setJobStatusContract } from '@domain/jobs/contracts';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { expireJobs } from './expireJobs';
import { eraseMemberData, exportMemberData } from './memberData';
import { removeJob } from './removeJob';
import { saveJob } from './saveJob';
import { setJobStatus } from './setJobStatus';

export { syncWithheldJobs } from './syncWithheldJobs';
export { removeJob };

export const jobsFeature: ServerFeature = {
  callables: [
    implementCallable(saveJobContract, saveJob),
    implementCallable(setJobStatusContract, setJobStatus),
    implementCallable(removeJobContract, removeJob),
  ],
  scheduledJobs: [{ name: 'expireJobs', intervalMinutes: 60, run: expireJobs }],
  exportMemberData,
  eraseMemberData,
};
