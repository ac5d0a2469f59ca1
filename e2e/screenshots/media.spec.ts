import { toggleDevSwitch } from '../support/devSwitches';
import { chooseImage } from '../support/images';
import { getButton, getText } from '../support/locators';
import { defineTour } from '../support/screenshots';

defineTour('image field', async ({ openApp, captureScreen, text }) => {
  const page = await openApp('admin', { path: '/admin/event-form?eventId=bosphorus-gala' });
  await toggleDevSwitch(page, 'Fail uploads');
  await chooseImage(getButton(page, text.media.add.cover));
  await getText(page, text.common.errors.connection).evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
  await captureScreen(page, 'image-field-failed');

  await toggleDevSwitch(page, 'Fail uploads');
  await getButton(page, text.common.retry).click();
  await getButton(page, text.media.change).waitFor();
  await captureScreen(page, 'image-field');

  await getButton(page, text.events.form.saveChanges).click();
  await getText(page, text.common.saved).waitFor();
  await page.goto('/events/bosphorus-gala');
  await page.locator('img:visible').waitFor();
  await captureScreen(page, 'event-with-cover');
});

defineTour('image viewer', async ({ openApp, captureScreen, text }) => {
  const page = await openApp('standard', { path: '/chat/gala-table' });
  await getButton(page, text.chat.message.openPhoto).click();
  await captureScreen(page, 'image-viewer');
});
