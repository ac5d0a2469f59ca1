import { addVirtualAuthenticator } from '../support/auth';
import { getButton, getText } from '../support/locators';
import { defineTour } from '../support/screenshots';

defineTour('passkeys', async ({ openApp, captureScreen, text: { passkeys } }) => {
  const page = await openApp('standard', { path: '/passkeys' });
  await addVirtualAuthenticator(page);
  await getText(page, passkeys.emptyTitle).waitFor();
  await captureScreen(page, 'passkeys-empty');

  await getButton(page, passkeys.add).click();
  await getText(page, passkeys.defaultNames.web).waitFor();
  await getText(page, passkeys.added).waitFor({ state: 'hidden' });
  await captureScreen(page, 'passkeys');
  await getText(page, passkeys.defaultNames.web).first().click();
  await captureScreen(page, 'passkey-edit');
  await getButton(page, passkeys.removal.action).click();
  await captureScreen(page, 'passkey-removal');
});
