import type { Page } from '@playwright/test';

import { TEST_LOGINS } from '@dev/testLogins';

import { addVirtualAuthenticator, enterEmailCode, refuseStaleSignIn } from '../support/auth';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getText, selectTab } from '../support/locators';
import { waitForMail } from '../support/mail';

const { email } = TEST_LOGINS.newcomer;

async function signOut(page: Page) {
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
}

test('a passkey is offered after a code sign-in, signs her in, and stops working once removed', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await addVirtualAuthenticator(page);
  await getButton(page, 'Sign in with a passkey').click();
  await expect(getText(page, /No passkey on this device/)).toBeVisible();

  await getField(page, 'Email').fill(email);
  await getButton(page, 'Email me a code').click();
  await enterEmailCode(page, email);
  await getButton(page, 'Add a passkey').click();
  await waitForMail(email, /passkey was added/);
  await selectTab(page, 'Profile');
  await expect(getButton(page, 'Passkeys 1 saved')).toBeVisible();

  await signOut(page);
  await getButton(page, 'Sign in with a passkey').click();
  await selectTab(page, 'Profile');
  await getButton(page, /^Passkeys/).click();
  await getButton(page, /^Web browser.*Last used/).click();
  await getField(page, 'Name').fill('Work laptop');
  await getButton(page, 'Save').click();
  await getButton(page, /^Work laptop/).click();
  await getButton(page, 'Remove passkey').click();
  await getButton(page, 'Remove').click();
  await expect(getText(page, 'No passkeys yet')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Passkeys Sign in without a password')).toBeVisible();

  await signOut(page);
  await getButton(page, 'Sign in with a passkey').click();
  await expect(getText(page, /That passkey was removed/)).toBeVisible();
});

test('adding a passkey confirms an old sign-in first, and a device holds only one', async ({ openApp }) => {
  const page = await openApp('newcomer', { path: '/passkeys' });
  await addVirtualAuthenticator(page);
  await refuseStaleSignIn(page, 'startPasskeyRegistration');
  await getButton(page, 'Add a passkey').click();
  await getButton(page, 'Email me a code').click();
  await enterEmailCode(page, email);
  await expect(getButton(page, /^Web browser.*Not used yet/)).toBeVisible();

  await getButton(page, 'Add a passkey').click();
  await expect(getText(page, 'This device already has a passkey for your account.')).toBeVisible();
});
