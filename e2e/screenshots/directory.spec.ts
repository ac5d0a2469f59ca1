import { SAMPLE_BUSINESSES } from '@dev/seed/businesses';

import { getButton, getText } from '../support/locators';
import { defineTour } from '../support/screenshots';

const { bakery, pending } = SAMPLE_BUSINESSES;

defineTour('directory', async ({ openApp, captureScreen, text: { common, directory } }) => {
  const page = await openApp('standard', { path: '/community?segment=directory' });
  await getText(page, directory.own).waitFor();
  await captureScreen(page, 'directory');
  await getText(page, bakery.name).click();
  await getText(page, 'Çağla').waitFor();
  await captureScreen(page, 'business-detail');
  await getButton(page, common.back).click();

  await getText(page, directory.own).click();
  await captureScreen(page, 'business-own');
  await getButton(page, directory.form.editTitle).click();
  await captureScreen(page, 'business-form');
});

defineTour('directory administration', async ({ openApp, captureScreen, text: { common, directory } }) => {
  const page = await openApp('admin', { path: '/admin/businesses' });
  await getText(page, pending.name).waitFor();
  await captureScreen(page, 'admin-businesses');
  await getText(page, pending.name).click();
  await getText(page, 'Freya').waitFor();
  await captureScreen(page, 'business-review');
  await getButton(page, common.back).click();

  await getButton(page, directory.admin.create).click();
  await getText(page, 'Amara').waitFor();
  await captureScreen(page, 'business-owner-picker');
});
