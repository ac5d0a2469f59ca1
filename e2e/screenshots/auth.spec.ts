import { TEST_LOGINS } from '@dev/testLogins';

import {
  enterEmailCode,
  fillApplication,
  readEmailCode,
  readRecoveryLink,
  refuseStaleSignIn,
} from '../support/auth';
import { getButton, getField, getText } from '../support/locators';
import { waitForMail } from '../support/mail';
import { defineTour } from '../support/screenshots';

const { email } = TEST_LOGINS.standard;

defineTour('sign-in and recovery', async ({ openApp, captureScreen, text }) => {
  const { auth } = text;
  const page = await openApp(null);
  await getField(page, auth.email).fill(email);
  await captureScreen(page, 'welcome');

  await getButton(page, auth.welcome.usePassword).click();
  await getField(page, auth.password.label).fill('not her password');
  await getButton(page, auth.signIn).click();
  await getText(page, auth.refusals.wrong_credentials).waitFor();
  await captureScreen(page, 'password-sign-in');

  await getButton(page, auth.recovery.title).click();
  await captureScreen(page, 'recovery');
  await getButton(page, auth.recovery.send).click();
  await getField(page, auth.code.label).fill('482');
  await captureScreen(page, 'email-code');

  const linkPage = await openApp(null, { path: await readRecoveryLink(email) });
  await getText(linkPage, auth.recoveryLink.message).waitFor();
  await captureScreen(linkPage, 'recovery-link');
  await linkPage.goto('about:blank');
  await linkPage.setContent((await waitForMail(email)).html);
  await captureScreen(linkPage, 'recovery-mail');

  await enterEmailCode(page, email, text);
  await getText(page, text.passkeys.offer.title).waitFor();
  await captureScreen(page, 'passkey-offer');
});

defineTour('sign-up', async ({ openApp, captureScreen, text }) => {
  const page = await openApp(null, { path: '/sign-up' });
  await getField(page, text.auth.signUp.referralCode).fill('H7RK29MD');
  await captureScreen(page, 'sign-up');
  await getButton(page, text.auth.signUp.continue).click();
  await captureScreen(page, 'sign-up-errors');

  await fillApplication(page, 'Nehir', 'nehir@example.com', text);
  const wrongCode = (await readEmailCode('nehir@example.com')) === '000000' ? '111111' : '000000';
  await getField(page, text.auth.code.label).fill(wrongCode);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-up-code');
});

defineTour('password', async ({ openApp, captureScreen, text: { auth } }) => {
  const page = await openApp('standard', { path: '/password' });
  await getField(page, auth.password.newPassword).fill('ferry lilac umbrella');
  await captureScreen(page, 'password');

  await refuseStaleSignIn(page, 'setPassword');
  await getButton(page, auth.password.save).click();
  await getButton(page, auth.code.request).waitFor();
  await captureScreen(page, 'recent-sign-in');
  await getButton(page, auth.code.request).click();
  await getField(page, auth.code.label).waitFor();
  await captureScreen(page, 'recent-sign-in-code');
});
