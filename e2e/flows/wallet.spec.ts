import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { SAMPLE_EVENTS } from '@dev/seed/events';
import { parseQrText } from '@domain/tickets/qrText';
import { testEnvironment } from '@test/environment';

import { expect, test } from '../support/fixtures';
import { getButton, getField, getText, selectTab, waitForStatistics } from '../support/locators';
import { decodeQrCode } from '../support/qrCodes';

const { gala, ceramics } = SAMPLE_EVENTS;

function getQrCode(page: Page, title: string) {
  return page.getByRole('img', { name: `QR code for ${title}` });
}

test('acceptance 2: the last RSVP sells the event out and puts a QR card in the Wallet', async ({
  openApp,
  server,
}) => {
  const firstPage = await openApp('newcomer');
  const secondPage = await openApp('standard', { path: `/events/${ceramics.id}` });
  await expect(getText(secondPage, '1 of 12 seats left')).toBeVisible();

  await getText(firstPage, ceramics.title).click();
  await getButton(firstPage, 'RSVP').click();
  await expect(getButton(secondPage, 'Sold out')).toBeDisabled();
  await getButton(firstPage, 'View ticket').click();

  const { text, marginModuleCount } = await decodeQrCode(getQrCode(firstPage, ceramics.title));
  const { ticketId, qrToken } = parseQrText(text)!;
  expect((await server.firestore.doc(`tickets/${ticketId}`).get()).data()).toMatchObject({
    memberId: 'hannah',
    status: 'valid',
    qrToken,
  });
  expect(marginModuleCount).toBeGreaterThanOrEqual(4);

  await getButton(firstPage, 'Manage').click();
  await getButton(firstPage, 'Cancel RSVP').click();
  await getButton(firstPage.getByRole('dialog', { name: 'Cancel your RSVP?' }), 'Cancel RSVP').click();
  await expect(getButton(firstPage, /Seramik.*Cancelled/)).toBeVisible();
  await expect(getButton(secondPage, 'RSVP')).toBeEnabled();
});

test('acceptance 5: the Wallet shows its QR code and the Offline banner in airplane mode', async ({
  openApp,
}) => {
  const page = await openApp('standard');
  await expect(getText(page, 'You’re going').first()).toBeVisible();
  await page.context().setOffline(true);

  await selectTab(page, 'Wallet');
  await expect(getQrCode(page, gala.title)).toBeVisible();
  await expect(getText(page, 'Offline · your tickets still work')).toBeVisible();

  await selectTab(page, 'Events');
  await getText(page, ceramics.title).click();
  await expect(getButton(page, 'RSVP')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(getButton(page, 'RSVP')).toBeEnabled();
});

test('a cold start with the backend unreachable shows the QR code and directions', async ({ openApp }) => {
  const page = await openApp('standard', {
    path: '/wallet',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const { text } = await decodeQrCode(getQrCode(page, gala.title));
  await page.route(
    (url) => url.origin !== testEnvironment.webOrigin,
    (route) => route.abort(),
  );
  await page.reload();

  await expect(getText(page, /^Offline/)).toBeVisible();
  expect((await decodeQrCode(getQrCode(page, gala.title))).text).toBe(text);

  const openedUrl = page.evaluate(() => new Promise((resolve) => Object.assign(window, { open: resolve })));
  await getButton(page, 'Directions').click();
  await getButton(page, 'Open in Google Maps').click();
  expect(await openedUrl).toBe('https://www.google.com/maps/dir/?api=1&destination=41.0422%2C29.0083');
  await getButton(page, 'Directions').click();
  await getButton(page, 'Copy address').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Yalı Salonu, Sahil Yolu 12, Beşiktaş, İstanbul');
});

test('a scanned card shows a stamp, then moves to the list and still opens', async ({ openApp, server }) => {
  const page = await openApp('standard', { path: '/wallet' });
  const { ticketId } = parseQrText((await decodeQrCode(getQrCode(page, gala.title))).text)!;
  await server.firestore.doc(`tickets/${ticketId}`).update({ status: 'checked_in', checkedInAt: new Date() });

  await expect(getText(page, 'Checked in')).toBeInViewport();
  await getButton(page, /^Gala.*Checked in/).click();
  await expect(getText(page, /^Checked in at \d\d:\d\d/)).toBeVisible();
  await expect(getQrCode(page, gala.title)).toBeVisible();
});

test('a guest ticket can be renamed and transferred', async ({ openApp }) => {
  const page = await openApp('standard', { path: '/wallet' });
  const recipientPage = await openApp('newcomer', { path: '/wallet' });
  await getButton(page, 'Next ticket').click();
  const oldCode = await decodeQrCode(getQrCode(page, gala.title));
  await getButton(page, 'Manage').click();
  await getButton(page, /^Edit guest’s name/).click();
  await getField(page, 'Guest’s name').fill('  Çağla  ');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getText(page, /^Çağla$/)).toBeInViewport();

  await getButton(page, 'Manage').click();
  await getButton(page, /^Transfer ticket/).click();
  await page.getByRole('searchbox').fill('HANN');
  await getButton(page, 'Hannah').click();
  await getButton(page, 'Transfer').click();

  const newCode = await decodeQrCode(getQrCode(recipientPage, gala.title));
  expect(parseQrText(newCode.text)?.ticketId).toBe(parseQrText(oldCode.text)?.ticketId);
  expect(newCode.text).not.toBe(oldCode.text);
  await expect(page.getByRole('img', { name: '1 of 2' })).toBeVisible();
});

test('a venue change marks the Wallet card', async ({ openApp }) => {
  const page = await openApp('standard', { path: '/wallet' });
  const adminPage = await openApp('admin', { path: `/admin/event-form?eventId=${gala.id}` });
  await getField(adminPage, 'Venue name').fill('Pera Salonu');
  await getButton(adminPage, 'Save changes').click();
  await expect(getText(page, 'Venue changed: Pera Salonu')).toBeVisible();
  await expect(getText(page, 'Time changed')).toBeHidden();
});

test('a device in New York adds an Istanbul event at the right instant, and asks before adding it again', async ({
  openApp,
}) => {
  const page = await openApp('standard', { path: `/events/${gala.id}`, timezoneId: 'America/New_York' });
  await expect(getText(page, '19:30–23:30 Istanbul time')).toBeVisible();
  const download = page.waitForEvent('download');
  await getButton(page, 'Add to calendar').click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(/DTSTART:\d{8}T163000Z/);

  await expect(getButton(page, 'Added')).toBeVisible();
  await page.reload();
  await getButton(page, 'Added').click();
  await expect(page.getByRole('dialog', { name: 'Add it again?' })).toBeVisible();
});

test('the README’s steps lead from an RSVP to a checked-in ticket', async ({ openApp }) => {
  const page = await openApp('newcomer');
  await getText(page, 'Founders’ Breakfast').click();
  await getButton(page, 'RSVP').click();
  await getButton(page, 'View ticket').click();

  const adminPage = await openApp('admin');
  await selectTab(adminPage, 'Profile');
  for (const name of [/^Admin/, /^Events/, /^Founders’ Breakfast/]) await getButton(adminPage, name).click();
  await waitForStatistics(adminPage);
  await expect(getButton(adminPage, 'Open scanner')).toBeVisible();
  await adminPage.getByRole('searchbox').fill('hannah');
  await getButton(adminPage, /^Check in/).click();

  await expect(getText(page, 'Checked in')).toBeVisible();
});
