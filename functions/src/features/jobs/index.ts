import { removeJobContract, saveJobContract, setJobStatusContract } from '@domain/jobs/contracts';
import { buildOwnJobsQuery } from '@domain/jobs/queries';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';
import { deleteAllPages, readAllPages } from '@server/lib/firestore';

import { expireJobs } from './expireJobs';
import { removeJob } from './removeJob';
import { saveJob } from './saveJob';
import { setJobStatus } from './setJobStatus';

export { removeJob };

export const jobsFeature: ServerFeature = {
  callables: [
    implementCallable(saveJobContract, saveJob),
    implementCallable(setJobStatusContract, setJobStatus),
    implementCallable(removeJobContract, removeJob),
  ],
  scheduledJobs: [{ name: 'expireJobs', intervalMinutes: 60, run: expireJobs }],
  async exportMemberData({ firestore }, member) {
    const jobs = await readAllPages(firestore, buildOwnJobsQuery(member.id));
    return { jobs: jobs.map(({ searchTokens, ...job }) => job) };
  },
  eraseMemberData: ({ firestore }, member) => deleteAllPages(firestore, buildOwnJobsQuery(member.id)),
};
