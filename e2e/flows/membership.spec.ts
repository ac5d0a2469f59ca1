import { SAMPLE_EVENTS } from '@dev/seed/events';
import { TEST_LOGINS } from '@dev/testLogins';

import { expect, test } from '../support/fixtures';
import { getButton, getField, getText, selectTab } from '../support/locators';
import { waitForMail } from '../support/mail';

const { gala } = SAMPLE_EVENTS;

test('a pending member sees no content until a bulk approval, which opens the club by itself', async ({
  openApp,
}) => {
  const page = await openApp('pending', { path: `/events/${gala.id}` });
  await expect(getText(page, 'Waiting for approval')).toBeVisible();
  await expect(page.getByText(gala.title)).toHaveCount(0);

  const adminPage = await openApp('admin', { path: '/admin' });
  await getButton(adminPage, /^Applications.*4$/).click();
  await adminPage.getByRole('checkbox', { name: /Nadia.*Invited by Priya/ }).click();
  await getButton(adminPage, 'Decline').click();
  await getField(adminPage, 'Reason (optional)').fill('You already have an account.');
  await getButton(adminPage.getByRole('dialog'), 'Decline').click();
  await expect(adminPage.getByRole('checkbox')).toHaveCount(3);
  await getButton(adminPage, 'Select all').click();
  await getButton(adminPage, 'Approve').click();
  await expect(getText(adminPage, 'No one is waiting')).toBeVisible();

  await expect(getText(page, gala.title)).toBeVisible();
  await waitForMail(TEST_LOGINS.pending.email, /Welcome to Mimoza/);
  await waitForMail('bahar.sezer@example.com', /hoş geldin/);
  expect((await waitForMail('nadia.rahman@example.com')).text).toContain('You already have an account.');
  await adminPage.goto('/admin/audit-log');
  await expect(getButton(adminPage, /^Declined: Nadia/)).toBeVisible();
});

test('a suspension closes the club at once, a reinstatement reopens it, and both are logged', async ({
  openApp,
}) => {
  const page = await openApp('standard', { path: `/events/${gala.id}` });
  await expect(getButton(page, 'Share')).toBeVisible();

  const adminPage = await openApp('admin', { path: '/admin/members' });
  await adminPage.getByRole('searchbox').fill(' DEFNE@example.com ');
  await getButton(adminPage, /^Defne/).click();
  await getButton(adminPage, 'Suspend').click();
  await getField(adminPage, 'Reason').fill('Reselling tickets.');
  await getButton(adminPage.getByRole('dialog'), 'Suspend').click();

  await expect(getText(page, 'Reason: Reselling tickets.')).toBeVisible();
  await expect(getText(page, 'hello@mimoza.example')).toBeVisible();
  await expect(page.getByText(gala.title)).toHaveCount(0);

  await getButton(adminPage, 'Reinstate').click();
  await expect(page.getByRole('tab', { name: 'Wallet' })).toBeVisible();
  await adminPage.goto('/admin/audit-log');
  await expect(getButton(adminPage, /^Reinstated: Defne Leyla/)).toBeVisible();
  await expect(getButton(adminPage, /^Suspended: Defne Reselling tickets\. Leyla/)).toBeVisible();
});

test('the last admin can step down only after she has named another', async ({ openApp }) => {
  const adminPage = await openApp('admin');
  async function changeRole(memberId: string, actionLabel: string) {
    await adminPage.goto(`/admin/members/${memberId}`);
    await getButton(adminPage, actionLabel).click();
    await getButton(adminPage.getByRole('dialog'), actionLabel).click();
  }
  await changeRole(TEST_LOGINS.admin.id, 'Remove admin role');
  await expect(getText(adminPage, /needs at least one admin/)).toBeVisible();

  const page = await openApp('standard', { path: '/admin/members' });
  await selectTab(page, 'Profile');
  await expect(getButton(page, /^Admin/)).toBeHidden();
  await changeRole(TEST_LOGINS.standard.id, 'Make admin');
  await getButton(page, /^Admin/).click();
  await expect(getButton(page, /^Applications/)).toBeVisible();

  await changeRole(TEST_LOGINS.admin.id, 'Remove admin role');
  await selectTab(adminPage, 'Profile');
  await expect(getButton(adminPage, 'Edit profile')).toBeVisible();
  await expect(getButton(adminPage, /^Admin/)).toBeHidden();
});
