import { SAMPLE_EVENTS } from '@dev/seed/events';
import { buildRaffle } from '@dev/seed/raffleFactories';
import { SAMPLE_RAFFLES } from '@dev/seed/raffles';
import { writeDocuments } from '@dev/seed/seeder';
import { TEST_LOGINS } from '@dev/testLogins';
import { raffleCollection } from '@domain/raffles/raffle';

import { expect, test } from '../support/fixtures';
import { getButton, getField, getText, selectTab } from '../support/locators';
import { waitForMail } from '../support/mail';

const { alacati, bookBox } = SAMPLE_RAFFLES;

test('acceptance 6: after one entry, Enter is disabled and My entries lists it as pending', async ({
  openApp,
}) => {
  const page = await openApp('newcomer');
  await selectTab(page, 'Community');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['WELCOME', 'STANDALONE', 'EVENT-LINKED']);
  const enterButton = getButton(page, `Enter: ${bookBox.title}`);
  await enterButton.dblclick();

  await expect(getText(page, 'You’re in. Good luck!')).toBeVisible();
  await expect(getText(page, 'Entered · Pending')).toBeVisible();
  await expect(enterButton).toBeDisabled();
  await page.getByRole('radio', { name: 'My entries' }).click();
  await getButton(page, new RegExp(`^${bookBox.title}.*1 entry Entered · Pending`)).click();
  await expect(getText(page, 'You’ve used all your entries for this raffle.')).toBeVisible();
  await expect(getButton(page, 'Enter')).toBeDisabled();
  await expect(getText(page, 'Apple and Google are not sponsors')).toBeVisible();
});

test('an event links to its raffle, which only a ticket holder can enter', async ({ openApp }) => {
  const path = `/events/${SAMPLE_EVENTS.gala.id}`;
  const pageWithoutTicket = await openApp('newcomer', { path });
  await getText(pageWithoutTicket, `Raffle: ${alacati.title}`).click();
  await expect(getText(pageWithoutTicket, 'You need a ticket for the event')).toBeVisible();
  await expect(getButton(pageWithoutTicket, 'Enter')).toBeDisabled();

  const holderPage = await openApp('standard', { path });
  await getText(holderPage, `Raffle: ${alacati.title}`).click();
  await getButton(holderPage, 'Enter').click();
  await expect(getText(holderPage, 'You have 1 entry')).toBeVisible();
});

test('an admin creates, closes and draws a raffle, and the winner sees her result', async ({ openApp }) => {
  const { email } = TEST_LOGINS.standard;
  const adminPage = await openApp('admin', { path: '/admin/raffles' });
  await getButton(adminPage, 'New raffle').click();
  await getField(adminPage, 'Title').fill('Mentoring Hour');
  await getField(adminPage, 'Prize').fill('An hour with a founder of your choice.');
  await getButton(adminPage, /^Type/).click();
  await adminPage.getByRole('radio', { name: 'Event-linked' }).click();
  await getButton(adminPage, 'Publish').click();
  await expect(getText(adminPage, 'Choose the event for this raffle.')).toBeVisible();
  await getButton(adminPage, 'Choose an event').click();
  await adminPage.getByRole('searchbox').fill('founders');
  await getText(adminPage, SAMPLE_EVENTS.breakfast.title).click();
  await getButton(adminPage, 'Publish').click();

  const memberPage = await openApp('standard', { path: '/community' });
  await getButton(memberPage, /^Mentoring Hour/).click();
  await getButton(memberPage, 'Enter').click();
  await expect(getText(memberPage, 'You have 1 entry')).toBeVisible();

  await getButton(adminPage, /^Mentoring Hour/).click();
  await expect(getButton(adminPage, 'Draw the winner')).toBeDisabled();
  await getButton(adminPage, 'Edit raffle').click();
  await adminPage.getByLabel('Entries close, date').fill('2020-01-01');
  await getButton(adminPage, 'Save').click();
  await getButton(adminPage, 'Close entries').click();
  await getButton(adminPage, 'Draw the winner').click();
  await getButton(adminPage, 'Draw now').click();

  await expect(getText(adminPage, email)).toBeVisible();
  await expect(getText(adminPage, 'Drawn by Leyla')).toBeVisible();
  await expect(getText(memberPage, 'Defne, you won!')).toBeVisible();
  expect((await waitForMail(email, /You won: Mentoring Hour/)).text).toContain('An hour with a founder');
});

test('an admin deletes a raffle that nobody has entered', async ({ openApp, server }) => {
  const raffle = buildRaffle({ title: 'Duplicate Giveaway' });
  await writeDocuments(server.firestore, raffleCollection, [raffle]);
  const memberPage = await openApp('standard', { path: `/raffles/${raffle.id}` });
  await expect(getButton(memberPage, 'Enter')).toBeEnabled();
  const adminPage = await openApp('admin', { path: '/admin/raffles' });
  await getButton(adminPage, /^Duplicate Giveaway/).click();
  await getButton(adminPage, 'Delete raffle').click();
  await getButton(adminPage, 'Delete').click();

  await expect(getText(adminPage, 'Raffle deleted')).toBeVisible();
  await expect(getButton(adminPage, 'New raffle')).toBeVisible();
  await expect(getButton(adminPage, /^Duplicate Giveaway/)).toBeHidden();
  await expect(getText(memberPage, 'Raffle not found')).toBeVisible();
});

test('scrolling reaches a group beyond the first page', async ({ openApp, server }) => {
  const raffles = Array.from({ length: 45 }, (_, index) => buildRaffle({ title: `Giveaway ${index}` }));
  await writeDocuments(server.firestore, raffleCollection, raffles);
  const page = await openApp('standard', { path: '/community' });
  await page.mouse.move(195, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getText(page, alacati.title)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(getText(page, 'EVENT-LINKED')).toBeVisible();
});
