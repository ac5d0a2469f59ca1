import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { en, type Catalogue } from '@/i18n/en';
import { tr } from '@/i18n/tr';
import { DEV_STRIP_HEIGHT } from '@dev/environment';
import { TEST_LOGINS, type TestLoginName } from '@dev/testLogins';
import { LANGUAGE_TAGS, LOCALES, type Locale } from '@domain/locale';
import type { Dependencies } from '@server/lib/dependencies';

import { expect, test, type AppOptions } from './fixtures';

/** The default size comes last, so that the tour continues in it. */
const PHONE_SIZES = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

interface Tour {
  locale: Locale;
  /** The catalogue of `locale`, for locators. */
  text: Catalogue;
  server: Dependencies;
  openApp: (loginName: TestLoginName | null, options?: AppOptions) => Promise<Page>;
  /** Writes screenshots/<name>.<locale>.<width>.png, and fails on a serious axe violation. */
  captureScreen: (page: Page, name: string) => Promise<void>;
}

async function captureScreen(page: Page, fileStem: string) {
  await expect(
    page.getByRole('progressbar', { name: new RegExp(`${en.common.loading}|${tr.common.loading}`) }).first(),
  ).not.toBeInViewport();
  await page.evaluate(() => document.fonts.ready);
  for (const { width, height } of PHONE_SIZES) {
    await page.setViewportSize({ width, height: height + DEV_STRIP_HEIGHT });
    // Lists and pagers measure themselves again after a resize.
    await page.waitForTimeout(300);
    await page.screenshot({
      path: `screenshots/${fileStem}.${width}.png`,
      clip: { x: 0, y: DEV_STRIP_HEIGHT, width, height },
    });
  }
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(seriousViolations.map(({ id, nodes }) => `${fileStem}: ${id} at ${nodes[0]?.html.slice(0, 200)}`))
    .toEqual([]);
}

/** Declares one test per language that walks through screens and captures them. */
export function defineTour(title: string, runTour: (tour: Tour) => Promise<void>) {
  for (const locale of LOCALES) {
    test(`${title} (${locale})`, async ({ openApp, server }) => {
      await Promise.all(
        Object.values(TEST_LOGINS).map(({ id }) => server.firestore.doc(`members/${id}`).update({ locale })),
      );
      await runTour({
        locale,
        server,
        text: { en, tr }[locale],
        openApp: (loginName, options) => openApp(loginName, { locale: LANGUAGE_TAGS[locale], ...options }),
        captureScreen: (page, name) => captureScreen(page, `${name}.${locale}`),
      });
    });
  }
}
