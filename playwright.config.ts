import { defineConfig } from '@playwright/test';

import { DEV_STRIP_HEIGHT } from './dev/environment';
import { getChromiumOptions } from './dev/stack/chromium';
import { testEnvironment, usesRunningStack } from './test/environment';

export default defineConfig({
  // Every test resets the one emulator database.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  // A test that needs its retry is still reported, as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: testEnvironment.webOrigin,
    viewport: { width: 390, height: 844 + DEV_STRIP_HEIGHT },
    locale: 'en-GB',
    timezoneId: 'Europe/Istanbul',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: {
    command: `node --import tsx dev/start.ts --optimized --port-offset ${testEnvironment.portOffset}`,
    url: testEnvironment.webOrigin,
    reuseExistingServer: usesRunningStack,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
  },
});
