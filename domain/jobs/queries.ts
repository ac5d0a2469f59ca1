import { PAGE_SIZE, type QueryFilter, type QuerySpec } from '../collection';
import { jobCollection, type Job } from './job';

const BATCH_SIZE = 100;

/** Newest first, because every job has the same lifetime. */
export function buildOpenJobsQuery(isRemoteOnly: boolean, now: Date): QuerySpec<Job> {
  const filters: QueryFilter<Job>[] = [['status', '==', 'open']];
  if (isRemoteOnly) filters.push(['remote', '==', true]);
  return {
    collection: jobCollection,
    filters: [...filters, ['expiresAt', '>', now]],
    orderBy: [['expiresAt', 'desc']],
    limit: PAGE_SIZE,
  };
}

export function buildOwnJobsQuery(posterId: string): QuerySpec<Job> {
  return {
    collection: jobCollection,
    filters: [['posterId', '==', posterId]],
    orderBy: [['expiresAt', 'desc']],
    limit: PAGE_SIZE,
  };
}

export function buildPosterOpenJobsQuery(posterId: string): QuerySpec<Job> {
  return {
    collection: jobCollection,
    filters: [
      ['posterId', '==', posterId],
      ['status', '==', 'open'],
    ],
    limit: BATCH_SIZE,
  };
}

export function buildWithheldJobsQuery(posterId: string): QuerySpec<Job> {
  return {
    collection: jobCollection,
    filters: [
      ['posterId', '==', posterId],
      ['isWithheld', '==', true],
    ],
    limit: BATCH_SIZE,
  };
}

export function buildExpiredJobsQuery(now: Date): QuerySpec<Job> {
  return {
    collection: jobCollection,
    filters: [
      ['status', '==', 'open'],
      ['expiresAt', '<=', now],
    ],
    orderBy: [['expiresAt', 'desc']],
    limit: BATCH_SIZE,
  };
}
