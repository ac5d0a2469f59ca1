import { SAMPLE_EVENTS } from '@dev/seed/events';
import { TEST_LOGINS } from '@dev/testLogins';
import { buildHolderTicketsQuery } from '@domain/checkIn/queries';
import { buildQrText } from '@domain/tickets/qrText';
import { readAllPages } from '@server/lib/firestore';

import { launchFakeCamera } from '../support/camera';
import { getButton, getText } from '../support/locators';
import { defineTour } from '../support/screenshots';

const { gala, breakfast } = SAMPLE_EVENTS;

defineTour('door scanner', async ({ openApp, captureScreen, server, text }) => {
  const [ticket] = await readAllPages(
    server.firestore,
    buildHolderTicketsQuery(gala.id, TEST_LOGINS.standard.id),
  );
  const camera = await launchFakeCamera();
  try {
    const page = await openApp('admin', { ...camera.appOptions, path: `/admin/events/${gala.id}/door` });
    const verdict = page.getByTestId('scan-verdict');
    async function captureVerdict(outcome: keyof typeof text.checkIn.outcomes) {
      await verdict.getByText(new RegExp(`^${text.checkIn.outcomes[outcome]}`)).waitFor();
      await captureScreen(page, `door-${outcome.replaceAll('_', '-')}`);
    }
    await getText(page, text.checkIn.listAge.now).waitFor();
    await captureScreen(page, 'door-scanner');
    await camera.showQrCode('Menu');
    await captureVerdict('unknown_code');

    await page.context().setOffline(true);
    await camera.showQrCode(buildQrText(ticket!));
    await captureVerdict('checked_in');
    await verdict.click();
    await captureVerdict('already_checked_in');
    await camera.showQrCode(buildQrText({ ...ticket!, id: 'last-minute-sale' }));
    await captureVerdict('not_listed');
    await getButton(page, text.checkIn.undo.action).click();
    await captureScreen(page, 'door-undo');
  } finally {
    await camera.close();
  }
});

defineTour('event dashboard', async ({ openApp, captureScreen, text }) => {
  const page = await openApp('admin');
  await getText(page, text.checkIn.listAge.now).waitFor();
  await captureScreen(page, 'door-shortcut');
  await page.goto(`/events/${gala.id}`);
  await getText(page, text.dashboard.scannerSummary).evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'event-detail-organiser');

  await getText(page, text.dashboard.summary).click();
  await page.getByTestId('statistic-revenue').waitFor();
  await captureScreen(page, 'dashboard');
  await page.getByRole('searchbox').fill('ayse');
  await page.getByTestId('guest-row').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-search');
  await getButton(page, text.dashboard.export.action).click();
  await captureScreen(page, 'dashboard-export');
  await getButton(page, text.common.close).click();

  await getButton(page, text.dashboard.openScanner).click();
  await getButton(page, text.checkIn.camera.start).waitFor();
  await captureScreen(page, 'door-permission');
  await getButton(page, text.checkIn.scanner.findGuest).click();
  await captureScreen(page, 'guest-list');
  await getButton(page, text.checkIn.log.title).click();
  await page.getByTestId('scan-row').first().waitFor();
  await captureScreen(page, 'scan-log');
  await page.getByRole('radio', { name: text.checkIn.log.filters.conflict }).click();
  await captureScreen(page, 'scan-log-conflicts');

  await page.goto(`/admin/events/${breakfast.id}`);
  await page.getByTestId('statistic-waitlist').waitFor();
  await captureScreen(page, 'dashboard-free-event');
});
