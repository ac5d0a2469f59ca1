import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildConversation, buildMessage } from '@dev/seed/chatFactories';
import { buildBlock, buildBusiness, buildJob } from '@dev/seed/listingFactories';
import { auditCollection } from '@domain/audit/auditEntry';
import { conversationCollection } from '@domain/chat/conversation';
import { getMessageCollection } from '@domain/chat/message';
import { businessCollection } from '@domain/directory/business';
import { deleteBusinessContract } from '@domain/directory/contracts';
import { jobCollection } from '@domain/jobs/job';
import { buildMediaUrl, mediaCollection } from '@domain/media/media';
import { memberCollection } from '@domain/members/member';
import { blockCollection, MAX_BLOCK_COUNT } from '@domain/moderation/block';
import { createReportContract, resolveReportContract } from '@domain/moderation/contracts';
import { reportCollection, resolutionSchema } from '@domain/moderation/report';
import { DAY_MS } from '@domain/time/durations';
import { removeMessage } from '@server/features/chat';
import { expectRefusal } from '@test/server/expectRefusal';
import { createTestServer } from '@test/server/testServer';
import { uploadImage } from '@test/server/uploadImage';

import { moderationFeature } from '.';
import { REPORT_LIMIT } from './createReport';

const conversationId = 'group';
const messageCollection = getMessageCollection(conversationId);
const TARGETS = {
  message: { targetType: 'message', targetId: 'message', conversationId },
  member: { targetType: 'member', targetId: 'author' },
  job: { targetType: 'job', targetId: 'job' },
  business: { targetType: 'business', targetId: 'business' },
};

async function setUpContent() {
  const server = createTestServer();
  const [author, reporter, admin] = await Promise.all([
    server.addMember({ id: 'author', firstName: 'Olivia' }),
    server.addMember(),
    server.addMember({ role: 'admin' }),
  ]);
  await server.addDocuments(conversationCollection, [
    buildConversation({ id: conversationId, participantIds: [author.id, reporter.id] }),
  ]);
  const imageUrl = await uploadImage(server, author, `conversations/${conversationId}`);
  await server.addDocuments(messageCollection, [
    buildMessage({ id: 'message', conversationId, senderId: author.id, body: 'Buy my tea.', imageUrl }),
  ]);
  await server.addDocuments(jobCollection, [
    buildJob({ id: 'job', posterId: author.id }),
    buildJob({ id: 'closed', posterId: author.id, status: 'closed' }),
  ]);
  await server.addDocuments(businessCollection, [
    buildBusiness({ id: 'business', ownerId: author.id, website: 'https://example.com/' }),
    buildBusiness({ id: 'pending', ownerId: admin.id, status: 'pending' }),
  ]);
  const createReport = (input, caller = reporter) =>
    server.callFunction(createReportContract, caller, {
      reason: 'spam',
      details: '',
      requestId: randomUUID(),
      ...input,
    });
  return {
    server,
    author,
    reporter,
    admin,
    createReport,
    resolveReport: ({ reportId }, resolution, reason?) =>
      server.callFunction(resolveReportContract, admin, { reportId, resolution, reason }),
    readReport: ({ reportId }) => server.readDocument(reportCollection, reportId),
    listEvidenceUrls: async () =>
      (await server.readCollection(mediaCollection))
        .filter(({ purpose }) => purpose === 'evidence')
        .map(({ id }) => buildMediaUrl(id)),
  };
}

describe('createReport', () => {
  it.each([
    ['message', { body: 'Buy my tea.' }, true],
    ['member', { title: 'Olivia' }, true],
    ['job', { title: 'Studio Manager', body: expect.stringContaining('jobs@example.com') }, false],
    ['business', { title: 'Lodos Studio', body: expect.stringContaining('https://example.com/') }, false],
  ])('stores its own copy of a %s', async (targetType, evidence, expectsBlock) => {
    const { server, createReport, readReport } = await setUpContent();
    const response = await createReport({
      ...TARGETS[targetType],
      evidence: { title: 'Forged', body: 'Forged' },
    });

    expect(await readReport(response)).toMatchObject({
      status: 'open',
      reportedMemberId: 'author',
      evidence,
    });
    expect(response.hasBlocked).toBe(expectsBlock);
    expect(await server.readCollection(blockCollection)).toMatchObject(
      expectsBlock ? [{ blockedMemberId: 'author' }] : [],
    );
  });

  it('stores one report and one image when a request repeats, also after the message is deleted', async () => {
    const { server, createReport, listEvidenceUrls } = await setUpContent();
    const input = { ...TARGETS.message, requestId: randomUUID() };
    const response = await createReport(input);
    expect(await createReport(input)).toEqual(response);
    await removeMessage(server.dependencies, conversationId, 'message');
    expect(await createReport(input)).toEqual(response);

    const reports = await server.readCollection(reportCollection);
    expect(reports).toHaveLength(1);
    expect(await listEvidenceUrls()).toEqual([reports[0]?.evidence.imageUrl]);
  });

  it('refuses content that the reporter cannot read, and her own', async () => {
    const { server, author, admin, createReport } = await setUpContent();
    const applicant = await server.addMember({ status: 'pending' });
    await expectRefusal(createReport(TARGETS.message, admin), 'report_target_not_found');
    for (const target of [
      { ...TARGETS.message, conversationId: undefined },
      { ...TARGETS.message, targetId: 'missing' },
      { ...TARGETS.member, targetId: applicant.id },
      { ...TARGETS.job, targetId: 'closed' },
      { ...TARGETS.business, targetId: 'pending' },
    ]) {
      await expectRefusal(createReport(target), 'report_target_not_found');
    }
    for (const target of Object.values(TARGETS))
      await expectRefusal(createReport(target, author), 'self_report');
    expect(await server.readCollection(reportCollection)).toEqual([]);
  });

  it('files the report even when her block list is full', async () => {
    const { server, reporter, createReport, readReport } = await setUpContent();
    const blocks = Array.from({ length: MAX_BLOCK_COUNT }, (_, index) =>
      buildBlock(reporter.id, `member-${index}`),
    );
    await server.addDocuments(blockCollection, blocks);
    const response = await createReport(TARGETS.member);
    expect(response.hasBlocked).toBe(false);
    expect(await readReport(response)).toMatchObject({ status: 'open' });
  });

  it('is rate limited', async () => {
    const { createReport } = await setUpContent();
    for (let index = 0; index < REPORT_LIMIT.maxCount; index += 1) await createReport(TARGETS.job);
    await expectRefusal(createReport(TARGETS.job), 'rate_limited');
  });
});

describe('resolveReport', () => {
  it.each([
    ['message', messageCollection, { body: '', imageUrl: null, deletedAt: expect.any(Date) }],
    ['job', jobCollection, { status: 'removed', statusReason: 'Advertising' }],
    ['business', businessCollection, { status: 'hidden', statusReason: 'Advertising' }],
  ])('removes a %s and closes every report of it', async (targetType, collection, expectedFields) => {
    const { server, admin, createReport, resolveReport, readReport } = await setUpContent();
    const report = await createReport(TARGETS[targetType]);
    const duplicateReport = await createReport(TARGETS[targetType]);
    const unrelatedReport = await createReport(TARGETS.member);
    await resolveReport(report, 'remove', 'Advertising');
    await resolveReport(report, 'remove', 'Advertising');

    expect(await server.readDocument(collection, targetType)).toMatchObject(expectedFields);
    expect(await readReport(duplicateReport)).toMatchObject({ resolution: 'remove', resolvedBy: admin.id });
    expect(await readReport(unrelatedReport)).toMatchObject({ status: 'open' });
    const auditEntries = await server.readCollection(auditCollection);
    expect(auditEntries.filter(({ action }) => action === 'report_resolved')).toHaveLength(1);
  });

  it('suspends the author and removes the content', async () => {
    const { server, createReport, resolveReport } = await setUpContent();
    await resolveReport(await createReport(TARGETS.job), 'suspend', 'Fraud');
    expect(await server.readDocument(memberCollection, 'author')).toMatchObject({
      status: 'suspended',
      statusReason: 'Fraud',
    });
    expect(await server.readDocument(jobCollection, 'job')).toMatchObject({ status: 'removed' });
  });

  it('dismisses one report, changes nothing else, and refuses a second decision', async () => {
    const { server, createReport, resolveReport, readReport } = await setUpContent();
    const report = await createReport(TARGETS.job);
    const duplicateReport = await createReport(TARGETS.job);
    await resolveReport(report, 'dismiss');

    await expectRefusal(resolveReport(report, 'remove'), 'report_already_resolved');
    expect(await readReport(duplicateReport)).toMatchObject({ status: 'open' });
    expect(await server.readDocument(jobCollection, 'job')).toMatchObject({ status: 'open' });
  });

  it('records the decision that took effect when two admins decide at once', async () => {
    const { server, createReport, resolveReport, readReport } = await setUpContent();
    const report = await createReport(TARGETS.job);
    await Promise.allSettled([resolveReport(report, 'remove'), resolveReport(report, 'dismiss')]);
    const isRemoved = (await server.readDocument(jobCollection, 'job'))?.status === 'removed';
    expect(await readReport(report)).toMatchObject({ resolution: isRemoved ? 'remove' : 'dismiss' });
  });

  it('refuses to remove the content of a member report', async () => {
    const { createReport, resolveReport, readReport } = await setUpContent();
    const report = await createReport(TARGETS.member);
    await expectRefusal(resolveReport(report, 'remove'), 'invalid_input');
    expect(await readReport(report)).toMatchObject({ status: 'open' });
  });

  it('lets no admin resolve a report about herself', async () => {
    const { admin, createReport, resolveReport, readReport } = await setUpContent();
    const report = await createReport({ ...TARGETS.member, targetId: admin.id });
    for (const resolution of resolutionSchema.options)
      await expectRefusal(resolveReport(report, resolution), 'self_resolution');
    expect(await readReport(report)).toMatchObject({ status: 'open' });
  });

  it('closes a report whose listing has been deleted', async () => {
    const { server, author, createReport, resolveReport, readReport } = await setUpContent();
    const report = await createReport(TARGETS.business);
    await server.callFunction(deleteBusinessContract, author, { businessId: 'business' });
    await resolveReport(report, 'remove');
    expect(await readReport(report)).toMatchObject({
      status: 'resolved',
      evidence: { title: 'Lodos Studio' },
    });
  });
});

it('keeps the evidence of a removed message for 90 days, and an open report indefinitely', async () => {
  const { server, createReport, resolveReport, listEvidenceUrls } = await setUpContent();
  await resolveReport(await createReport(TARGETS.message), 'remove', 'Olivia’s advert');
  const { reportId: openReportId } = await createReport(TARGETS.job);
  server.advanceClock(89 * DAY_MS);
  await server.runJob('deleteExpiredReports');
  expect(await listEvidenceUrls()).toHaveLength(1);

  server.advanceClock(2 * DAY_MS);
  await server.runJob('deleteExpiredReports');
  expect(await listEvidenceUrls()).toEqual([]);
  expect(await server.readCollection(reportCollection)).toMatchObject([{ id: openReportId }]);
  expect(await server.readCollection(auditCollection)).toMatchObject([{ reason: null }]);
});

describe('member data', () => {
  it('exports her blocks and reports, but not those against her', async () => {
    const { server, author, reporter, createReport } = await setUpContent();
    await createReport({ ...TARGETS.message, details: 'Third time.' });
    const reporterData = await moderationFeature.exportMemberData?.(server.dependencies, reporter);

    expect(reporterData).toMatchObject({
      blocks: [{ blockedMemberId: 'author' }],
      reports: [{ details: 'Third time.' }],
    });
    expect(JSON.stringify(reporterData)).not.toContain('Buy my tea.');
    expect(await moderationFeature.exportMemberData?.(server.dependencies, author)).toEqual({
      blocks: [],
      reports: [],
    });
  });

  it('keeps the report of a deleted reporter open, without her id and note', async () => {
    const { server, reporter, createReport, readReport, listEvidenceUrls } = await setUpContent();
    const report = await createReport({ ...TARGETS.message, details: 'Third time.' });
    await moderationFeature.eraseMemberData?.(server.dependencies, reporter);

    expect(await server.readCollection(blockCollection)).toEqual([]);
    expect(await readReport(report)).toMatchObject({ reporterId: null, details: '', status: 'open' });
    expect(await listEvidenceUrls()).toHaveLength(1);
  });

  it('closes the reports about a deleted member, and keeps them without her data for 90 days', async () => {
    const { server, author, reporter, createReport, resolveReport, readReport, listEvidenceUrls } =
      await setUpContent();
    const openReport = await createReport({ ...TARGETS.message, details: 'Olivia again.' });
    const dismissedReport = await createReport(TARGETS.member);
    await resolveReport(dismissedReport, 'dismiss');
    await moderationFeature.eraseMemberData?.(server.dependencies, author);

    expect(await readReport(openReport)).toMatchObject({
      status: 'resolved',
      resolution: 'account_deleted',
      reason: 'spam',
      reporterId: reporter.id,
      evidence: null,
    });
    expect(await readReport(dismissedReport)).toMatchObject({ resolution: 'dismiss', evidence: null });
    expect(JSON.stringify(await server.readCollection(reportCollection))).not.toMatch(/Olivia|author/);
    expect(await server.readCollection(blockCollection)).toEqual([]);
    expect(await listEvidenceUrls()).toEqual([]);
    await expectRefusal(resolveReport(openReport, 'remove'), 'report_already_resolved');

    server.advanceClock(91 * DAY_MS);
    await server.runJob('deleteExpiredReports');
    expect(await server.readCollection(reportCollection)).toEqual([]);
  });
});
