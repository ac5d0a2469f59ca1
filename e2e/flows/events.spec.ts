import { SAMPLE_EVENTS } from '@dev/seed/events';
import { buildEvent } from '@dev/seed/factories';
import { writeDocuments } from '@dev/seed/seeder';
import { eventCollection } from '@domain/events/event';
import { addMilliseconds, DAY_MS } from '@domain/time/durations';

import { expect, signInAs, test } from '../support/fixtures';
import { getButton, getField, getText, selectTab } from '../support/locators';

test('acceptance 1: an admin publishes the first event, and a member sees it after a skeleton', async ({
  openApp,
  server,
}) => {
  await server.firestore.recursiveDelete(server.firestore.collection('events'));
  const adminPage = await openApp('admin');
  await expect(getText(adminPage, 'No upcoming events.')).toBeVisible();
  await selectTab(adminPage, 'Profile');
  await getButton(adminPage, /^Admin/).click();
  await getButton(adminPage, /^Events/).click();
  await getButton(adminPage, 'New event').click();
  await getField(adminPage, 'Title').fill('  Spring   Picnic ');
  await getField(adminPage, 'Venue name').fill('Emirgan Korusu');
  await getField(adminPage, 'Address').fill('Sarıyer, İstanbul');
  await getField(adminPage, 'Map link or coordinates').fill(
    'https://www.google.com/maps/@41.1086,29.0536,17z',
  );
  await getField(adminPage, 'Capacity').fill('40');
  await getButton(adminPage, 'Publish').click();
  await expect(getButton(adminPage, /^Spring Picnic/)).toBeVisible();

  const memberPage = await openApp(null);
  const skeletonAppearance = memberPage.evaluate(
    () =>
      new Promise((resolve) =>
        new MutationObserver(() => document.querySelector('[aria-label="Loading"]') && resolve(true)).observe(
          document,
          { subtree: true, childList: true },
        ),
      ),
  );
  await signInAs(memberPage, 'newcomer');
  expect(await skeletonAppearance).toBe(true);
  await expect(getButton(memberPage, /Spring Picnic.*Emirgan Korusu.*Free/)).toBeVisible();
});

test('search and scrolling reach events beyond the first page', async ({ openApp, server }) => {
  const events = Array.from({ length: 45 }, (_, index) =>
    buildEvent({
      title: index === 44 ? 'IŞIK Gecesi' : `Meetup ${index}`,
      startsAt: addMilliseconds(new Date(), (30 + index) * DAY_MS),
    }),
  );
  await writeDocuments(server.firestore, eventCollection, events);
  const page = await openApp('standard');

  await page.getByRole('searchbox').fill(' isik  GEC');
  await expect(getText(page, 'IŞIK Gecesi')).toBeVisible();
  await expect(getText(page, SAMPLE_EVENTS.ceramics.title)).toBeHidden();

  await getButton(page, 'Clear').click();
  await page.mouse.move(195, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getText(page, 'IŞIK Gecesi')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('the filters separate free, paid and VIP events', async ({ openApp }) => {
  const page = await openApp('vip');
  const { gala, breakfast, privateView } = SAMPLE_EVENTS;
  for (const [filterName, shownEvent, hiddenEvent] of [
    ['Free', breakfast, gala],
    ['Paid', gala, breakfast],
    ['VIP', privateView, gala],
  ] as const) {
    await page.getByRole('radio', { name: filterName }).click();
    await expect(getText(page, shownEvent.title)).toBeVisible();
    await expect(getText(page, hiddenEvent.title)).toBeHidden();
  }
});

test('the event form keeps its input after a refusal, and asks before discarding it', async ({ openApp }) => {
  const page = await openApp('admin', { path: `/admin/event-form?eventId=${SAMPLE_EVENTS.ceramics.id}` });
  await getField(page, 'Capacity').fill('3');
  await getButton(page, 'Save changes').click();
  await expect(getText(page, /below the 11 seats/)).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Capacity')).toHaveValue('3');
});

test('acceptance 11: switching to Turkish changes labels and date formats at once', async ({
  openApp,
  server,
}) => {
  await writeDocuments(server.firestore, eventCollection, [
    buildEvent({ title: 'Nisan Yemeği', startsAt: new Date('2099-04-10T16:00:00Z'), priceMinor: 125_050 }),
  ]);
  const page = await openApp('standard');
  await page.getByRole('searchbox').fill('nisan');
  await expect(getButton(page, /^APR 10 Nisan Yemeği Fri 19:00.*₺1,250\.50/)).toBeVisible();

  await selectTab(page, 'Profile');
  await getButton(page, /^Language/).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await selectTab(page, 'Etkinlikler');

  await expect(getButton(page, /^NİS 10 Nisan Yemeği Cum 19:00.*₺1\.250,50/)).toBeVisible();
  await expect.poll(async () => (await server.firestore.doc('members/defne').get()).get('locale')).toBe('tr');
});

test('typing a new start date moves the end with it', async ({ openApp }) => {
  const page = await openApp('admin', { path: '/admin/event-form' });
  const startDate = page.getByLabel(/^Starts.*date/);
  for (const partialDate of ['', '0002-04-10', '0203-04-10', '2037-04-10']) await startDate.fill(partialDate);
  await page.getByLabel(/^Starts.*time/).fill('22:30');

  await expect(page.getByLabel(/^Ends.*date/)).toHaveValue('2037-04-11');
  await expect(page.getByLabel(/^Ends.*time/)).toHaveValue('01:30');
});

test('an admin deletes a draft', async ({ openApp }) => {
  const page = await openApp('admin', { path: '/admin/events' });
  await page.getByRole('radio', { name: 'Drafts' }).click();
  await getText(page, SAMPLE_EVENTS.retreat.title).click();
  await getButton(page, 'Delete draft').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'No drafts')).toBeVisible();
});
