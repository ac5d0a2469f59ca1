import type { Page } from '@playwright/test';

import {
  purchaseFakeSubscriptionContract,
  simulateStoreEventContract,
} from '@dev/functions/billing/contracts';
import { applyStoreEvent, fakeStoreCollection } from '@dev/functions/billing/fakeStore';
import { createReceipt } from '@dev/functions/billing/signedState';
import { SAMPLE_EVENTS } from '@dev/seed/events';
import { SAMPLE_RAFFLES } from '@dev/seed/raffles';
import { TEST_LOGINS } from '@dev/testLogins';
import { getReference } from '@server/lib/firestore';
import { testEnvironment } from '@test/environment';

import { callAs } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton, getText, selectTab } from '../support/locators';

const VIP_EVENT_TITLE = SAMPLE_EVENTS.privateView.title;
const VIP_RAFFLE_TITLE = SAMPLE_RAFFLES.portrait.title;

async function completePurchase(page: Page) {
  await getButton(page, 'Subscribe').click();
  await getButton(page, 'Confirm purchase').click();
}

async function pressDevPanelButton(page: Page, label: string) {
  await getButton(page, 'Dev panel').click();
  await getButton(page, label).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('acceptance 10: a purchase shows the VIP badge and the VIP-only events', async ({ openApp }) => {
  const page = await openApp('newcomer');
  await page.getByRole('radio', { name: 'VIP' }).click();
  await expect(getText(page, VIP_EVENT_TITLE)).toBeHidden();
  await getButton(page, 'Upgrade to VIP').click();
  await expect(getText(page, /₺349\.99 is charged to your App Store account every month/)).toBeVisible();
  await completePurchase(page);
  await expect(getText(page, 'You’re a VIP, Hannah')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getText(page, VIP_EVENT_TITLE)).toBeVisible();
  await selectTab(page, 'Community');
  await expect(getText(page, VIP_RAFFLE_TITLE)).toBeVisible();
  await selectTab(page, 'Profile');
  await expect(getText(page, /^VIP$/)).toBeVisible();

  await selectTab(page, 'Events');
  await pressDevPanelButton(page, 'Refund');
  await expect(getButton(page, 'Upgrade to VIP')).toBeVisible();
  await expect(getText(page, VIP_EVENT_TITLE)).toBeHidden();
});

test('a lapse hides VIP raffles but not her entry, and a renewal brings them back', async ({ openApp }) => {
  const page = await openApp('vip', { path: '/community' });
  await expect(getText(page, VIP_RAFFLE_TITLE)).toBeVisible();
  await pressDevPanelButton(page, 'Lapse');
  await expect(getText(page, VIP_RAFFLE_TITLE)).toBeHidden();
  await expect(getButton(page, 'Try again')).toBeHidden();

  await page.getByRole('radio', { name: 'My entries' }).click();
  await getText(page, VIP_RAFFLE_TITLE).click();
  await expect(getText(page, 'Your entry counts only if you’re a VIP again')).toBeVisible();
  await pressDevPanelButton(page, 'Renew');
  await getButton(page, 'Enter again').click();
  await expect(getText(page, 'You have 2 entries')).toBeVisible();
});

test('an interrupted verification and a lost renewal are recovered at the next start', async ({
  openApp,
}) => {
  const page = await openApp('newcomer', { path: '/vip' });
  await page.route('**/verifyPurchase', (route) => route.abort());
  await completePurchase(page);
  await expect(getText(page, 'Your purchase went through')).toBeVisible();
  await page.unroute('**/verifyPurchase');
  await page.reload();
  await expect(getText(page, 'You’re a VIP, Hannah')).toBeVisible();

  await callAs('newcomer', simulateStoreEventContract, { event: 'lapse' });
  await callAs('newcomer', simulateStoreEventContract, { event: 'renew', isNotificationLost: true });
  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await page.reload();
  await expect(getText(page, 'You’re a VIP, Hannah')).toBeVisible();
});

test('a member restores a purchase from another device, then cancels its renewal', async ({ openApp }) => {
  const page = await openApp('newcomer');
  await selectTab(page, 'Profile');
  await getButton(page, /^Upgrade to VIP/).click();
  await getButton(page, 'Restore purchases').click();
  await expect(getText(page, 'no active VIP subscription')).toBeVisible();

  await callAs('newcomer', purchaseFakeSubscriptionContract, {});
  await getButton(page, 'Restore purchases').click();
  await expect(getText(page, /^Renews on/)).toBeVisible();
  await getButton(page, 'Manage subscription').click();
  await getButton(page, 'Cancel subscription').click();
  await expect(getText(page, /^Active until/)).toBeVisible();
});

test('the notification endpoint applies only a signed request', async ({ openApp, server }) => {
  const page = await openApp('vip', { path: '/vip' });
  const state = (await getReference(server.firestore, fakeStoreCollection, TEST_LOGINS.vip.id).get()).data()!;
  const body = createReceipt(applyStoreEvent(state, 'grace', new Date()));
  const url = `${testEnvironment.functionsOrigin}/receiveStoreNotification`;

  expect((await fetch(url)).status).toBe(405);
  expect((await fetch(url, { method: 'POST' })).status).toBe(400);
  expect((await fetch(url, { method: 'POST', body: body.slice(0, -1) })).status).toBe(400);
  await expect(getText(page, /^Renews on/)).toBeVisible();
  expect((await fetch(url, { method: 'POST', body })).status).toBe(200);
  await expect(getText(page, 'Your last payment didn’t go through')).toBeVisible();
});
