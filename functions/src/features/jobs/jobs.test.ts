import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildJob, getPastDate } from '@dev/seed/listingFactories';
import { auditCollection } from '@domain/audit/auditEntry';
import { removeJobContract, saveJobContract, setJobStatusContract } from '@domain/jobs/contracts';
import { jobCollection } from '@domain/jobs/job';
import { buildOpenJobsQuery } from '@domain/jobs/queries';
import { notificationCollection } from '@domain/notifications/notification';
import { DAY_MS } from '@domain/time/durations';
import { readAllPages } from '@server/lib/firestore';
import { expectRefusal } from '@test/server/expectRefusal';
import { createTestServer } from '@test/server/testServer';

import { jobsFeature } from '.';
import { JOB_CREATION_LIMIT } from './jobGuards';

async function setUpBoard() {
  const server = createTestServer();
  const poster = await server.addMember({ locale: 'tr' });
  const job = buildJob({ posterId: poster.id, postedAt: getPastDate(10) });
  await server.addDocuments(jobCollection, [job]);
  return {
    server,
    poster,
    job,
    saveJob: (input = {}, caller = poster) =>
      server.callFunction(saveJobContract, caller, { ...job, requestId: randomUUID(), ...input }),
    setStatus: (status, caller = poster) =>
      server.callFunction(setJobStatusContract, caller, { jobId: job.id, status }),
    readJob: (jobId = job.id) => server.readDocument(jobCollection, jobId),
    readOpenJobs: () =>
      readAllPages(server.firestore, buildOpenJobsQuery(false, server.dependencies.getCurrentTime())),
  };
}

describe('saveJob', () => {
  it('posts a normalised job for 60 days, and ignores server-owned fields', async () => {
    const { poster, saveJob, readJob } = await setUpBoard();
    const { jobId } = await saveJob({
      title: ' Pastry\n Chef ',
      applyContact: 'example.com/jobs',
      posterId: 'other',
      status: 'closed',
      expiresAt: new Date('2099-01-01'),
    });

    const job = await readJob(jobId);
    expect(job).toMatchObject({
      title: 'Pastry Chef',
      applyContact: 'https://example.com/jobs',
      posterId: poster.id,
      status: 'open',
    });
    expect(Number(job?.expiresAt) - Number(job?.postedAt)).toBe(60 * DAY_MS);
  });

  it('creates one job per member and requestId', async () => {
    const { server, saveJob } = await setUpBoard();
    const input = { requestId: randomUUID() };
    expect(await saveJob(input)).toEqual(await saveJob(input));
    await saveJob(input, await server.addMember());
    expect(await server.readCollection(jobCollection)).toHaveLength(3);
  });

  it('keeps the status and expiry through an edit', async () => {
    const { job, saveJob, setStatus, readJob } = await setUpBoard();
    await setStatus('closed');
    await saveJob({ jobId: job.id, title: 'Florist' });
    expect(await readJob()).toMatchObject({
      status: 'closed',
      expiresAt: job.expiresAt,
      searchTokens: expect.arrayContaining(['florist']),
    });
  });

  it.each([
    [{ applyContact: 'javascript:alert(1)' }, 'invalid_apply_contact'],
    [{ location: '' }, 'job_location_required'],
    [{ description: 'x'.repeat(5001) }, 'invalid_input'],
    [{ jobId: 'missing' }, 'job_not_found'],
  ] as const)('refuses invalid input %#', async (input, reason) => {
    const { server, job, saveJob } = await setUpBoard();
    await expectRefusal(saveJob(input), reason);
    expect(await server.readCollection(jobCollection)).toEqual([job]);
  });

  it('limits new posts per day, but still allows edits', async () => {
    const { server, job, saveJob } = await setUpBoard();
    for (let index = 0; index < JOB_CREATION_LIMIT.maxCount; index += 1) await saveJob();
    await expectRefusal(saveJob(), 'rate_limited');
    await expect(saveJob({ jobId: job.id })).resolves.toEqual({ jobId: job.id });
    server.advanceClock(DAY_MS);
    await expect(saveJob()).resolves.toHaveProperty('jobId');
  });
});

it.each(['member', 'admin'] as const)('refuses an edit or status change by another %s', async (role) => {
  const { server, job, saveJob, setStatus, readJob } = await setUpBoard();
  const otherMember = await server.addMember({ role });
  await expectRefusal(saveJob({ jobId: job.id, title: 'Changed' }, otherMember), 'owner_required');
  await expectRefusal(setStatus('closed', otherMember), 'owner_required');
  expect(await readJob()).toEqual(job);
});

describe('closing and expiry', () => {
  it('closes a job and reopens it with the same expiry', async () => {
    const { job, setStatus, readOpenJobs } = await setUpBoard();
    await setStatus('closed');
    expect(await readOpenJobs()).toEqual([]);
    await setStatus('open');
    expect(await readOpenJobs()).toEqual([job]);
  });

  it('hides an expired job before the scheduled run, and lets its poster renew it', async () => {
    const { server, job, setStatus, readJob, readOpenJobs } = await setUpBoard();
    server.advanceClock(50 * DAY_MS);
    expect(await readJob()).toMatchObject({ status: 'open' });
    expect(await readOpenJobs()).toEqual([]);

    await setStatus('open');
    server.advanceClock(59 * DAY_MS);
    await server.runJob('expireJobs');
    expect(await readOpenJobs()).toMatchObject([{ id: job.id }]);
  });

  it('closes more than one page of expired jobs', async () => {
    const { server, poster, job } = await setUpBoard();
    const expiredJobs = Array.from({ length: 101 }, () =>
      buildJob({ posterId: poster.id, postedAt: getPastDate(61) }),
    );
    await server.addDocuments(jobCollection, expiredJobs);
    await server.runJob('expireJobs');
    const jobs = await server.readCollection(jobCollection);
    expect(jobs.filter(({ status }) => status !== 'closed')).toEqual([job]);
  });
});

it('removes a job once, tells its poster in her language, and keeps her from restoring it', async () => {
  const { server, poster, job, saveJob, setStatus, readJob } = await setUpBoard();
  const admin = await server.addMember({ role: 'admin' });
  const removeJob = () =>
    server.callFunction(removeJobContract, admin, { jobId: job.id, reason: ' Ücretsiz iş ' });
  await removeJob();
  await removeJob();

  await expectRefusal(setStatus('open'), 'job_removed');
  await expectRefusal(setStatus('closed'), 'job_removed');
  await expectRefusal(saveJob({ jobId: job.id }), 'job_removed');
  expect(await readJob()).toMatchObject({ status: 'removed', statusReason: 'Ücretsiz iş' });
  expect(await server.readCollection(auditCollection)).toMatchObject([
    { action: 'job_removed', actorId: admin.id },
  ]);
  expect(await server.readCollection(notificationCollection)).toMatchObject([{ memberId: poster.id }]);
  expect(server.sentMail).toMatchObject([{ text: expect.stringContaining('Gerekçe: Ücretsiz iş') }]);
});

it('exports and erases only her own jobs', async () => {
  const { server, poster, job } = await setUpBoard();
  const otherJob = buildJob({ posterId: 'other' });
  await server.addDocuments(jobCollection, [otherJob]);
  const admin = await server.addMember({ role: 'admin' });
  await server.callFunction(removeJobContract, admin, { jobId: job.id, reason: 'Selin asked us to.' });

  expect(await jobsFeature.exportMemberData?.(server.dependencies, poster)).toMatchObject({
    jobs: [{ id: job.id, description: job.description }],
  });
  await jobsFeature.eraseMemberData?.(server.dependencies, poster);
  expect(await server.readCollection(jobCollection)).toEqual([otherJob]);
  expect(await server.readCollection(auditCollection)).toMatchObject([{ targetLabel: null, reason: null }]);
});
