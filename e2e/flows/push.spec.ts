import type { Page } from '@playwright/test';

import { recordedPushCollection } from '@dev/functions/push/recordedPush';
import { TEST_LOGINS } from '@dev/testLogins';
import { leaveConversationContract } from '@domain/chat/contracts';
import { getCollection } from '@server/lib/firestore';

import { callAs } from '../support/api';
import { toggleDevSwitch } from '../support/devSwitches';
import { expect, signInAs, test as base } from '../support/fixtures';
import { getButton, getField, getText, selectTab } from '../support/locators';
import { enableLock, getBiometricPrompt, unlockApp } from '../support/lock';
import { enablePush, listTokenOwnerIds, postMessage } from '../support/push';

const MESSAGE = 'The ferry leaves in ten minutes';

const getNotification = (page: Page) => page.getByTestId('system-notification');
const tapNotification = (page: Page) => getNotification(page).getByText(MESSAGE).click();

async function expectThread(page: Page) {
  await expect(page).toHaveURL(/\/chat\/gala-table$/);
  await expect(page.getByRole('heading', { name: 'Gala table 4' })).toBeVisible();
  await expect(getText(page, MESSAGE)).toBeVisible();
}

async function signOut(page: Page) {
  await selectTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getField(page, 'Email')).toBeVisible();
}

const test = base.extend<{ registeredPage: Page; notifiedPage: Page }>({
  registeredPage: async ({ openApp, server }, provide) => {
    const page = await openApp('standard');
    await enablePush(page, server);
    await selectTab(page, 'Events');
    await provide(page);
  },
  notifiedPage: async ({ registeredPage: page, server }, provide) => {
    await toggleDevSwitch(page, 'Deliver as in the background');
    await postMessage(server, MESSAGE);
    await expect(getNotification(page)).toBeVisible();
    await provide(page);
  },
});

test('acceptance 7: a group message sends a push to the other member, and tapping it opens that thread', async ({
  registeredPage: page,
  openApp,
}) => {
  await toggleDevSwitch(page, 'Deliver as in the background');
  const senderPage = await openApp('vip', { path: '/chat/gala-table' });
  await getField(senderPage, 'Message').fill(MESSAGE);
  await getButton(senderPage, 'Send').click();

  await expect(getNotification(page)).toContainText(`Gala table 4Elif: ${MESSAGE}`);
  await tapNotification(page);
  await expectThread(page);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Chat' })).toHaveAttribute('aria-selected', 'true');
});

test('with push, a message in the foreground raises one banner that opens the thread, which then raises none', async ({
  registeredPage: page,
  server,
}) => {
  const banner = page.getByTestId('notification-banner');
  await postMessage(server, MESSAGE);
  await banner.getByText(MESSAGE).click();
  await expectThread(page);

  await postMessage(server, 'Boarding now');
  const recordedPushes = getCollection(server.firestore, recordedPushCollection);
  await expect
    .poll(async () => (await recordedPushes.get()).docs.map((push) => push.data().isDelivered))
    .toEqual([true, true]);
  expect(await banner.or(getNotification(page)).count()).toBe(0);
});

test('a message raises a banner without push permission', async ({ openApp, server }) => {
  const page = await openApp('standard');
  await expect(page.getByRole('tab', { name: 'Chat' })).toContainText('3');
  await postMessage(server, MESSAGE);
  await page.getByTestId('notification-banner').getByText(MESSAGE).click();
  await expectThread(page);
});

test('a push sent while the app is closed opens the thread from a cold start', async ({
  registeredPage: page,
  server,
}) => {
  await page.goto('about:blank');
  await postMessage(server, MESSAGE);
  await expect
    .poll(async () => (await getCollection(server.firestore, recordedPushCollection).get()).size)
    .toBe(1);
  await page.goto('/');
  await getButton(page, 'Open from a cold start').click();
  await expectThread(page);
});

test('a tap while terminated and locked opens the thread after unlock, and not again at the next launch', async ({
  notifiedPage: page,
}) => {
  await enableLock(page);
  await getButton(page, 'Open from a cold start').click();
  await expect(getBiometricPrompt(page)).toBeVisible();
  await expect(page.getByText(MESSAGE)).toHaveCount(0);
  await unlockApp(page);
  await expectThread(page);

  await page.goto('/');
  await unlockApp(page);
  // During the gala the app opens on the Wallet.
  await expect(page.getByRole('tab', { name: /Events|Wallet/, selected: true })).toBeVisible();
  await expect(page).not.toHaveURL(/chat/);
});

test('sign-out removes the token, and a tap opens the thread after sign-in', async ({
  notifiedPage: page,
  server,
}) => {
  await signOut(page);
  await expect.poll(() => listTokenOwnerIds(server)).toEqual([]);
  await tapNotification(page);
  await page.reload();
  await signInAs(page, 'standard');
  await expectThread(page);
});

test('an offline sign-out removes the token once the connection returns', async ({
  registeredPage: page,
  server,
}) => {
  await page.context().setOffline(true);
  await signOut(page);
  expect(await listTokenOwnerIds(server)).toEqual([TEST_LOGINS.standard.id]);
  await page.context().setOffline(false);
  await expect.poll(() => listTokenOwnerIds(server)).toEqual([]);
});

test('the token moves to the next member, who cannot open the previous member’s push', async ({
  notifiedPage: page,
  server,
}) => {
  await signInAs(page, 'newcomer');
  await expect.poll(() => listTokenOwnerIds(server)).toEqual([TEST_LOGINS.newcomer.id]);
  await tapNotification(page);
  await expect(getText(page, 'That notification was for another account.')).toBeVisible();
});

test('a tap for a conversation that she has left says so', async ({ notifiedPage: page }) => {
  await callAs('standard', leaveConversationContract, { conversationId: 'gala-table' });
  await tapNotification(page);
  await expect(getText(page, 'Conversation unavailable')).toBeVisible();
});

test('a push omits the message text once she has turned it off', async ({ registeredPage: page, server }) => {
  await selectTab(page, 'Profile');
  await getText(page, 'Chat, events and raffles').click();
  await Promise.all([
    page.waitForResponse(
      (response) => response.url().endsWith('/updateProfile') && response.request().method() === 'POST',
    ),
    page.getByRole('switch', { name: 'Show message text' }).click(),
  ]);
  await toggleDevSwitch(page, 'Deliver as in the background');
  await postMessage(server, MESSAGE);
  await expect(getNotification(page)).toContainText('Gala table 4Elif: New message');
});
