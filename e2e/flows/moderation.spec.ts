import { SAMPLE_JOBS } from '@dev/seed/jobs';
import { setMemberStatusContract } from '@domain/membership/contracts';

import { callAs } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getText, selectTab } from '../support/locators';

test('a reported message goes from filing to removal, and blocks its sender until she is unblocked', async ({
  openApp,
}) => {
  const messageText = 'The room is ready';
  const participantPage = await openApp('vip', { path: '/chat/gala-table' });
  const reporterPage = await openApp('standard', { path: '/chat/gala-table' });
  await getText(reporterPage, messageText).click({ delay: 800 });
  await getButton(reporterPage, /^Report/).click();
  await getButton(reporterPage, 'Inappropriate content').click();
  await getField(reporterPage, 'Details (optional)').fill('The venue was a secret.');
  await getButton(reporterPage, 'Send report').click();
  await expect(reporterPage.getByRole('dialog')).toBeHidden();
  await expect(getText(reporterPage, messageText)).toBeHidden();
  await expect(getText(participantPage, messageText)).toBeVisible();

  const adminPage = await openApp('admin');
  await selectTab(adminPage, 'Profile');
  await getButton(adminPage, /^Admin/).click();
  await getButton(adminPage, /^Reports.* 3$/).click();
  await getText(adminPage, messageText).click();
  await expect(getText(adminPage, 'The venue was a secret.')).toBeVisible();
  await expect(getButton(adminPage, 'Open the reported photo').locator('img')).toBeVisible();
  await getButton(adminPage, 'Remove message').click();
  await getButton(adminPage.getByRole('dialog'), 'Remove message').click();

  await expect(getText(participantPage, messageText)).toBeHidden();
  await adminPage.getByRole('radio', { name: 'Resolved' }).click();
  await expect(getButton(adminPage, new RegExp(`Removed ${messageText}$`))).toBeVisible();

  await reporterPage.goto('/profile');
  await getButton(reporterPage, 'Blocked members 1 member').click();
  await getButton(reporterPage, 'Unblock Melis').click();
  await getButton(reporterPage.getByRole('dialog'), 'Unblock').click();
  await expect(getText(reporterPage, 'You haven’t blocked anyone')).toBeVisible();
});

test('a suspension from a job report ends the poster’s access and removes the job', async ({ openApp }) => {
  const job = SAMPLE_JOBS.assistant;
  const posterPage = await openApp('standard');
  const reporterPage = await openApp('newcomer', { path: `/jobs/${job.id}` });
  await getButton(reporterPage, 'Report this job').click();
  await getButton(reporterPage, 'Scam or impersonation').click();
  await getButton(reporterPage, 'Send report').click();

  const adminPage = await openApp('admin', { path: '/admin/reports' });
  await getText(adminPage, job.title).click();
  await getButton(adminPage, 'Suspend').click();
  await getField(adminPage, 'Reason (optional)').fill('Asked applicants for money.');
  await getButton(adminPage, 'Suspend member').click();

  await expect(adminPage.getByRole('radio', { name: 'Open' })).toBeChecked();
  await expect(getText(adminPage, job.title)).toBeHidden();
  await expect(getText(posterPage, 'Asked applicants for money.')).toBeVisible();
  await expect(getText(reporterPage, 'This job is no longer open')).toBeVisible();
});

test('a suspended member’s job leaves the board, and returns at her reinstatement', async ({ openApp }) => {
  const { title, posterId } = SAMPLE_JOBS.designer;
  const page = await openApp('newcomer');
  await selectTab(page, 'Community');
  await selectTab(page, 'Jobs');
  await expect(getText(page, title)).toBeVisible();
  await callAs('admin', setMemberStatusContract, { memberIds: [posterId], status: 'suspended' });
  await expect(getText(page, title)).toBeHidden();
  await callAs('admin', setMemberStatusContract, { memberIds: [posterId], status: 'active' });
  await expect(getText(page, title)).toBeVisible();
});
