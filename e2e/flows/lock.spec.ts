import { TEST_LOGINS, TEST_PASSWORD } from '@dev/testLogins';
import { requestRecoveryContract } from '@domain/auth/contracts';

import { callAs } from '../support/api';
import { enterEmailCode, readRecoveryLink, refuseStaleSignIn } from '../support/auth';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getText } from '../support/locators';
import { answerBiometricPrompt, enableLock, getBiometricPrompt, reopenApp, unlockApp } from '../support/lock';

const { email } = TEST_LOGINS.standard;

test('a locked app renders no content until it is unlocked, also offline', async ({ openApp }) => {
  const page = await openApp('standard');
  await enableLock(page);
  await page.reload();
  await expect(getBiometricPrompt(page)).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.locator('body')).not.toContainText('Defne');

  await unlockApp(page);
  await expect(getButton(page, 'Defne, open profile')).toBeVisible();
});

test('leaving the app hides the screen and its sheet, and both return with their state', async ({
  openApp,
}) => {
  const page = await openApp('standard');
  await enableLock(page);
  await getButton(page, /^Password/).click();
  await getField(page, 'New password').fill('ferry lilac umbrella');
  await refuseStaleSignIn(page, 'setPassword');
  await getButton(page, 'Save password').click();
  await getButton(page, 'Email me a code').click();
  await getField(page, '6-digit code').waitFor();

  await reopenApp(page);
  await answerBiometricPrompt(page, 'Cancel');
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/defne|password/i);
  await expect(page.locator('[inert]')).toHaveCSS('opacity', '0');

  await getButton(page, 'Unlock').click();
  await unlockApp(page);
  await enterEmailCode(page, email);
  await expect(getText(page, 'Password saved')).toBeVisible();
});

test('the third failure, counted across restarts, signs her out after a warning', async ({ openApp }) => {
  const page = await openApp('standard');
  await enableLock(page);
  for (const answer of ['No match', 'Cancel', 'No match'] as const) {
    await page.reload();
    await answerBiometricPrompt(page, answer);
    await expect(getButton(page, 'Unlock')).toBeEnabled();
  }
  await expect(getText(page, /One attempt left/)).toBeVisible();
  await getButton(page, 'Unlock').click();
  await answerBiometricPrompt(page, 'No match');
  await expect(getText(page, /signed out after too many failed attempts/)).toBeVisible();
  expect(
    await page.evaluate(() => Object.keys(localStorage).filter((key) => /cache\/|authUser/.test(key))),
  ).toEqual([]);

  await getField(page, 'Email').fill(email);
  await getButton(page, 'Use my password').click();
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Defne, open profile')).toBeVisible();
  await reopenApp(page);
  await answerBiometricPrompt(page, 'No match');
  await expect(getText(page, /didn’t recognise you/)).toBeVisible();
});

test('a recovery link opened on a locked app waits for her to sign out', async ({ openApp }) => {
  const page = await openApp('standard');
  await enableLock(page);
  await callAs(null, requestRecoveryContract, { email, locale: 'en' });
  await page.goto(await readRecoveryLink(email));
  await answerBiometricPrompt(page, 'Cancel');
  await getButton(page, 'Sign in another way').click();
  await getButton(page, 'Sign out and continue').click();

  await getButton(page, 'Sign in').click();
  await getButton(page, 'Not now').click();
  await expect(getButton(page, 'Defne, open profile')).toBeVisible();
});
