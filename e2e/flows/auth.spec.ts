import type { Page } from '@playwright/test';

import { TEST_LOGINS, TEST_PASSWORD } from '@dev/testLogins';
import { requestRecoveryContract } from '@domain/auth/contracts';

import { callAs } from '../support/api';
import {
  enterEmailCode,
  expectSignedIn,
  fillApplication,
  readEmailCode,
  readRecoveryLink,
  refuseStaleSignIn,
} from '../support/auth';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getText, selectTab } from '../support/locators';
import { listMail, waitForMail } from '../support/mail';
import { enablePush } from '../support/push';

const PASSWORDLESS_EMAIL = 'maya.patel@example.com';
const APPLICANT_EMAIL = 'nehir@example.com';

async function requestCode(page: Page, email: string) {
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Email me a code').click();
  await expect(getField(page, '6-digit code')).toBeFocused();
}

async function requestRecovery(page: Page, email: string) {
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Can’t sign in').click();
  await getButton(page, 'Send recovery email').click();
  await getField(page, '6-digit code').waitFor();
}

async function signInWithPassword(page: Page, password: string) {
  await getField(page, 'Password').fill(password);
  await getField(page, 'Password').press('Enter');
}

test('acceptance 9: a member with no password recovers her account with the emailed code', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await requestRecovery(page, ' Maya.Patel@Example.com ');
  await enterEmailCode(page, PASSWORDLESS_EMAIL);

  await getButton(page, 'Not now').click();
  await expect(getButton(page, 'Maya, open profile')).toBeVisible();
  expect(await listMail(PASSWORDLESS_EMAIL)).toHaveLength(1);
  await page.reload();
  await expect(getButton(page, 'Maya, open profile')).toBeVisible();
});

test('the recovery link and the code still work after a mail scanner loads the link twice', async ({
  openApp,
}) => {
  async function requestScannedLink(page: Page) {
    await requestRecovery(page, PASSWORDLESS_EMAIL);
    const link = await readRecoveryLink(PASSWORDLESS_EMAIL);
    for (let index = 0; index < 2; index += 1) {
      const scannerPage = await openApp(null, { path: link });
      await scannerPage.getByRole('dialog', { name: 'Recover your account' }).waitFor();
      await expect(scannerPage).toHaveURL(/\/welcome$/);
      await scannerPage.close();
    }
    return link;
  }

  const codePage = await openApp(null);
  const usedLink = await requestScannedLink(codePage);
  await enterEmailCode(codePage, PASSWORDLESS_EMAIL);
  await expectSignedIn(codePage, PASSWORDLESS_EMAIL);

  const usedLinkPage = await openApp(null, { path: usedLink });
  await getButton(usedLinkPage, 'Sign in').click();
  await expect(getText(usedLinkPage, /This link has expired/)).toBeVisible();
  await getButton(usedLinkPage, 'Get a new link').click();
  await expect(getButton(usedLinkPage, 'Send recovery email')).toBeVisible();

  const linkPage = await openApp(null, { path: await requestScannedLink(await openApp(null)) });
  await getButton(linkPage, 'Sign in').click();
  await expectSignedIn(linkPage, PASSWORDLESS_EMAIL);
  await expect(linkPage).toHaveURL(/\/events$/);
});

test('a recovery link replaces another member’s session only after a tap', async ({ openApp }) => {
  await callAs(null, requestRecoveryContract, { email: PASSWORDLESS_EMAIL, locale: 'en' });
  const page = await openApp('standard', { path: await readRecoveryLink(PASSWORDLESS_EMAIL) });
  await expect(getText(page, /signed in as defne@example.com/)).toBeVisible();
  await expect(page).toHaveURL(/\/events$/);

  await getButton(page, 'Sign in').click();
  await getButton(page, 'Not now').click();

  await expect(getButton(page, 'Maya, open profile')).toBeVisible();
  expect(
    await page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('cache/defne'))),
  ).toEqual([]);
});

test('the code field counts a wrong attempt, resends after a countdown and takes a paste', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await requestCode(page, PASSWORDLESS_EMAIL);
  await expect(getText(page, /^Send a new code in \d+ s$/)).toBeVisible();

  await page.keyboard.type((await readEmailCode(PASSWORDLESS_EMAIL)) === '000000' ? '111111' : '000000');
  await expect(getText(page, 'That code isn’t right. Attempts left: 4.')).toBeVisible();
  await expect(getField(page, '6-digit code')).toBeEmpty();

  await page.clock.setSystemTime(Date.now() + 31_000);
  await getButton(page, 'Send a new code').click();
  await expect(getText(page, /newest email/)).toBeVisible();
  await expect.poll(() => listMail(PASSWORDLESS_EMAIL)).toHaveLength(2);
  const code = await readEmailCode(PASSWORDLESS_EMAIL);
  await page.keyboard.type('12');
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)} `);
  await expectSignedIn(page, PASSWORDLESS_EMAIL);
});

test('an unknown email sees the same screen, and its mailbox learns that it has no account', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await requestCode(page, APPLICANT_EMAIL);
  await expect(getText(page, `If ${APPLICANT_EMAIL} has an account`)).toBeVisible();
  expect((await waitForMail(APPLICANT_EMAIL)).subject).toBe('No Mimoza account uses this email');
});

test('sign-up checks the form, keeps it when she goes back, and survives a lost response', async ({
  openApp,
  server,
}) => {
  const page = await openApp(null);
  await getButton(page, /Apply to join/).click();
  await getField(page, 'Invite code (optional)').fill('H7RK');
  await getButton(page, 'Continue').click();
  await expect(getText(page, /An invite code has 8/)).toBeVisible();
  await expect(getText(page, /Tick the box/)).toBeVisible();
  await expect(getText(page, 'Accept the terms to continue.')).toBeVisible();

  await getField(page, 'Invite code (optional)').fill('h7rk 29md');
  await fillApplication(page, 'Nehir', 'nehri@example.com');
  await getField(page, '6-digit code').waitFor();
  await getButton(page, 'Back').click();
  await expect(getField(page, 'First name')).toHaveValue('Nehir');
  await getField(page, 'Email').fill(APPLICANT_EMAIL);
  await getButton(page, 'Continue').click();

  await page.route('**/createMember', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await enterEmailCode(page, APPLICANT_EMAIL);
  await expect(getText(page, /couldn’t reach Mimoza/)).toBeVisible();
  await getButton(page, 'Send my application').click();

  await expect(page.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
  const { docs } = await server.firestore.collection('members').where('email', '==', APPLICANT_EMAIL).get();
  expect(docs.map((document) => document.data())).toMatchObject([{ status: 'pending', referredBy: 'defne' }]);
});

test('a guest chooses Turkish on Welcome and gets her mail in Turkish', async ({ openApp }) => {
  const page = await openApp(null);
  await getButton(page, 'Türkçe').click();
  await getField(page, 'E-posta').fill(APPLICANT_EMAIL);
  await getButton(page, 'E-postama kod gönder').click();
  expect((await waitForMail(APPLICANT_EMAIL)).subject).toBe('Bu e-postaya ait bir Mimoza hesabı yok');
});

test('password sign-in reports a refusal and an unreachable server, then succeeds', async ({ openApp }) => {
  const page = await openApp(null);
  await getField(page, 'Email').fill('DEFNE@example.com');
  await getButton(page, 'Use my password').click();
  await signInWithPassword(page, 'not her password');
  await expect(getText(page, 'That email and password don’t match.')).toBeVisible();

  await page.route(/signInWithPassword/, (route) => route.abort(), { times: 1 });
  await signInWithPassword(page, TEST_PASSWORD);
  await expect(getText(page, /couldn’t reach Mimoza/)).toBeVisible();

  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Defne, open profile')).toBeVisible();
});

test('a password change ends the session and the pushes of her other device only', async ({
  openApp,
  server,
}) => {
  const { email } = TEST_LOGINS.standard;
  const listTokenIds = async () =>
    (await server.firestore.collection('deviceTokens').get()).docs.map(({ id }) => id);
  const page = await openApp('standard');
  await enablePush(page, server);
  const ownTokenIds = await listTokenIds();
  const otherPage = await openApp('standard');
  await enablePush(otherPage, server);
  await selectTab(page, 'Profile');
  await getButton(page, /^Password/).click();
  await getField(page, 'New password').fill('too short');
  await getButton(page, 'Save password').click();
  await expect(getText(page, 'Use at least 10 characters.')).toBeVisible();
  await getField(page, 'New password').fill('ferry lilac umbrella');
  await getButton(page, 'Save password').click();
  await expect(getText(page, 'Password saved')).toBeVisible();
  await waitForMail(email, /new password/);

  await expect(getText(otherPage, 'Your password was changed. Please sign in again.')).toBeVisible();
  expect(await otherPage.evaluate(() => Object.keys(localStorage).join())).not.toContain('cache/defne');
  expect(await listTokenIds()).toEqual(ownTokenIds);

  await page.goto('/passkeys');
  await expect(getText(page, 'No passkeys yet')).toBeVisible();
  await otherPage.goto(`/sign-in?email=${email}`);
  await signInWithPassword(otherPage, 'ferry lilac umbrella');
  await expectSignedIn(otherPage, email);
});

for (const loginName of ['pending', 'suspended'] as const) {
  test(`a ${loginName} member confirms an old sign-in without losing her screen`, async ({ openApp }) => {
    const page = await openApp(loginName, { path: '/password' });
    await refuseStaleSignIn(page, 'setPassword');
    await getField(page, 'New password').fill('ferry lilac umbrella');
    await getButton(page, 'Save password').click();
    await getButton(page, 'Cancel').click();
    await expect(getField(page, 'New password')).toHaveValue('ferry lilac umbrella');

    await refuseStaleSignIn(page, 'setPassword');
    await getButton(page, 'Save password').click();
    await getButton(page, 'Email me a code').click();
    await enterEmailCode(page, TEST_LOGINS[loginName].email);
    await expect(getText(page, 'Password saved')).toBeVisible();
  });
}
