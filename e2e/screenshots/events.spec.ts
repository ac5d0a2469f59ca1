import { SAMPLE_EVENTS } from '@dev/seed/events';

import { getButton, getText } from '../support/locators';
import { defineTour } from '../support/screenshots';

defineTour('events', async ({ openApp, captureScreen }) => {
  const page = await openApp('standard');
  await getText(page, SAMPLE_EVENTS.gala.title).waitFor();
  await captureScreen(page, 'events');
  await getText(page, SAMPLE_EVENTS.gala.title).click();
  await captureScreen(page, 'event-detail');
});

defineTour('event administration', async ({ openApp, captureScreen, text }) => {
  const page = await openApp('admin', { path: '/admin/events' });
  await getText(page, SAMPLE_EVENTS.gala.title).waitFor();
  await captureScreen(page, 'admin-events');
  await getButton(page, text.events.form.newTitle).click();
  await getButton(page, text.events.form.publish).click();
  await captureScreen(page, 'event-form');
});
