import { SAMPLE_JOBS } from '@dev/seed/jobs';
import { buildJob } from '@dev/seed/listingFactories';
import { writeDocuments } from '@dev/seed/seeder';
import { TEST_LOGINS } from '@dev/testLogins';
import { jobCollection } from '@domain/jobs/job';

import { expect, test } from '../support/fixtures';
import { getButton, getField, getText, selectTab } from '../support/locators';
import { waitForMail } from '../support/mail';

const JOBS_PATH = '/community?segment=jobs';

test('a job goes from post through an edit to close, live for another member', async ({ openApp }) => {
  const readerPage = await openApp('standard', { path: JOBS_PATH });
  const posterPage = await openApp('newcomer');
  await selectTab(posterPage, 'Community');
  await selectTab(posterPage, 'Jobs');
  await getButton(posterPage, 'Post a job').click();
  await getField(posterPage, 'Job title').fill('  Pastry   Chef ');
  await getField(posterPage, 'Company').fill('Café Lale');
  await getField(posterPage, 'Description').fill('Early mornings.\n<b>Free</b> croissants.');
  await getField(posterPage, 'Email or link to apply').fill('javascript:alert(1)');
  await getButton(posterPage, 'Publish job').click();
  await expect(getText(posterPage, /^Enter one email address or one web link/)).toBeVisible();
  await expect(getText(posterPage, 'Enter a location, or mark the job as remote.')).toBeVisible();
  await getField(posterPage, 'Location').fill('Moda');
  await getField(posterPage, 'Email or link to apply').fill(' Name@Example.COM ');
  await getButton(posterPage, 'Publish job').click();

  await getButton(readerPage, /^Pastry Chef Café Lale Moda New$/).click();
  await expect(getText(readerPage, '<b>Free</b> croissants.')).toBeVisible();
  await expect(getText(readerPage, /^name@example\.com$/)).toBeVisible();
  await expect(getButton(readerPage, 'Apply by email')).toBeVisible();
  await expect(getButton(readerPage, 'Edit post')).toBeHidden();

  await posterPage.getByRole('radio', { name: 'My posts' }).click();
  await getButton(posterPage, /^Pastry Chef.*Open$/).click();
  await getButton(posterPage, 'Edit post').click();
  await getField(posterPage, 'Email or link to apply').fill('example.com/jobs');
  await getButton(posterPage, 'Save').click();
  await expect(getButton(readerPage, 'Apply online')).toBeVisible();

  await getButton(posterPage, 'Close post').click();
  await getButton(posterPage.getByRole('dialog'), 'Close post').click();
  await expect(getButton(posterPage, 'Reopen post')).toBeVisible();
  await getButton(readerPage, 'See open jobs').click();
  await expect(getText(readerPage, SAMPLE_JOBS.designer.title)).toBeVisible();
  await expect(getText(readerPage, 'Pastry Chef')).toBeHidden();
});

test('search and the remote filter reach jobs beyond the first page', async ({ openApp, server }) => {
  const newerJobs = Array.from({ length: 45 }, (_, index) =>
    buildJob({ posterId: 'selin-kaya', title: `Barista ${index}` }),
  );
  await writeDocuments(server.firestore, jobCollection, newerJobs);
  const page = await openApp('standard', { path: JOBS_PATH });
  const { engineer, fundraiser, counsel } = SAMPLE_JOBS;

  await page.getByRole('searchbox').fill('ISIK  yazilim');
  await expect(getText(page, engineer.title)).toBeVisible();
  await expect(getText(page, /^Barista/)).toHaveCount(0);

  await getButton(page, 'Clear').click();
  await page.getByRole('radio', { name: 'Remote' }).click();
  await expect(getText(page, fundraiser.title)).toBeVisible();
  await expect(getText(page, counsel.title)).toBeHidden();
});

test('an admin removes a job without a report, and its poster learns why', async ({ openApp }) => {
  const path = `/jobs/${SAMPLE_JOBS.assistant.id}`;
  const posterPage = await openApp('standard', { path });
  const adminPage = await openApp('admin', { path });
  await getButton(adminPage, 'Remove job').click();
  await getField(adminPage, 'Reason (optional)').fill('Unpaid roles aren’t allowed.');
  await getButton(adminPage.getByRole('dialog'), 'Remove job').click();

  await expect(getText(posterPage, 'An admin removed this post. Reason: Unpaid roles')).toBeVisible();
  await expect(getButton(posterPage, /^(Reopen|Edit|Close) post$/)).toHaveCount(0);
  const mail = await waitForMail(TEST_LOGINS.standard.email, /job post was removed/);
  expect(mail.text).toContain('Unpaid roles aren’t allowed.');
});
