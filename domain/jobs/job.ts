import { z } from 'zod';

import { defineCollection } from '../collection';
import { idSchema, instantSchema, makeNullable } from '../fields';
import { createSearchTokens, searchTokensSchema } from '../search';
import { addMilliseconds, DAY_MS } from '../time/durations';

export const JOB_LIFETIME_DAYS = 60;

/** Lets a search in either language find remote jobs. */
const REMOTE_KEYWORDS = 'remote uzaktan';

export const jobSchema = z.object({
  id: idSchema,
  posterId: idSchema,
  title: z.string(),
  company: z.string(),
  /** Empty only for a remote job. */
  location: z.string(),
  remote: z.boolean(),
  description: z.string(),
  /** An email address, or an `https:` or `http:` URL. */
  applyContact: z.string(),
  status: z.enum(['open', 'closed', 'removed']),
  statusReason: makeNullable(z.string()),
  /** Closed by its poster's suspension. It reopens at her reinstatement. */
  isWithheld: z.boolean().default(false),
  postedAt: instantSchema,
  /** Not a TTL field: the poster keeps an expired job and can reopen it. */
  expiresAt: instantSchema,
  searchTokens: searchTokensSchema,
});
export type Job = z.infer<typeof jobSchema>;
export const jobCollection = defineCollection('jobs', jobSchema);

export type JobState = Job['status'] | 'expired';

/** The expiry decides, because `status` is only rewritten at the next scheduled run. */
export function getJobState({ status, expiresAt }: Job, now: Date): JobState {
  return status !== 'removed' && expiresAt <= now ? 'expired' : status;
}

export function createPostingPeriod(postedAt: Date): Pick<Job, 'postedAt' | 'expiresAt'> {
  return { postedAt, expiresAt: addMilliseconds(postedAt, JOB_LIFETIME_DAYS * DAY_MS) };
}

export function createJobSearchTokens({
  title,
  company,
  location,
  remote,
}: Pick<Job, 'title' | 'company' | 'location' | 'remote'>): string[] {
  return createSearchTokens(title, company, location, remote ? REMOTE_KEYWORDS : '');
}
