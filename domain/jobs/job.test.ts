import { expect, it } from 'vitest';

import { buildJob } from '@dev/seed/listingFactories';

import { createSearchPredicate } from '../search';
import { jobFieldsSchema } from './contracts';
import { getJobState } from './job';

const postedAt = new Date('2027-01-01T12:00:00Z');

it.each([
  ['open', '2027-03-02T11:59:59Z', 'open'],
  ['open', '2027-03-02T12:00:00Z', 'expired'],
  ['closed', '2027-01-02T12:00:00Z', 'closed'],
  ['closed', '2027-03-02T12:00:00Z', 'expired'],
  ['removed', '2027-03-02T12:00:00Z', 'removed'],
] as const)('a job with status %s at %s is %s', (status, now, expectedState) => {
  expect(getJobState(buildJob({ posterId: 'defne', status, postedAt }), new Date(now))).toBe(expectedState);
});

it.each(['isik', 'ISTANBUL muh', 'remote', 'uzaktan'])('finds a job by %j', (searchText) => {
  const job = buildJob({ posterId: 'defne', title: 'Mühendis', company: 'IŞIK', remote: true });
  expect(createSearchPredicate(searchText)(job)).toBe(true);
});

it('requires a location unless the job is remote, and reports it with the other errors', () => {
  const fields = { ...buildJob({ posterId: 'defne' }), location: ' ' };
  expect(jobFieldsSchema.parse({ ...fields, remote: true }).location).toBe('');
  const { error } = jobFieldsSchema.safeParse({ ...fields, applyContact: 'call me' });
  expect(error?.issues.map(({ path }) => path)).toEqual([['applyContact'], ['location']]);
});
