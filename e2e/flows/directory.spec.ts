import type { Page } from '@playwright/test';

import { SAMPLE_BUSINESSES } from '@dev/seed/businesses';
import { renderSamplePhoto } from '@dev/seed/chatImage';
import { buildBusiness } from '@dev/seed/listingFactories';
import { writeDocuments } from '@dev/seed/seeder';
import { TEST_LOGINS } from '@dev/testLogins';
import { businessCollection } from '@domain/directory/business';

import { expect, test } from '../support/fixtures';
import { getButton, getField, getText, selectTab } from '../support/locators';
import { waitForMail } from '../support/mail';

const DIRECTORY_PATH = '/community?segment=directory';

async function fillRequiredFields(page: Page, name: string) {
  await getField(page, 'Business name').fill(name);
  await getButton(page, /^Category/).click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Food & drink' }).click();
  await getField(page, 'Description').fill('Small-batch jams from the islands.');
}

test('a business goes from submission to listing, and an edit needs approval again', async ({ openApp }) => {
  const readerPage = await openApp('vip', { path: DIRECTORY_PATH });
  const ownerPage = await openApp('newcomer', { path: DIRECTORY_PATH });
  await getButton(ownerPage, /^Add your business/).click();
  await fillRequiredFields(ownerPage, 'Ada Reçel');
  const fileChooser = ownerPage.waitForEvent('filechooser');
  await getButton(ownerPage, /logo/i).click();
  const logo = { name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from(renderSamplePhoto()) };
  await (await fileChooser).setFiles(logo);
  await expect(getButton(ownerPage, /^Change/)).toBeEnabled();
  await getField(ownerPage, 'Member offer (optional)').fill('A free jar');
  await getField(ownerPage, 'Website (optional)').fill(' WWW.Example.com/jams ');
  await getButton(ownerPage, 'Submit for approval').click();
  await expect(getButton(ownerPage, 'Ada Reçel Your business · Awaiting approval')).toBeVisible();
  await expect(getText(readerPage, SAMPLE_BUSINESSES.law.name)).toBeVisible();
  await expect(getText(readerPage, 'Ada Reçel')).toBeHidden();

  const adminPage = await openApp('admin');
  await selectTab(adminPage, 'Profile');
  await getButton(adminPage, /^Admin/).click();
  await getButton(adminPage, /^Business approvals.* 2$/).click();
  await getButton(adminPage, /^Ada Reçel/).click();
  await getButton(adminPage, 'Approve').click();

  await waitForMail(TEST_LOGINS.newcomer.email, /business is listed/);
  const card = getButton(readerPage, /^Ada Reçel Food & drink.*A free jar$/);
  await expect(card.locator('img')).toBeVisible();
  await card.click();
  await expect(getButton(readerPage, 'Website example.com')).toBeVisible();

  await getButton(ownerPage, 'Ada Reçel Your business · Listed').click();
  await getButton(ownerPage, 'Edit listing').click();
  await getField(ownerPage, 'Member offer (optional)').fill('Two free jars');
  await getButton(ownerPage, 'Submit for approval').click();
  await expect(getText(ownerPage, /once an admin approves it/)).toBeVisible();
  await expect(getText(readerPage, 'Business not found')).toBeVisible();
});

test('search and categories reach every listing, and a member can message an owner', async ({
  openApp,
  server,
}) => {
  const earlierBusinesses = Array.from({ length: 45 }, (_, index) =>
    buildBusiness({ ownerId: null, name: `Atelier ${index}` }),
  );
  await writeDocuments(server.firestore, businessCollection, earlierBusinesses);
  const page = await openApp('newcomer', { path: DIRECTORY_PATH });
  const { guesthouse, bakery } = SAMPLE_BUSINESSES;

  await page.getByRole('searchbox').fill('AYVALIK');
  await expect(getText(page, guesthouse.name)).toBeVisible();
  await getButton(page, 'Clear').click();
  await page.getByRole('radio', { name: 'Food & drink' }).click();
  await expect(getText(page, /^Atelier/)).toHaveCount(0);

  await getText(page, bakery.name).click();
  await getButton(page, 'Message the owner').click();
  await expect(getField(page, 'Message')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Çağla', exact: true })).toBeVisible();
});

test('an admin creates a listing for a member, edits it and hides it', async ({ openApp }) => {
  const adminPage = await openApp('admin', { path: '/admin/businesses?status=listed' });
  await getButton(adminPage, 'New listing').click();
  await adminPage.getByRole('searchbox').fill('hannah');
  await getButton(adminPage, 'Hannah').click();
  await fillRequiredFields(adminPage, 'Ada Jam');
  await getButton(adminPage, 'Save').click();
  await getButton(adminPage, /^Ada Jam/).click();
  await getButton(adminPage, 'Edit listing').click();
  await getField(adminPage, 'Business name').fill('Ada Preserves');
  await getButton(adminPage, 'Save').click();

  const ownerPage = await openApp('newcomer', { path: DIRECTORY_PATH });
  await getButton(ownerPage, 'Ada Preserves Your business · Listed').click();
  await getButton(adminPage, 'Hide listing').click();
  await getField(adminPage, 'Reason (optional)').fill('The shop has closed.');
  await getButton(adminPage.getByRole('dialog'), 'Hide listing').click();
  await expect(getText(ownerPage, 'An admin hid this listing. Reason: The shop has closed.')).toBeVisible();
  await waitForMail(TEST_LOGINS.newcomer.email, /listing is hidden/);
});
