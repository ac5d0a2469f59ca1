import { simulateStoreEventContract } from '@dev/functions/billing/contracts';
import { SAMPLE_RAFFLES } from '@dev/seed/raffles';

import { callAs } from '../support/api';
import { getButton, getText } from '../support/locators';
import { defineTour } from '../support/screenshots';

defineTour('VIP upgrade', async ({ openApp, captureScreen, text }) => {
  const page = await openApp('standard');
  await page.getByRole('radio', { name: text.events.filters.vip }).click();
  await captureScreen(page, 'vip-offer');
  await getButton(page, text.vip.upgrade).click();
  await getButton(page, text.vip.subscribe).waitFor();
  await captureScreen(page, 'vip-upgrade');
  await getButton(page, text.vip.subscribe).click();
  await captureScreen(page, 'vip-sandbox-store');
  await getButton(page, 'Confirm purchase').click();
  await getButton(page, text.vip.manage).waitFor();
  await captureScreen(page, 'vip-active');
});

defineTour('VIP lapse', async ({ openApp, captureScreen, text }) => {
  await callAs('vip', simulateStoreEventContract, { event: 'grace' });
  const page = await openApp('vip', { path: '/vip' });
  await getText(page, text.vip.graceNotice).waitFor();
  await captureScreen(page, 'vip-grace');

  await callAs('vip', simulateStoreEventContract, { event: 'lapse' });
  await page.goto(`/raffles/${SAMPLE_RAFFLES.portrait.id}`);
  await getText(page, text.raffles.detail.vipLapsed).waitFor();
  await captureScreen(page, 'raffle-vip-lapsed');

  await page.route('**/getCapabilities', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { result: { ...(await response.json()).result, hasBilling: false } },
    });
  });
  await getButton(page, text.vip.upgrade).click();
  await getText(page, text.vip.unavailable.title).waitFor();
  await captureScreen(page, 'vip-unavailable');
});
