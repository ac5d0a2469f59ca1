import type { Page } from '@playwright/test';

export async function toggleDevSwitch(page: Page, name: string) {
  await page.getByRole('button', { name: 'Dev panel' }).click();
  await page.getByRole('switch', { name }).click();
  await page.keyboard.press('Escape');
}
