import { t } from 'i18next';
import { AppState } from 'react-native';

import { callFunction } from '@/lib/backend/callFunction';
import { isOffline } from '@/lib/connection';
import { runInBackground } from '@/lib/logging';
import { showToast } from '@/lib/overlays/toast';
import { getServices } from '@/lib/services';
import type { BiometricResult } from '@/lib/services/biometrics';
import { signOut } from '@/lib/session/sessionActions';
import { runSystemPrompt } from '@/lib/systemPrompt';
import { updateProfileContract } from '@domain/profile/contracts';

import { lockPreference, markVerified, MAX_FAILURE_COUNT, storedFailureCount } from '../store/lockStore';

function showBiometricPrompt(promptMessage: string): Promise<BiometricResult> {
  return runSystemPrompt(() =>
    getServices().biometrics.authenticateUser({ promptMessage, cancelLabel: t('common.cancel') }),
  );
}

function hasAttemptsLeft(): boolean {
  return storedFailureCount.getValue() < MAX_FAILURE_COUNT;
}

/** Shows one prompt, and signs the member out at the last failure. */
export async function attemptUnlock(): Promise<BiometricResult> {
  // The app can be terminated between the last failure and its sign-out.
  const result = hasAttemptsLeft() ? await showBiometricPrompt(t('lock.prompts.unlock')) : 'lockout';
  if (result === 'success') {
    markVerified();
    await storedFailureCount.removeValue();
  }
  if (result === 'failure') await storedFailureCount.updateValue((failureCount) => failureCount + 1);
  if (result === 'lockout') await storedFailureCount.setValue(MAX_FAILURE_COUNT);
  if (!hasAttemptsLeft()) {
    await signOut();
    showToast(t('lock.signedOut'), 'error');
  }
  return result;
}

/** Changes the setting after a successful prompt. A lock that can no longer prompt can always be turned off. */
export async function setLockEnabled(isEnabled: boolean): Promise<void> {
  const result = await showBiometricPrompt(t(isEnabled ? 'lock.prompts.enable' : 'lock.prompts.disable'));
  if (result === 'cancel') return;
  if (result === 'failure' || result === 'lockout') return showToast(t('lock.notRecognized'), 'error');
  if (result === 'unavailable' && isEnabled) return showToast(t('lock.setUpFirst'), 'error');

  markVerified();
  await lockPreference.setValue(isEnabled).catch((error: unknown) => {
    // The switch must show the setting that the next launch will read.
    runInBackground('Restoring the lock setting', lockPreference.setValue(!isEnabled));
    throw error;
  });
  // The member document only records the latest choice; each device's own setting decides.
  if (!isOffline()) {
    runInBackground(
      'Recording the lock setting',
      callFunction(updateProfileContract, { biometricLock: isEnabled }),
    );
  }
}

/** A full sign-in replaces the prompt, unless the member left the app while it was in progress. */
export function unlockAfterSignIn(): void {
  if (AppState.currentState !== 'background') markVerified();
}
