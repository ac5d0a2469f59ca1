import { SAMPLE_JOBS } from '@dev/seed/jobs';

import { getButton, getText } from '../support/locators';
import { defineTour } from '../support/screenshots';

const { designer, expired, scam } = SAMPLE_JOBS;

defineTour('jobs', async ({ openApp, captureScreen, text: { common, jobs } }) => {
  const page = await openApp('standard', { path: '/community?segment=jobs' });
  await getText(page, designer.title).waitFor();
  await captureScreen(page, 'jobs');
  await getText(page, designer.title).click();
  await getText(page, /^Elif$/).waitFor();
  await captureScreen(page, 'job-detail');
  await getButton(page, common.back).click();

  await page.getByRole('radio', { name: jobs.filters.own }).click();
  await getText(page, expired.title).waitFor();
  await captureScreen(page, 'jobs-own');
  await getText(page, expired.title).click();
  await captureScreen(page, 'job-expired');
  await getButton(page, common.back).click();

  await getButton(page, jobs.post).click();
  await captureScreen(page, 'job-form');
});

defineTour('job removal', async ({ openApp, captureScreen, text }) => {
  const page = await openApp('admin', { path: `/jobs/${scam.id}` });
  await getButton(page, text.moderation.remove.job.action).click();
  await captureScreen(page, 'job-removal');
});
