import { expect, type Page } from '@playwright/test';

import { en } from '@/i18n/en';
import { tr } from '@/i18n/tr';

import { getButton } from './locators';

export function getBiometricPrompt(page: Page) {
  return page.getByRole('dialog', { name: 'Simulated biometric prompt' });
}

export async function answerBiometricPrompt(page: Page, answer: 'Match' | 'No match' | 'Cancel') {
  await getButton(getBiometricPrompt(page), answer).click();
}

/** Turns the lock on for an active member and leaves her on Profile. A reload then starts locked. */
export async function enableLock(page: Page) {
  await page
    .getByRole('tab', { name: new RegExp(`${en.common.tabs.Profile}|${tr.common.tabs.Profile}`) })
    .click();
  const lockSwitch = page.getByRole('switch', { name: new RegExp(`${en.lock.setting}|${tr.lock.setting}`) });
  await lockSwitch.click();
  await answerBiometricPrompt(page, 'Match');
  await expect(lockSwitch).toBeChecked();
}

/** Answers the prompt that a locked app shows when it opens. */
export async function unlockApp(page: Page) {
  await answerBiometricPrompt(page, 'Match');
  await expect(page.getByText(new RegExp(`${en.lock.title}|${tr.lock.title}`))).toBeHidden();
}

/** Sends the app to the background and brings it back. A headless page is otherwise always visible. */
export async function reopenApp(page: Page) {
  for (const visibilityState of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
}
