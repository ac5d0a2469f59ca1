import { SAMPLE_EVENTS } from '@dev/seed/events';
import { testEnvironment } from '@test/environment';

import { getText } from '../support/locators';
import { defineTour } from '../support/screenshots';

const EVENT_PATH = `/event/${SAMPLE_EVENTS.gala.id}?ref=H7RK29MD`;

defineTour('invitations and legal pages', async ({ openApp, captureScreen, text }) => {
  const page = await openApp(null, { path: '/join?ref=H7RK29MD' });
  await getText(page, text.links.invitation.clubTitle).waitFor();
  await captureScreen(page, 'invitation-club');
  await page.goto(EVENT_PATH);
  await getText(page, SAMPLE_EVENTS.gala.title).waitFor();
  await captureScreen(page, 'invitation-event');
  await page.goto('/privacy');
  await getText(page, text.links.contact).waitFor();
  await captureScreen(page, 'privacy');
});

defineTour('web pages', async ({ openApp, captureScreen }) => {
  const page = await openApp(null);
  const paths = {
    landing: EVENT_PATH,
    recovery: '/recover',
    'checkout-return': '/checkout/return',
    terms: '/terms',
  };
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(`${testEnvironment.functionsOrigin}/serveLinks${path}`);
    await captureScreen(page, `web-${name}`);
  }
});
