import { buildEvent } from '@dev/seed/factories';
import { writeDocuments } from '@dev/seed/seeder';
import { TEST_LOGINS } from '@dev/testLogins';
import { PAGE_SIZE } from '@domain/collection';
import { eventCollection } from '@domain/events/event';
import { addMilliseconds, DAY_MS } from '@domain/time/durations';

import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

test('a covered list loads no further page, and pages again once it is shown', async ({
  openApp,
  server,
}) => {
  const events = Array.from({ length: 4 * PAGE_SIZE }, (_, index) =>
    buildEvent({ title: `Supper ${index}`, startsAt: addMilliseconds(new Date(), (100 + index) * DAY_MS) }),
  );
  await writeDocuments(server.firestore, eventCollection, events);
  const page = await openApp('newcomer');
  let nextPageRequestCount = 0;
  page.on('request', (request) => {
    const targets = [...new URLSearchParams(request.postData() ?? '').values()];
    nextPageRequestCount += targets.filter(
      (target) => target.includes('"events"') && target.includes(`"limit":${2 * PAGE_SIZE}`),
    ).length;
  });

  // This address mounts the Events tab below the detail screen.
  await page.goto(`/events/${events[0].id}`);
  await expect(page.getByText('Supper 1', { exact: true })).toBeAttached();
  await expect(getButton(page, 'Directions')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /Free/ }).first().hover();
  expect(nextPageRequestCount).toBe(0);

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(nextPageRequestCount).toBeGreaterThan(0);
  }).toPass();
});

test('the document’s lang attribute follows the language', async ({ openApp, server }) => {
  const guestPage = await openApp(null, { locale: 'tr-TR' });
  await expect(guestPage.locator('html')).toHaveAttribute('lang', 'tr');

  const page = await openApp('newcomer');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  await server.firestore.doc(`members/${TEST_LOGINS.newcomer.id}`).update({ locale: 'tr' });
  await expect(page.locator('html')).toHaveAttribute('lang', 'tr');
});

test('an admin finds any time zone by its country', async ({ openApp }) => {
  const page = await openApp('admin', { path: '/admin/event-form' });
  await getButton(page, /^Time zone/).click();
  await page.getByRole('searchbox', { name: 'Search', exact: true }).fill('NEPAL');
  await page.getByRole('radio', { name: 'Kathmandu' }).click();
  await expect(getButton(page, 'Time zone, Kathmandu')).toBeVisible();
});
