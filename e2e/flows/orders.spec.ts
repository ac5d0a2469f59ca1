import { randomUUID } from 'node:crypto';

import { createSignedWebhook, fakeRefundCollection } from '@dev/functions/payments';
import { SAMPLE_EVENTS } from '@dev/seed/events';
import { TEST_LOGINS } from '@dev/testLogins';
import { createOrderContract } from '@domain/ticketing/contracts';
import { buildCheckoutReturnUrl } from '@domain/ticketing/order';
import { readOrder } from '@server/features/orders';
import { getCollection } from '@server/lib/firestore';
import { testEnvironment } from '@test/environment';

import { callAs } from '../support/api';
import { expect, test } from '../support/fixtures';
import { getButton, getField, getText, waitForStatistics } from '../support/locators';
import { listMail, waitForMail } from '../support/mail';
import { waitForNotices } from '../support/notices';

const { gala, breakfast, masterclass } = SAMPLE_EVENTS;
const { email } = TEST_LOGINS.standard;

function createOrder() {
  return callAs('standard', createOrderContract, {
    eventId: masterclass.id,
    quantity: 2,
    requestId: randomUUID(),
  });
}

test('an admin pages through the orders and refunds one', async ({ openApp }) => {
  const page = await openApp('admin', { path: `/admin/events/${gala.id}` });
  await waitForStatistics(page);
  await getButton(page, 'Orders').click();
  await getButton(page, /^Defne Paid 2 tickets · ₺2,500/).click();
  await expect(getText(page, email)).toBeVisible();
  await getButton(page, 'Refund order').click();
  await getButton(page, 'Refund ₺2,500').click();

  await expect(getText(page.getByRole('dialog', { name: 'Order' }), /^Refunded$/)).toBeVisible();
  expect((await waitForMail(email, /^Your refund/)).text).toContain('₺2,500');

  await page.keyboard.press('Escape');
  await getButton(page, /^Defne Refunded/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, /^Çağla Paid/)).toBeVisible({ timeout: 1000 });
  }).toPass();
  await getButton(page, 'Back').click();
  await expect(getText(page, '42 / 50')).toBeVisible();
});

test('search finds an order beyond the first page, and a suspended buyer’s', async ({ openApp }) => {
  const page = await openApp('admin', { path: `/admin/events/${gala.id}/orders` });
  const searchField = page.getByLabel('Buyer’s name or email');
  await searchField.fill(' CAGLA');
  await expect(getButton(page, /^Çağla Paid 2 tickets/)).toBeVisible();
  await expect(getButton(page, /^Defne/)).toBeHidden();
  await searchField.fill(TEST_LOGINS.suspended.email);
  await expect(getButton(page, /^Olivia Refunded/)).toBeVisible();
  await searchField.fill(TEST_LOGINS.newcomer.firstName);
  await expect(getText(page, 'No matching orders')).toBeVisible();
});

test('cancelling an event refunds every order and mails each buyer once', async ({ openApp, server }) => {
  const page = await openApp('admin', { path: `/admin/events/${gala.id}` });
  await waitForStatistics(page);
  await getButton(page, 'Cancel event').click();
  await getButton(page.getByRole('dialog', { name: 'Cancel this event?' }), 'Cancel event').click();

  await expect(getText(page, '33 of 33 orders refunded.')).toBeVisible();
  // One of the 33 was refunded in the seed.
  expect((await getCollection(server.firestore, fakeRefundCollection).get()).size).toBe(32);
  await waitForNotices(server);
  await expect.poll(() => listMail(email)).toMatchObject([{ subject: `Cancelled: ${gala.title}` }]);
});

test('an admin messages the ticket holders', async ({ openApp, server }) => {
  const page = await openApp('admin', { path: `/admin/events/${breakfast.id}` });
  await waitForStatistics(page);
  await getButton(page, 'Message ticket holders').click();
  await getField(page, 'Message').fill('Use the garden entrance.');
  await getButton(page, 'Send message').click();
  await getButton(page, 'Send').click();

  await expect(getText(page, 'Message sent')).toBeVisible();
  await waitForNotices(server);
  expect((await waitForMail(email, /^From the organisers/)).text).toContain('Use the garden entrance.');
});

test('the hosted page pays an order, and reaching the return URL does not', async ({ page, server }) => {
  const { orderId, checkoutUrl } = await createOrder();
  for (const [buttonName, expectedStatus] of [
    ['Abandon', 'created'],
    ['Pay £57', 'paid'],
  ] as const) {
    await page.goto(checkoutUrl);
    const returnRequest = page.waitForRequest(buildCheckoutReturnUrl(testEnvironment.webOrigin));
    await getButton(page, buttonName).click();
    await returnRequest;
    expect((await readOrder(server, orderId))?.status).toBe(expectedStatus);
  }
});

test('the webhook endpoint accepts only a signed POST', async ({ server }) => {
  const { orderId } = await createOrder();
  const order = (await readOrder(server, orderId))!;
  const { rawBody, headers } = createSignedWebhook({
    ...order,
    orderId,
    processorRef: order.processorRef!,
    outcome: 'paid',
  });
  const url = `${testEnvironment.functionsOrigin}/handlePaymentWebhook`;
  const postWebhook = async (body: string) =>
    (await fetch(url, { method: 'POST', headers: headers as Record<string, string>, body })).status;

  expect((await fetch(url)).status).toBe(405);
  expect(await postWebhook(`${rawBody} `)).toBe(401);
  expect((await readOrder(server, orderId))?.status).toBe('created');
  expect(await postWebhook(rawBody.toString())).toBe(200);
  expect((await readOrder(server, orderId))?.status).toBe('paid');
});
