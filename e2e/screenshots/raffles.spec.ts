import { SAMPLE_EVENTS } from '@dev/seed/events';
import { SAMPLE_RAFFLES } from '@dev/seed/raffles';

import { getButton, getField, getText } from '../support/locators';
import { defineTour } from '../support/screenshots';

const { alacati, flowers, jazz, scarf } = SAMPLE_RAFFLES;

defineTour('raffles', async ({ openApp, captureScreen, text }) => {
  const page = await openApp('standard', { path: '/community' });
  async function captureDetail(title: string, name: string) {
    await getText(page, title).click();
    await getText(page, text.raffles.rules.sponsor).waitFor();
    await captureScreen(page, name);
    await getButton(page, text.common.back).click();
  }

  await getText(page, text.raffles.results.pending).waitFor();
  await captureScreen(page, 'raffles');
  await captureDetail(alacati.title, 'raffle-detail');
  await getButton(page, `${text.raffles.enter}: ${alacati.title}`).click();
  await getText(page, text.raffles.results.pending).nth(1).waitFor();
  await captureScreen(page, 'raffles-entered');
  await captureDetail(alacati.title, 'raffle-entered');
  await page.getByRole('radio', { name: text.raffles.filters.entries }).click();
  await captureScreen(page, 'raffle-entries');
  await captureDetail(scarf.title, 'raffle-won');
  await captureDetail(jazz.title, 'raffle-lost');
});

defineTour('raffle administration', async ({ openApp, captureScreen, text }) => {
  const page = await openApp('admin', { path: '/admin/raffles' });
  await getText(page, alacati.title).waitFor();
  await captureScreen(page, 'admin-raffles');

  await page.getByRole('radio', { name: text.raffles.admin.statuses.closed }).click();
  await getText(page, flowers.title).click();
  await getText(page, /^12$/).first().waitFor();
  await captureScreen(page, 'admin-raffle');
  await getButton(page, text.raffles.draw.start_other.replace('{{count}}', '2')).click();
  await captureScreen(page, 'raffle-draw-confirmation');
  await getButton(page, text.raffles.draw.confirm).click();
  await getText(page, '@example.com').nth(1).waitFor();
  await captureScreen(page, 'raffle-winners');

  await getButton(page, text.common.back).click();
  await getButton(page, text.raffles.form.newTitle).click();
  await getButton(page, `${text.raffles.form.kind}, ${text.raffles.kinds.standalone}`).click();
  await captureScreen(page, 'raffle-kind-sheet');
  await page.getByRole('radio', { name: text.raffles.kinds.event }).click();
  await getButton(page, text.raffles.form.chooseEvent).click();
  await captureScreen(page, 'raffle-event-sheet');
  await getText(page, SAMPLE_EVENTS.breakfast.title).click();
  await captureScreen(page, 'raffle-form');

  await getField(page, text.raffles.form.title).fill('Mentoring Hour');
  await getField(page, text.raffles.prize).fill('An hour with a founder of your choice.');
  await getButton(page, text.raffles.form.publish).click();
  await page.getByRole('radio', { name: text.raffles.admin.statuses.open }).click();
  await getButton(page, /^Mentoring Hour/).click();
  await getButton(page, text.raffles.deletion.action).waitFor();
  await captureScreen(page, 'admin-raffle-without-entries');
  await getButton(page, text.raffles.deletion.action).click();
  await captureScreen(page, 'raffle-deletion');
});
