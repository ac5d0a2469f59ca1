import {
  test as base,
  expect,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { seedClub } from '@dev/seed';
import { clearEmulators, connectToEmulators } from '@dev/stack/emulatorClient';
import { TEST_LOGINS, type TestLoginName } from '@dev/testLogins';
import type { Dependencies } from '@server/lib/dependencies';
import { testEnvironment } from '@test/environment';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', ''];

/** Firestore's transport requests this image after a dropped connection. Chromium's resolver rules fail it. */
const CONNECTIVITY_PROBE_PATTERN = /^https?:\/\/www\.google\.com\/images\/cleardot\.gif/;

/** Signs in through the dev panel. */
export async function signInAs(page: Page, loginName: TestLoginName) {
  await page.getByRole('button', { name: 'Dev panel' }).click();
  await page.getByRole('button', { name: `${TEST_LOGINS[loginName].firstName} (${loginName})` }).click();
  await expect(page.getByRole('dialog', { name: 'Dev panel' })).toBeHidden();
  await page.waitForFunction(
    (id) => localStorage.getItem('mimoza/v1/device/member')?.includes(`"id":"${id}"`),
    TEST_LOGINS[loginName].id,
  );
}

export interface AppOptions extends BrowserContextOptions {
  path?: string;
  /** A browser launched with other flags, such as a fake camera. */
  browser?: Browser;
}

interface TestFixtures {
  /** Opens the app on a new device, signed in as `loginName`; `null` is a guest. */
  openApp: (loginName: TestLoginName | null, options?: AppOptions) => Promise<Page>;
  seededDatabase: void;
}

export const test = base.extend<TestFixtures, { server: Dependencies }>({
  // Playwright requires the destructuring pattern.
  // eslint-disable-next-line no-empty-pattern
  server: [({}, provide) => provide(connectToEmulators(testEnvironment)), { scope: 'worker' }],

  seededDatabase: [
    async ({ server }, provide) => {
      await clearEmulators(testEnvironment);
      await fetch(`${testEnvironment.inboxOrigin}/api/email/all`, { method: 'DELETE' });
      await seedClub(server);
      await provide();
    },
    { auto: true },
  ],

  openApp: async ({ browser: defaultBrowser }, provide) => {
    const contexts: BrowserContext[] = [];
    const violations: string[] = [];
    await provide(async (loginName, { path = '/', browser = defaultBrowser, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      context.on('weberror', (webError) => violations.push(`Uncaught error: ${webError.error().stack}`));
      context.on('request', (request) => {
        if (CONNECTIVITY_PROBE_PATTERN.test(request.url())) return;
        if (!LOOPBACK_HOSTNAMES.includes(new URL(request.url()).hostname))
          violations.push(`External request: ${request.url()}`);
      });
      const page = await context.newPage();
      await page.goto(loginName === null ? path : '/');
      if (loginName !== null) {
        await signInAs(page, loginName);
        if (path !== '/') await page.goto(path);
      }
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(violations).toEqual([]);
  },
});

export { expect };
