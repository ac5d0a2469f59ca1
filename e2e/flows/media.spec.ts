import type { Page } from '@playwright/test';

import { TEST_LOGINS, type TestLoginName } from '@dev/testLogins';
import { mediaCollection } from '@domain/media/media';
import type { Dependencies } from '@server/lib/dependencies';
import { getCollection } from '@server/lib/firestore';
import { testEnvironment } from '@test/environment';

import { fetchIdToken } from '../support/api';
import { toggleDevSwitch } from '../support/devSwitches';
import { expect, test } from '../support/fixtures';
import { chooseImage, createCameraPhoto, LOCATION_MARKER } from '../support/images';
import { getButton, getText } from '../support/locators';

const listImageSizes = (page: Page) =>
  page
    .locator('img')
    .evaluateAll((images: HTMLImageElement[]) =>
      images.map((image) => `${image.naturalWidth}x${image.naturalHeight}`),
    );

async function listUploads({ firestore }: Dependencies, loginName: TestLoginName) {
  const { docs } = await getCollection(firestore, mediaCollection)
    .where('ownerId', '==', TEST_LOGINS[loginName].id)
    .get();
  return docs.map((upload) => upload.data());
}

async function fetchImage(loginName: TestLoginName | null, mediaId: string) {
  return fetch(`${testEnvironment.functionsOrigin}/serveMedia?id=${mediaId}`, {
    headers: loginName === null ? {} : { authorization: `Bearer ${await fetchIdToken(loginName)}` },
  });
}

test('a chat photo reaches the other member resized and without its location, and nobody outside', async ({
  openApp,
  server,
}) => {
  const senderPage = await openApp('standard', { path: '/chat/gala-table' });
  const recipientPage = await openApp('vip', { path: '/chat/gala-table' });
  const photo = await createCameraPhoto(senderPage);
  await chooseImage(getButton(senderPage, 'Add a photo'), photo);
  await expect(getButton(senderPage, 'Remove the photo')).toBeVisible();
  await getButton(senderPage, 'Send').click();
  await expect.poll(() => listImageSizes(recipientPage)).toContain('1200x1600');

  await expect.poll(() => listUploads(server, 'standard')).toMatchObject([{ expiresAt: null }]);
  const [{ id }] = await listUploads(server, 'standard');
  const storedBytes = Buffer.from(await (await fetchImage('vip', id)).arrayBuffer());
  expect(storedBytes.toString('hex', 0, 3)).toBe('ffd8ff');
  expect([photo.buffer, storedBytes].map((bytes) => bytes.includes(LOCATION_MARKER))).toEqual([true, false]);
  expect(storedBytes.includes('Exif\0')).toBe(false);

  expect((await fetchImage(null, id)).status).toBe(401);
  for (const loginName of ['newcomer', 'admin', 'suspended'] as const) {
    expect((await fetchImage(loginName, id)).status).toBe(403);
  }
});

test('the viewer reuses the downloaded image, and zooms on a double tap and a pinch', async ({ openApp }) => {
  const page = await openApp('standard', { path: '/chat/gala-table', hasTouch: true });
  await expect(getButton(page, 'Open the photo').locator('img')).toBeVisible();
  await page.route('**/serveMedia*', (route) => route.abort());
  await getButton(page, 'Open the photo').click();
  const viewer = page.getByRole('dialog', { name: 'Photo' });
  const getImageWidth = async () =>
    (await viewer.getByRole('img', { name: 'Photo', exact: true }).boundingBox()).width;

  for (const expectedWidth of [975, 390]) {
    await viewer.dblclick();
    await expect.poll(getImageWidth).toBeCloseTo(expectedWidth);
  }

  const session = await page.context().newCDPSession(page);
  for (let offset = 20; offset <= 160; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((direction, id) => ({ id, x: 195 + direction * offset, y: 430 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(getImageWidth).toBeGreaterThan(780);
  await getButton(viewer, 'Close').click();
  await expect(viewer).toBeHidden();
});

test('a cover is saved after an unreadable file and a failed upload', async ({ openApp, server }) => {
  const page = await openApp('admin', { path: '/admin/event-form?eventId=founders-breakfast' });
  const addButton = getButton(page, 'Add a cover image');
  await chooseImage(addButton, {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  });
  await expect(getText(page, /couldn’t open this file/)).toBeVisible();

  await toggleDevSwitch(page, 'Fail uploads');
  await chooseImage(addButton);
  await expect(getText(page, /couldn’t reach Mimoza/)).toBeVisible();
  await getButton(page, 'Save changes').click();
  await expect(getText(page, /Some details are missing/)).toBeVisible();

  await toggleDevSwitch(page, 'Fail uploads');
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Change')).toBeEnabled();
  await getButton(page, 'Save changes').click();
  await expect
    .poll(() => listUploads(server, 'admin'))
    .toMatchObject([{ purpose: 'cover', expiresAt: null }]);

  const memberPage = await openApp('newcomer');
  await expect.poll(() => listImageSizes(memberPage)).toContain('1080x1440');
});

test('the on-device store shows an image without uploading its content', async ({ openApp, server }) => {
  const page = await openApp('admin', { path: '/admin/event-form' });
  await toggleDevSwitch(page, 'Keep images on this device');
  await chooseImage(getButton(page, 'Add a cover image'));
  await expect(getButton(page, 'Change')).toBeEnabled();

  await expect.poll(() => listImageSizes(page)).toContain('1080x1440');
  const [{ id }] = await listUploads(server, 'admin');
  expect((await (await fetchImage('admin', id)).arrayBuffer()).byteLength).toBeLessThan(100);
});
