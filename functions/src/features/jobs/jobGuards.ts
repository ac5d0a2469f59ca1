import type { Job } from '@domain/jobs/job';
import { DAY_MS, HOUR_MS } from '@domain/time/durations';
import type { RateLimit } from '@server/lib/rateLimiter';
import { createRefusal } from '@server/lib/refusal';

export const JOB_CREATION_LIMIT: RateLimit = { name: 'createJob', maxCount: 10, windowMs: DAY_MS };
export const JOB_UPDATE_LIMIT: RateLimit = { name: 'updateJob', maxCount: 60, windowMs: HOUR_MS };

export function assertJobExists(job: Job | undefined, jobId: string): asserts job is Job {
  if (job === undefined) throw createRefusal('job_not_found', `Job ${jobId} does not exist.`);
}

export function assertJobEditable(job: Job, callerId: string): void {
  if (job.posterId !== callerId) {
    throw createRefusal('owner_required', `Member ${callerId} did not post job ${job.id}.`);
  }
  if (job.status === 'removed') throw createRefusal('job_removed', `Job ${job.id} has status removed.`);
}
