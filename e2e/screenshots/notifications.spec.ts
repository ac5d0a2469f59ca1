import { toggleDevSwitch } from '../support/devSwitches';
import { getButton, getText, selectTab } from '../support/locators';
import { enablePush, postMessage } from '../support/push';
import { defineTour } from '../support/screenshots';

defineTour('inbox and notification settings', async ({ openApp, captureScreen, text }) => {
  const emptyPage = await openApp('newcomer', { path: '/notifications' });
  await getText(emptyPage, text.notifications.inbox.emptyTitle).waitFor();
  await captureScreen(emptyPage, 'inbox-empty');

  const page = await openApp('standard', { path: '/notifications' });
  await getButton(page, text.notifications.inbox.markAllRead).waitFor();
  await captureScreen(page, 'inbox');
  await getButton(page, text.notifications.settings.title).click();
  await getButton(page, text.notifications.permission.accept).waitFor();
  await captureScreen(page, 'notification-settings');
});

defineTour('push', async ({ openApp, captureScreen, server, text }) => {
  const page = await openApp('standard', { path: '/chat' });
  await getButton(page, text.notifications.permission.accept).waitFor();
  await captureScreen(page, 'push-permission');
  await enablePush(page, server, text);
  await selectTab(page, text.common.tabs.Events);

  await postMessage(server, 'The ferry leaves in ten minutes. I’m by the ticket machines.');
  await page.getByTestId('notification-banner').waitFor();
  await captureScreen(page, 'notification-banner');

  await toggleDevSwitch(page, 'Deliver as in the background');
  await postMessage(server, 'Boarding now');
  await page.getByTestId('system-notification').waitFor();
  await captureScreen(page, 'push-stand-in');
});
