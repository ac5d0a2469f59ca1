import { getButton } from '../support/locators';
import { defineTour } from '../support/screenshots';

defineTour('profile and account', async ({ openApp, captureScreen, text }) => {
  const page = await openApp('standard', { path: '/profile' });
  await getButton(page, text.profile.edit.title).waitFor();
  await captureScreen(page, 'profile');
  await getButton(page, text.profile.edit.title).click();
  await captureScreen(page, 'profile-edit');
  await getButton(page, text.common.back).click();
  await getButton(page, text.profile.signOut.action).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-account');

  const vipPage = await openApp('vip', { path: '/account/delete' });
  await getButton(vipPage, text.account.deletion.action).waitFor();
  await captureScreen(vipPage, 'delete-account');
  await getButton(vipPage, text.account.deletion.action).click();
  await captureScreen(vipPage, 'delete-account-confirm');
});
