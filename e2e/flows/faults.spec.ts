import type { Locator, Page } from '@playwright/test';

import { en } from '@/i18n/en';
import { SAMPLE_EVENTS } from '@dev/seed/events';
import { SAMPLE_RAFFLES } from '@dev/seed/raffles';
import { startProxiedStack, type ProxiedStack } from '@dev/stack/proxiedStack';
import { TEST_LOGINS, TEST_PASSWORD, type TestLoginName } from '@dev/testLogins';
import { testEnvironment } from '@test/environment';

import { enterEmailCode, expectSignedIn, fillApplication } from '../support/auth';
import { test as base, expect } from '../support/fixtures';
import { getButton, getField, getText, selectTab } from '../support/locators';

const test = base.extend<{ stack: ProxiedStack }>({
  stack: async ({ seededDatabase: _ }, provide) => {
    const stack = await startProxiedStack(testEnvironment);
    await provide(stack);
    stack.closeProxies();
  },
});

const CONNECTION_MESSAGE = en.common.errors.connection;
const { id: memberId, email } = TEST_LOGINS.newcomer;

interface Flow {
  callableName: string;
  loginName?: TestLoginName;
  path: string;
  fields?: Record<string, string>;
  buttonName: string;
  /** The flow must leave exactly one document that matches. */
  effect: [collectionPath: string, field: string, value: string];
}

const FLOWS: Flow[] = [
  {
    callableName: 'createRsvp',
    path: `/events/${SAMPLE_EVENTS.breakfast.id}`,
    buttonName: 'RSVP',
    effect: ['tickets', 'memberId', memberId],
  },
  {
    callableName: 'createOrder',
    path: `/events/${SAMPLE_EVENTS.gala.id}/checkout`,
    buttonName: 'Continue to payment',
    effect: ['orders', 'memberId', memberId],
  },
  {
    callableName: 'joinWaitlist',
    path: `/events/${SAMPLE_EVENTS.yoga.id}`,
    buttonName: 'Join the waitlist',
    effect: ['waitlistEntries', 'memberId', memberId],
  },
  {
    callableName: 'enterRaffle',
    path: `/raffles/${SAMPLE_RAFFLES.bookBox.id}`,
    buttonName: 'Enter',
    effect: ['raffleEntries', 'memberId', memberId],
  },
  {
    callableName: 'saveJob',
    path: '/job-form',
    fields: {
      'Job title': 'Pastry Chef',
      Company: 'Café Lale',
      Location: 'Moda',
      Description: 'Early mornings.',
      'Email or link to apply': 'jobs@example.com',
    },
    buttonName: 'Publish job',
    effect: ['jobs', 'posterId', memberId],
  },
  {
    callableName: 'saveEvent',
    loginName: 'admin',
    path: '/admin/event-form',
    fields: {
      Title: 'Picnic',
      'Venue name': 'Emirgan',
      Address: 'Sarıyer',
      'Map link or coordinates': '41.1, 29.05',
      Capacity: '40',
    },
    buttonName: 'Publish',
    effect: ['events', 'title', 'Picnic'],
  },
];

/** A network change makes the app check Firestore at once; an idle connection takes up to a minute. */
async function switchNetwork(page: Page) {
  await page.context().setOffline(true);
  await getText(page, /^Offline/).waitFor();
  await page.context().setOffline(false);
}

/** The live document may replace the button at any moment, which also ends the flow. */
async function retryIfOffered(button: Locator) {
  await expect(async () => {
    if (await button.isVisible()) await button.click({ timeout: 1000 });
    await expect(button).toBeHidden({ timeout: 3000 });
  }).toPass();
}

for (const { callableName, loginName = 'newcomer', path, fields = {}, buttonName, effect } of FLOWS) {
  test(`${callableName} takes effect once across Firestore, Functions and Auth outages and a lost response`, async ({
    openApp,
    server,
    stack,
  }) => {
    const [collectionPath, field, value] = effect;
    const countEffects = async () =>
      (await server.firestore.collection(collectionPath).where(field, '==', value).get()).size;
    const page = await openApp(loginName, { path, baseURL: stack.webOrigin });
    const button = getButton(page, buttonName);
    for (const [label, text] of Object.entries(fields)) await getField(page, label).fill(text);
    await expect(button).toBeEnabled();

    stack.auth.setBlocked(true);
    stack.firestore.setBlocked(true);
    await switchNetwork(page);
    await expect(getText(page, /^Offline/)).toBeVisible();
    await expect(button).toBeDisabled();
    stack.firestore.setBlocked(false);
    await switchNetwork(page);

    stack.functions.setBlocked(true);
    await button.click();
    await expect(getText(page, CONNECTION_MESSAGE)).toBeVisible();
    expect(await countEffects()).toBe(0);
    stack.functions.setBlocked(false);

    await page.route(`**/${callableName}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button.click();
    await expect.poll(countEffects).toBe(1);
    await retryIfOffered(button.and(page.locator(':enabled, [aria-busy="true"]')));
    expect(await countEffects()).toBe(1);
  });
}

test('a list that cannot load says so, and loads when Firestore is back', async ({ openApp, stack }) => {
  const page = await openApp('newcomer', { baseURL: stack.webOrigin });
  stack.firestore.setBlocked(true);
  await selectTab(page, 'Community');
  await expect(getButton(page, 'Try again')).toBeVisible();
  stack.firestore.setBlocked(false);
  await expect(getText(page, SAMPLE_RAFFLES.bookBox.title)).toBeVisible();
});

test('password sign-in works on retry after an Auth outage', async ({ openApp, stack }) => {
  const page = await openApp(null, { path: `/sign-in?email=${email}`, baseURL: stack.webOrigin });
  await getField(page, 'Password').fill(TEST_PASSWORD);
  stack.auth.setBlocked(true);
  await getButton(page, 'Sign in').click();
  await expect(getText(page, CONNECTION_MESSAGE)).toBeVisible();
  stack.auth.setBlocked(false);
  await getButton(page, 'Sign in').click();
  await expectSignedIn(page, email);
});

test('sign-up completes on retry when Auth fails after the code was used', async ({
  openApp,
  server,
  stack,
}) => {
  const applicantEmail = 'nora@example.com';
  const page = await openApp(null, { path: '/sign-up', baseURL: stack.webOrigin });
  await fillApplication(page, 'Nora', applicantEmail);
  stack.auth.setBlocked(true);
  await enterEmailCode(page, applicantEmail);
  await expect(getText(page, CONNECTION_MESSAGE)).toBeVisible();
  stack.auth.setBlocked(false);
  await getButton(page, 'Send my application').click();
  await expectSignedIn(page, applicantEmail);
  expect((await server.firestore.collection('members').where('email', '==', applicantEmail).get()).size).toBe(
    1,
  );
});
