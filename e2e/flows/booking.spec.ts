import type { Page } from '@playwright/test';

import { runScheduledJobContract } from '@dev/functions/scheduler';
import { SAMPLE_EVENTS } from '@dev/seed/events';
import { cancelRsvpContract, createRsvpContract } from '@domain/ticketing/contracts';
import { addMilliseconds, HOUR_MS } from '@domain/time/durations';

import { callAs } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getText } from '../support/locators';

const { masterclass, ceramics } = SAMPLE_EVENTS;
const eventPath = `/events/${masterclass.id}`;

async function orderTwoTickets(page: Page) {
  await getButton(page, 'Buy ticket').click();
  await getButton(page, 'One more ticket').click();
  await getField(page, 'Your guest’s name (optional)').fill('Nora');
  await expect(getText(page, '£57').last()).toBeVisible();
  await getButton(page, 'Continue to payment').click();
}

function choosePaymentOutcome(page: Page, name: RegExp) {
  return page
    .frameLocator('iframe')
    .getByRole('button', { name })
    .or(page.frameLocator('iframe').getByRole('link', { name }))
    .click();
}

test('acceptance 4: a paid order puts two valid tickets in the Wallet', async ({ openApp }) => {
  const page = await openApp('newcomer', { path: eventPath });
  await orderTwoTickets(page);
  await choosePaymentOutcome(page, /^Pay/);
  await expect(page.getByRole('heading', { name: 'Paid' })).toBeVisible();

  await getButton(page, 'Open Wallet').click();
  await expect(page.getByTestId('ticket-qr')).toHaveCount(2);
  await getButton(page, 'Next ticket').click();
  await expect(getText(page, 'Nora')).toBeInViewport();
});

test('acceptance 4: a failed payment gives no tickets and releases the seats', async ({
  openApp,
  server,
}) => {
  const readHeldSeatCount = async () =>
    (await server.firestore.doc(`events/${masterclass.id}`).get()).get('heldSeatCount');
  const initialCount = await readHeldSeatCount();
  const page = await openApp('newcomer', { path: eventPath });
  await orderTwoTickets(page);
  await expect.poll(readHeldSeatCount).toBe(initialCount + 2);
  await choosePaymentOutcome(page, /^Decline/);

  await expect(page.getByRole('heading', { name: 'Payment failed' })).toBeVisible();
  expect(await readHeldSeatCount()).toBe(initialCount);
  await getButton(page, 'Open Wallet').click();
  await expect(getText(page, 'No tickets yet')).toBeVisible();
  await expect(getText(page, masterclass.title)).toBeHidden();
});

test('an abandoned order counts down, and can be resumed or cancelled after a restart', async ({
  openApp,
}) => {
  const page = await openApp('newcomer', { path: eventPath });
  await orderTwoTickets(page);
  await choosePaymentOutcome(page, /^Abandon/);
  await expect(page.getByRole('heading', { name: 'Payment pending' })).toBeVisible();

  await page.goto('/wallet');
  await getButton(page, /Negotiation Masterclass Seats held for (29|30):\d\d/).click();
  await getButton(page, 'Resume payment').click();
  await expect(page.frameLocator('iframe').getByRole('button', { name: /^Pay/ })).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Cancel order').click();
  await getButton(page.getByRole('dialog'), 'Cancel order').click();
  await expect(getText(page, /You cancelled this order/)).toBeVisible();
});

test('an order that expires on the payment page says so', async ({ openApp }) => {
  const page = await openApp('newcomer', { path: eventPath });
  await orderTwoTickets(page);
  await expect(page.locator('iframe')).toBeVisible();
  await callAs(null, runScheduledJobContract, {
    jobName: 'expireOrders',
    now: addMilliseconds(new Date(), HOUR_MS).toISOString(),
  });
  await expect(getText(page, /The 30 minutes ran out/)).toBeVisible();
});

test('a freed seat is held for the first member on the waitlist', async ({ openApp }) => {
  await callAs('vip', createRsvpContract, { eventId: ceramics.id });
  const page = await openApp('newcomer', { path: `/events/${ceramics.id}` });
  const otherPage = await openApp('standard', { path: `/events/${ceramics.id}` });
  await getButton(page, 'Join the waitlist').click();
  await expect(getText(page, /You’re number 1 on the waitlist/)).toBeVisible();

  await callAs('vip', cancelRsvpContract, { eventId: ceramics.id });
  await expect(getText(otherPage, /remaining seats are reserved/)).toBeVisible();
  await expect(getButton(otherPage, 'RSVP')).toBeDisabled();
  await getButton(page, 'RSVP').click();
  await expect(getButton(page, 'View ticket')).toBeVisible();
});
