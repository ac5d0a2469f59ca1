import { randomUUID } from 'node:crypto';

import { SAMPLE_EVENTS } from '@dev/seed/events';
import { createOrderContract } from '@domain/ticketing/contracts';
import { orderCollection } from '@domain/ticketing/order';
import { getReference } from '@server/lib/firestore';

import { callAs } from '../support/api';
import { getButton, getText, waitForStatistics } from '../support/locators';
import { waitForNotices } from '../support/notices';
import { defineTour } from '../support/screenshots';

const eventId = SAMPLE_EVENTS.gala.id;

defineTour('orders', async ({ openApp, captureScreen, server, text: { common, ticketing } }) => {
  const { checkoutUrl } = await callAs('vip', createOrderContract, {
    eventId,
    quantity: 2,
    requestId: randomUUID(),
  });
  const page = await openApp('admin', { path: `/admin/events/${eventId}` });
  await waitForStatistics(page);
  await getButton(page, ticketing.message.title).click();
  await captureScreen(page, 'holders-message');
  await getButton(page, common.back).click();

  await getButton(page, ticketing.orders.title).click();
  await getButton(page, /^Defne/).waitFor();
  await captureScreen(page, 'orders');
  await getButton(page, /^Defne/).click();
  await captureScreen(page, 'order-sheet');
  await getButton(page, ticketing.refund.action).click();
  await captureScreen(page, 'order-refund');
  await getButton(page, common.cancel).click();
  await page.keyboard.press('Escape');
  await page.getByRole('radio', { name: ticketing.orders.filters.failing }).click();
  await captureScreen(page, 'orders-empty');
  await getButton(page, common.back).click();

  await getButton(page, ticketing.cancellation.action).scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-management');
  await getButton(page, ticketing.cancellation.action).click();
  await captureScreen(page, 'event-cancellation');
  await getButton(
    page.getByRole('dialog', { name: ticketing.cancellation.confirmTitle }),
    ticketing.cancellation.action,
  ).click();
  await getText(page, ticketing.progress.complete).waitFor();
  await waitForNotices(server);
  await getReference(server.firestore, orderCollection, `${eventId}-defne`).update({
    status: 'paid',
    refundStatus: 'failing',
    refundedAt: null,
  });
  const failedRefundsButton = getButton(
    page,
    ticketing.progress.failing_one.replace('{{count, number}}', '1'),
  );
  await failedRefundsButton.scrollIntoViewIfNeeded();
  await getText(page, ticketing.cancellation.done).waitFor({ state: 'hidden' });
  await captureScreen(page, 'refund-progress');
  await failedRefundsButton.click();
  await getButton(page, /^Defne/).click();
  await captureScreen(page, 'order-refund-failed');

  await page.goto(checkoutUrl);
  await captureScreen(page, 'fake-checkout');
});
