import { SAMPLE_JOBS } from '@dev/seed/jobs';

import { getButton, getText } from '../support/locators';
import { defineTour } from '../support/screenshots';

defineTour('blocking and reporting', async ({ openApp, captureScreen, text: { moderation } }) => {
  const page = await openApp('standard', { path: `/jobs/${SAMPLE_JOBS.designer.id}` });
  await getButton(page, /^Elif/).click();
  await captureScreen(page, 'member-sheet');
  await getButton(page, moderation.report.action).click();
  await captureScreen(page, 'report-reasons');
  await getButton(page, moderation.reasons.scam).click();
  await captureScreen(page, 'report-form');

  const vipPage = await openApp('vip', { path: '/blocked-members' });
  await getText(vipPage, 'Olivia').waitFor();
  await captureScreen(vipPage, 'blocked-members');
});

defineTour('report queue', async ({ openApp, captureScreen, text: { common, moderation } }) => {
  const page = await openApp('admin', { path: '/admin/reports' });
  await getText(page, SAMPLE_JOBS.scam.title).waitFor();
  await captureScreen(page, 'reports');
  await getText(page, SAMPLE_JOBS.scam.title).click();
  await getText(page, 'Maya').waitFor();
  await captureScreen(page, 'report-detail');
  await getButton(page, moderation.suspend.action).click();
  await captureScreen(page, 'report-suspension');
  await getButton(page, common.cancel).click();
  await getButton(page, common.back).click();

  await page.getByRole('radio', { name: moderation.queue.filters.resolved }).click();
  await getText(page, moderation.review.outcomes.remove).click();
  await getText(page, moderation.review.suspended).waitFor();
  await captureScreen(page, 'report-resolved');
});
