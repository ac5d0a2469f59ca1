import { randomUUID } from 'node:crypto';

import { businessSchema, createIndexFields, type Business } from '@domain/directory/business';
import { createJobSearchTokens, createPostingPeriod, jobSchema, type Job } from '@domain/jobs/job';
import { getBlockId, type Block } from '@domain/moderation/block';
import { reportSchema, type ContentReport } from '@domain/moderation/report';
import { addMilliseconds, DAY_MS } from '@domain/time/durations';

export function getPastDate(dayCount: number): Date {
  return addMilliseconds(new Date(), -dayCount * DAY_MS);
}

/** An open job posted now unless `overrides` say otherwise. `postedAt` also sets the expiry. */
export function buildJob(overrides: Pick<Job, 'posterId'> & Partial<Job>): Job {
  const job = jobSchema.parse({
    id: randomUUID(),
    title: 'Studio Manager',
    company: 'Lodos Studio',
    location: 'İstanbul',
    remote: false,
    description: 'Keep a small team running.',
    applyContact: 'jobs@example.com',
    status: 'open',
    ...createPostingPeriod(overrides.postedAt ?? new Date()),
    ...overrides,
  });
  return { ...job, searchTokens: createJobSearchTokens(job) };
}

/** A listed business unless `overrides` say otherwise. */
export function buildBusiness(overrides: Pick<Business, 'ownerId'> & Partial<Business>): Business {
  const fields = {
    id: randomUUID(),
    name: 'Lodos Studio',
    category: 'design',
    description: 'Prints and stationery.',
    status: 'listed',
    revision: 1,
    updatedAt: new Date(),
    offer: null,
    ...overrides,
  } satisfies Partial<Business>;
  return businessSchema.parse({ ...fields, ...createIndexFields(fields) });
}

/** An open spam report unless `overrides` say otherwise. */
export function buildReport(
  overrides: Pick<ContentReport, 'targetType' | 'targetId' | 'evidence'> & Partial<ContentReport>,
): ContentReport {
  return reportSchema.parse({
    id: randomUUID(),
    reason: 'spam',
    details: '',
    status: 'open',
    createdAt: new Date(),
    ...overrides,
  });
}

export function buildBlock(memberId: string, blockedMemberId: string, createdAt = new Date()): Block {
  return { id: getBlockId(memberId, blockedMemberId), memberId, blockedMemberId, createdAt };
}
