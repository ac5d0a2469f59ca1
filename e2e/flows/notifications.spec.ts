import { SAMPLE_EVENTS } from '@dev/seed/events';
import { TEST_LOGINS } from '@dev/testLogins';
import { deliverNotification } from '@server/features/notifications';

import { expect, test } from '../support/fixtures';
import { getButton, getText } from '../support/locators';
import { waitForMail } from '../support/mail';

test('a notice reaches the bell and her mailbox, and its inbox entry opens the event', async ({
  openApp,
  server,
}) => {
  const page = await openApp('newcomer');
  await deliverNotification(server, {
    idempotencyKey: 'new-time',
    recipientIds: [TEST_LOGINS.newcomer.id],
    category: 'events',
    destination: { type: 'event', eventId: SAMPLE_EVENTS.gala.id },
    composeText: () => ({ title: 'New start time', body: 'We now start at 20:00.' }),
  });
  expect((await waitForMail(TEST_LOGINS.newcomer.email, /New start time/)).text).toContain('20:00');

  await getButton(page, 'Notifications, 1 new').click();
  await getText(page, 'New start time').click();
  await expect(getText(page, SAMPLE_EVENTS.gala.description)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('the inbox is read-only offline, and can be marked read online', async ({ openApp }) => {
  const page = await openApp('standard', { path: '/notifications' });
  await expect(getText(page, /^New$/)).toHaveCount(2);
  await page.context().setOffline(true);
  await expect(getButton(page, 'Mark all as read')).toBeDisabled();

  await page.context().setOffline(false);
  await getButton(page, 'Mark all as read').click();
  await expect(getText(page, /^New$/)).toHaveCount(0);
  await expect(getText(page, 'Welcome to Mimoza')).toBeVisible();
});
