import { TEST_LOGINS } from '@dev/testLogins';

import { getButton, getText } from '../support/locators';
import { defineTour } from '../support/screenshots';

defineTour('inactive members', async ({ openApp, captureScreen, text, server }) => {
  const page = await openApp('pending');
  await getText(page, text.membership.waiting.title).waitFor();
  await captureScreen(page, 'waiting');
  await server.firestore.doc(`members/${TEST_LOGINS.pending.id}`).update({ status: 'suspended' });
  await getText(page, text.membership.declined.title).waitFor();
  await captureScreen(page, 'declined');
  await captureScreen(await openApp('suspended'), 'suspended');
});

defineTour('applications', async ({ openApp, captureScreen, text: { admin, common } }) => {
  const page = await openApp('admin', { path: '/admin' });
  const applicantsRow = getButton(page, new RegExp(`^${admin.applicants.title}.*\\d$`));
  await applicantsRow.waitFor();
  await captureScreen(page, 'admin-home');
  await applicantsRow.click();
  await page.getByRole('checkbox', { name: 'Bahar' }).click();
  await page.getByRole('checkbox', { name: 'Nadia' }).click();
  await captureScreen(page, 'applicants');
  await getButton(page, admin.actions.member_declined).click();
  await captureScreen(page, 'applicants-decline');
  await getButton(page, common.close).click();
  await getButton(page, admin.applicants.selectAll).click();
  await getButton(page, admin.actions.member_approved).click();
  await getText(page, admin.decisions.member_approved_other.replace(/{{.*}}/, '4')).waitFor();
  await captureScreen(page, 'applicants-empty');
  await page.goto('/admin/audit-log');
  await getText(page, 'Bahar').waitFor();
  await captureScreen(page, 'audit-log');
});

defineTour('member administration', async ({ openApp, captureScreen, text: { admin } }) => {
  const page = await openApp('admin', { path: '/admin/members' });
  await getText(page, TEST_LOGINS.newcomer.email).waitFor();
  await captureScreen(page, 'members');
  await getText(page, TEST_LOGINS.newcomer.email).click();
  await captureScreen(page, 'member-detail');
  await getButton(page, admin.actions.member_suspended).click();
  await captureScreen(page, 'member-suspend');
  await page.goto(`/admin/members/${TEST_LOGINS.suspended.id}`);
  await getButton(page, admin.actions.member_reinstated).waitFor();
  await captureScreen(page, 'member-detail-suspended');
});
