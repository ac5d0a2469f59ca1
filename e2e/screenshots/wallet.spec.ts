import { SAMPLE_EVENTS } from '@dev/seed/events';

import { getButton, getText } from '../support/locators';
import { defineTour } from '../support/screenshots';

defineTour('wallet', async ({ openApp, captureScreen, text }) => {
  const page = await openApp('standard', { path: '/wallet' });
  await page.getByTestId('ticket-qr').first().waitFor();
  await captureScreen(page, 'wallet');
  await getButton(page, text.directions.title).click();
  await captureScreen(page, 'directions');
  await getButton(page, text.common.close).click();
  await getButton(page, text.wallet.next).click();
  await getButton(page, text.wallet.manage).click();
  await captureScreen(page, 'ticket-manage');
  await getText(page, text.booking.transfer.title).click();
  await captureScreen(page, 'ticket-transfer');
  await getButton(page, text.common.back).click();
  await getText(page, SAMPLE_EVENTS.bookClub.title).click();
  await captureScreen(page, 'ticket-detail');
});

defineTour('booking', async ({ openApp, captureScreen, text }) => {
  const page = await openApp('newcomer', { path: `/events/${SAMPLE_EVENTS.yoga.id}` });
  await getButton(page, text.booking.waitlist.join).waitFor();
  await captureScreen(page, 'event-sold-out');
  await getButton(page, text.booking.waitlist.join).click();
  await getButton(page, text.booking.waitlist.leave.action).waitFor();
  await captureScreen(page, 'event-waitlist');
  await page.goto(`/events/${SAMPLE_EVENTS.gala.id}`);
  await getButton(page, text.booking.buy).waitFor();
  await captureScreen(page, 'event-paid');
  await getButton(page, text.booking.buy).click();
  await getButton(page, text.booking.checkout.more).click();
  await captureScreen(page, 'checkout');
  await getButton(page, text.booking.checkout.submit).click();
  await getButton(page, text.common.close).click();
  await captureScreen(page, 'order-pending');
  await page.goto('/wallet');
  await getText(page, SAMPLE_EVENTS.gala.title).waitFor();
  await captureScreen(page, 'wallet-empty');
  await getText(page, SAMPLE_EVENTS.gala.title).click();
  await getButton(page, text.booking.order.resume).click();
  await page.frameLocator('iframe').getByRole('button').first().click();
  await page.getByRole('heading', { name: text.booking.order.paid.title }).waitFor();
  await captureScreen(page, 'order-paid');
});
