import { getButton } from '../support/locators';
import { answerBiometricPrompt, enableLock, reopenApp } from '../support/lock';
import { defineTour } from '../support/screenshots';

defineTour('lock', async ({ openApp, captureScreen, text: { lock } }) => {
  const page = await openApp('standard');
  await enableLock(page);
  await captureScreen(page, 'security-rows');

  await reopenApp(page);
  await answerBiometricPrompt(page, 'Cancel');
  await captureScreen(page, 'lock');
  for (let index = 0; index < 2; index += 1) {
    await getButton(page, lock.unlock).click();
    await answerBiometricPrompt(page, 'No match');
  }
  await captureScreen(page, 'lock-last-attempt');
  await getButton(page, lock.useAnotherMethod).click();
  await captureScreen(page, 'lock-sign-out');
});
