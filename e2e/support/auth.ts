import { expect, type Page } from '@playwright/test';

import { en } from '@/i18n/en';

import { getButton, getField } from './locators';
import { waitForMail } from './mail';

/** The code in the newest mail to `email`. */
export async function readEmailCode(email: string) {
  return /^\d{6}$/m.exec((await waitForMail(email)).text)![0];
}

export async function readRecoveryLink(email: string) {
  return /http\S+\/recover#\w+/.exec((await waitForMail(email)).text)![0];
}

/** The field appears only after the mail is sent, so the newest mail holds the current code. */
export async function enterEmailCode(page: Page, email: string, text = en) {
  const codeField = getField(page, text.auth.code.label);
  await codeField.waitFor();
  await codeField.fill(await readEmailCode(email));
}

/** Fills in the open sign-up form, except for the invite code, and continues to the code. */
export async function fillApplication(page: Page, firstName: string, email: string, text = en) {
  const { signUp } = text.auth;
  await getField(page, signUp.firstName).fill(firstName);
  await getField(page, text.auth.email).fill(email);
  await page.getByRole('checkbox', { name: signUp.eligibility }).click();
  await page.getByRole('checkbox', { name: signUp.acceptance }).click();
  await getButton(page, signUp.continue).click();
}

/** Gives the page a platform authenticator that verifies its user without a prompt. */
export async function addVirtualAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** Answers the next call of `callableName` as the server does once the sign-in is over 10 minutes old. */
export async function refuseStaleSignIn(page: Page, callableName: string) {
  const error = { status: 'FAILED_PRECONDITION', details: { reason: 'recent_sign_in_required' } };
  await page.route(`**/${callableName}`, (route) => route.fulfill({ status: 400, json: { error } }), {
    times: 1,
  });
}

export async function expectSignedIn(page: Page, email: string) {
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('mimoza/v1/device/member') ?? ''))
    .toContain(email);
}
