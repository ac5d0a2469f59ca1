import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { SAMPLE_EVENTS } from '@dev/seed/events';
import { buildEvent, buildTicket } from '@dev/seed/factories';
import { SAMPLE_MEMBERS } from '@dev/seed/members';
import { writeDocuments } from '@dev/seed/seeder';
import { checkInTicketContract } from '@domain/checkIn/contracts';
import { buildScanLogQuery } from '@domain/checkIn/queries';
import { eventCollection } from '@domain/events/event';
import { createRsvpContract } from '@domain/ticketing/contracts';
import { buildQrText } from '@domain/tickets/qrText';
import { formatTicketReference, ticketCollection, type Ticket } from '@domain/tickets/ticket';
import type { Dependencies } from '@server/lib/dependencies';
import { readAllPages } from '@server/lib/firestore';
import { testEnvironment } from '@test/environment';

import { callAs } from '../support/api';
import { launchFakeCamera, type FakeCamera } from '../support/camera';
import { test as base, expect } from '../support/fixtures';
import { getButton, getField, getText } from '../support/locators';

const test = base.extend<{ camera: FakeCamera; secondCamera: FakeCamera }>({
  camera: provideCamera,
  secondCamera: provideCamera,
});

// Playwright requires the destructuring pattern.
// eslint-disable-next-line no-empty-pattern
async function provideCamera({}, provide: (camera: FakeCamera) => Promise<void>) {
  const camera = await launchFakeCamera();
  await provide(camera);
  await camera.close();
}

/** A free event that has just started, with tickets for two members named Ayşe and one named Ayşegül. */
async function addCurrentEvent({ firestore }: Dependencies) {
  const event = buildEvent({ title: 'Rooftop Night', startsAt: new Date(), confirmedSeatCount: 3 });
  const tickets = SAMPLE_MEMBERS.slice(0, 3).map(({ id, firstName }) =>
    buildTicket({ eventId: event.id, memberId: id, holderName: firstName }),
  );
  await writeDocuments(firestore, ticketCollection, tickets);
  await writeDocuments(firestore, eventCollection, [event]);
  const readScans = () => readAllPages(firestore, buildScanLogQuery(event.id, 'all'));
  return { eventId: event.id, tickets: tickets as [Ticket, Ticket, Ticket], readScans };
}

function getVerdict(page: Page) {
  return page.getByTestId('scan-verdict');
}

async function admitTicket(page: Page, camera: FakeCamera, ticket: Ticket) {
  await camera.showQrCode(buildQrText(ticket));
  await expect(getVerdict(page)).toContainText(formatTicketReference(ticket.reference));
  await expect(getVerdict(page)).toHaveText(/^Checked in/);
  await camera.clearView();
}

test('acceptance 3: a Wallet QR code is checked in at its first scan and refused at its second', async ({
  camera,
  openApp,
}) => {
  const walletPage = await openApp('standard', { path: '/wallet' });
  const screenshot = await walletPage.getByTestId('ticket-qr').first().screenshot();
  const page = await openApp('admin', camera.appOptions);
  await getButton(page, new RegExp(`^Door · ${SAMPLE_EVENTS.gala.title}`)).click();

  await camera.showImage(screenshot);
  await expect(getVerdict(page)).toHaveText(/^Checked inDefne/);

  await getVerdict(page).click();
  await expect(getVerdict(page)).toHaveText(/^Already checked in at \d\d:\d\dDefne/);
});

test('an unknown code, then a valid ticket: a refusal and a check-in with no tap between', async ({
  camera,
  openApp,
  server,
}) => {
  const { eventId, tickets, readScans } = await addCurrentEvent(server);
  const page = await openApp('admin', { ...camera.appOptions, path: `/events/${eventId}` });
  await getButton(page, /^Door scanner/).click();

  await camera.showQrCode('WIFI:S:Rooftop;;');
  await expect(getVerdict(page)).toHaveText(/^Unknown code/);
  await admitTicket(page, camera, tickets[0]);
  await expect(getText(page, '1 of 3 arrived')).toBeVisible();

  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo check-in').click();
  await expect(getText(page, '0 of 3 arrived')).toBeVisible();
  await expect
    .poll(async () => (await readScans()).map(({ category }) => category))
    .toEqual(['undone', 'refused']);
});

test('two offline scanners lose no scan across a restart, and their shared ticket is one conflict', async ({
  camera,
  secondCamera,
  openApp,
  server,
}) => {
  const { tickets, readScans } = await addCurrentEvent(server);
  const [firstTicket, secondTicket, sharedTicket] = tickets;
  // The app's own files stay reachable, as they are on a phone.
  const isBackendUrl = (url: URL) => url.origin !== testEnvironment.webOrigin;
  async function runOfflineDoor(doorCamera: FakeCamera, ownTicket: Ticket) {
    const page = await openApp('admin', doorCamera.appOptions);
    const shortcut = getButton(page, /^Door · Rooftop Night.*Guest list updated/);
    await shortcut.waitFor();
    await page.route(isBackendUrl, (route) => route.abort());
    await page.reload();
    await shortcut.click();
    await admitTicket(page, doorCamera, ownTicket);
    await admitTicket(page, doorCamera, sharedTicket);
    await expect(getText(page, 'Offline · 2 scans waiting to sync')).toBeVisible();
    return page;
  }
  const firstPage = await runOfflineDoor(camera, firstTicket);
  const secondPage = await runOfflineDoor(secondCamera, secondTicket);

  await secondPage.reload();
  await expect(getText(secondPage, 'Offline · 2 scans waiting to sync')).toBeVisible();
  await expect(getText(secondPage, '2 of 3 arrived')).toBeVisible();
  await getButton(secondPage, 'Back').click();
  expect(await readScans()).toEqual([]);

  const reconnectedAt = new Date();
  await Promise.all([firstPage, secondPage].map((page) => page.unroute(isBackendUrl)));
  await expect.poll(readScans, { timeout: 90_000 }).toHaveLength(4);

  const scans = await readScans();
  expect(
    scans
      .filter(({ category }) => category === 'admitted')
      .map(({ ticketId }) => ticketId)
      .sort(),
  ).toEqual(tickets.map(({ id }) => id).sort());
  expect(scans.filter(({ scannedAt }) => scannedAt >= reconnectedAt)).toEqual([]);
  await expect(getText(firstPage, '3 of 3 arrived')).toBeVisible();
  await getButton(firstPage, 'Find a guest by name').click();
  await getButton(firstPage, 'Scan log').click();
  await firstPage.getByRole('radio', { name: 'Conflicts' }).click();
  await expect(firstPage.getByTestId('scan-row')).toHaveText([/Ayşegül.*Conflict/]);
});

test('the guest list tells namesakes apart, follows sales, and checks in and undoes offline', async ({
  openApp,
  server,
}) => {
  const { eventId, tickets, readScans } = await addCurrentEvent(server);
  const page = await openApp('admin', { path: `/admin/events/${eventId}/guests` });
  const rows = page.getByTestId('guest-row');
  await expect(rows).toHaveCount(3);
  await callAs('newcomer', createRsvpContract, { eventId });
  await expect(rows.filter({ hasText: 'Hannah' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(tickets[0].qrToken);

  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill(' AYSE');
  await expect(rows).toHaveCount(3);
  await getButton(rows.filter({ hasText: 'ay•••k@ex…' }), /^Check in/).click();
  await getButton(rows.filter({ hasText: 'Ayşegül' }), /^Check in/).click();
  await page.getByRole('searchbox').fill(formatTicketReference(tickets[2].reference).toLowerCase());
  await getButton(page, /^Undo check-in of Ayşegül/).click();
  await getButton(page, 'Undo check-in').click();
  await expect(getButton(page, /^Check in Ayşegül/)).toBeVisible();
  await expect(getText(page, 'Offline · 3 scans waiting to sync')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(readScans).toMatchObject([
    { ticketId: tickets[2].id, category: 'undone' },
    { ticketId: tickets[0].id, category: 'admitted', isManual: true, isOffline: true },
  ]);
  await expect(getText(page, /waiting to sync/)).toBeHidden();
});

test('the dashboard follows the door, exports the guest list and duplicates the event', async ({
  openApp,
  server,
}) => {
  const { eventId, tickets } = await addCurrentEvent(server);
  const page = await openApp('admin', { path: `/events/${eventId}` });
  await getButton(page, /^Dashboard/).click();
  await expect(page.getByTestId('statistic-tickets')).toHaveText('3 / 50Tickets');

  await callAs('admin', checkInTicketContract, { eventId, scanId: randomUUID(), ticketId: tickets[0].id });
  await page.getByRole('searchbox').fill('aysegul');
  await getButton(page, /^Check in Ayşegül/).click();
  await expect(page.getByTestId('statistic-checkedIn')).toHaveText('2Checked in');
  await expect(page.getByRole('img', { name: /^\d\d:\d\d: [12]/ })).toBeVisible();

  await getButton(page, 'Export').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Excel in Turkish/).click(),
  ]);
  expect(download.suggestedFilename()).toMatch(/^\d{4}-\d\d-\d\d-Rooftop-Night\.csv$/);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\uFEFF"Name";.*\r\n"Ayşegül";;"aysegul\.tan@example\.com";/s,
  );

  await getButton(page, 'Duplicate event').click();
  await expect(page.getByRole('heading', { name: 'New event' })).toBeVisible();
  await expect(getField(page, 'Title')).toHaveValue('Rooftop Night');
});
