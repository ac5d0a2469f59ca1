import type { Locator, Page } from '@playwright/test';

/** Screens below the top one stay in the DOM, so plain text locators would match them too. */
export function getText(scope: Page | Locator, text: string | RegExp) {
  const page = 'page' in scope ? scope.page() : scope;
  return scope.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope: Page | Locator, name: string) {
  return scope.getByRole('textbox', { name, exact: true });
}

export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

/** The dashboard's rows move when its statistics arrive, and a click during the move is lost. */
export async function waitForStatistics(page: Page) {
  await page
    .getByTestId(/^statistic-/)
    .first()
    .waitFor();
}
