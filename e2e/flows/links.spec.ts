import type { Page } from '@playwright/test';

import { SAMPLE_EVENTS } from '@dev/seed/events';
import { buildEmailOwnerQuery } from '@domain/auth/queries';
import { setMemberStatusContract } from '@domain/membership/contracts';
import { createQuery } from '@server/lib/firestore';
import { testEnvironment } from '@test/environment';

import { callAs } from '../support/api';
import { enterEmailCode, fillApplication } from '../support/auth';
import { expect, signInAs, test } from '../support/fixtures';
import { getButton, getField, getText, selectTab } from '../support/locators';
import { waitForMail } from '../support/mail';

const { breakfast, privateView } = SAMPLE_EVENTS;
const EVENT_PATH = `/event/${breakfast.id}?ref=H7RK29MD`;
const APPLICANT_EMAIL = 'ada@example.com';
const LINK_FUNCTION_URL = `${testEnvironment.functionsOrigin}/serveLinks`;
const CLIPBOARD_PERMISSIONS = ['clipboard-read', 'clipboard-write'];

const readClipboard = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

async function applyFromInvitation(page: Page) {
  await getButton(page, 'Apply to join').click();
  await expect(getField(page, 'Invite code (optional)')).toHaveValue('H7RK29MD');
  await fillApplication(page, 'Ada', APPLICANT_EMAIL);
  await enterEmailCode(page, APPLICANT_EMAIL);
  await expect(page.getByText('Waiting for approval')).toBeVisible();
}

test('acceptance 8: a shared event link pre-fills sign-up, and approval credits the referral', async ({
  openApp,
}) => {
  const memberPage = await openApp('standard', { permissions: CLIPBOARD_PERMISSIONS });
  await getText(memberPage, breakfast.title).click();
  await getButton(memberPage, 'Share').click();
  await expect(getText(memberPage, 'Link copied')).toBeVisible();
  const link = await readClipboard(memberPage);
  await getButton(memberPage, 'Back').click();
  await selectTab(memberPage, 'Profile');
  await expect(getText(memberPage, '4 friends joined')).toBeVisible();

  const guestPage = await openApp(null, { path: link });
  await expect(getText(guestPage, 'Defne invites you')).toBeVisible();
  await expect(getText(guestPage, breakfast.title)).toBeVisible();
  await expect(getButton(guestPage, 'Back')).toBeVisible();
  await expect(guestPage.getByText(breakfast.venueName)).toHaveCount(0);
  await applyFromInvitation(guestPage);
  await expect(getText(memberPage, '4 friends joined')).toBeVisible();

  const adminPage = await openApp('admin', { path: '/admin/applicants' });
  await adminPage.getByRole('checkbox', { name: /^Ada.*Invited by Defne/ }).click();
  await getButton(adminPage, 'Approve').click();

  await expect(getText(memberPage, '5 friends joined')).toBeVisible();
  await waitForMail(APPLICANT_EMAIL, /Welcome to Mimoza/);
  await expect(getText(guestPage, breakfast.address)).toBeVisible();
  await getButton(guestPage, 'Back').click();
  await expect(guestPage.getByRole('tab', { name: 'Events', selected: true })).toBeVisible();
});

test('an event link survives sign-up and a restart, opens once, and credits one referral', async ({
  openApp,
  server,
}) => {
  const page = await openApp(null, { path: EVENT_PATH });
  await applyFromInvitation(page);
  await page.goto('/');
  await expect(getButton(page, /^See your invitation/)).toBeVisible();

  const [{ id }] = (await createQuery(server.firestore, buildEmailOwnerQuery(APPLICANT_EMAIL)).get()).docs;
  await callAs('admin', setMemberStatusContract, { memberIds: [id], status: 'active' });
  await expect(getText(page, breakfast.address)).toBeVisible();
  expect((await server.firestore.doc('members/defne').get()).get('referralCount')).toBe(5);
  expect((await server.firestore.doc(`referrals/${id}`).get()).data()).toMatchObject({
    source: 'event_link',
    eventId: breakfast.id,
  });

  await page.goto('/');
  await expect(getText(page, SAMPLE_EVENTS.gala.title)).toBeVisible();
  await expect(getButton(page, 'Back')).toBeHidden();
});

test('a signed-out VIP sees nothing of a VIP event until she has signed in', async ({ openApp }) => {
  const page = await openApp(null, { path: `/event/${privateView.id}?ref=H7RK29MD` });
  await expect(getText(page, 'Defne invites you')).toBeVisible();
  await expect(page.getByText(privateView.title)).toHaveCount(0);

  await getButton(page, 'I’m already a member').click();
  await signInAs(page, 'vip');
  await expect(getText(page, privateView.address)).toBeVisible();
});

test('a link to an unknown event shows "Event not found" with a way back', async ({ openApp }) => {
  const page = await openApp('standard', { path: '/event/unknown' });
  await expect(getText(page, 'Event not found')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Events', selected: true })).toBeVisible();
});

test('the landing page copies the invitation at a tap on the App Store button', async ({ openApp }) => {
  const page = await openApp(null, {
    path: LINK_FUNCTION_URL + EVENT_PATH,
    permissions: CLIPBOARD_PERMISSIONS,
  });
  const storeLink = page.getByRole('link', { name: 'App Store' });
  // Keeps the browser away from the real store.
  await storeLink.evaluate((link) => link.setAttribute('href', '#'));
  await storeLink.click();
  await expect.poll(() => readClipboard(page)).toBe(testEnvironment.webOrigin + EVENT_PATH);
});

test('the recovery page offers its token to the app, also after a change of language', async ({
  openApp,
}) => {
  const page = await openApp(null, { path: `${LINK_FUNCTION_URL}/recover#abc123` });
  await page.getByRole('link', { name: 'Türkçe' }).click();
  await expect(page.getByRole('link', { name: 'Mimoza’yı aç' })).toHaveAttribute(
    'href',
    'mimoza://recover#abc123',
  );
});
