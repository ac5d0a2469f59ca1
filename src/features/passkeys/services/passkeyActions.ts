import { t } from 'i18next';
import { Platform } from 'react-native';

import { runWithRecentSignIn } from '@/features/auth';
import { callFunction } from '@/lib/backend/callFunction';
import { showToast } from '@/lib/overlays/toast';
import { createPasskey } from '@/platform/passkeys';
import {
  finishPasskeyRegistrationContract,
  removePasskeyContract,
  renamePasskeyContract,
  startPasskeyRegistrationContract,
} from '@domain/passkeys/contracts';

import { invalidatePasskeys } from '../store/passkeyStore';

function getDefaultName(): string {
  const platformName = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  return t(`passkeys.defaultNames.${platformName}`);
}

/** Resolves to false when the member cancels. */
export async function addPasskey(): Promise<boolean> {
  let isAdded = false;
  await runWithRecentSignIn(async () => {
    const options = await callFunction(startPasskeyRegistrationContract, {});
    const attestation = await createPasskey(options);
    if (attestation === null) return;
    await callFunction(finishPasskeyRegistrationContract, {
      challenge: options.challenge,
      attestation,
      name: getDefaultName(),
    }).finally(invalidatePasskeys);
    isAdded = true;
    showToast(t('passkeys.added'));
  });
  return isAdded;
}

export async function renamePasskey(passkeyId: string, name: string): Promise<void> {
  await callFunction(renamePasskeyContract, { passkeyId, name }).finally(invalidatePasskeys);
}

export async function removePasskey(passkeyId: string): Promise<void> {
  await callFunction(removePasskeyContract, { passkeyId }).finally(invalidatePasskeys);
}
