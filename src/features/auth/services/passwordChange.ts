import { t } from 'i18next';

import { listRegisteredTokens } from '@/features/notifications';
import { callFunction } from '@/lib/backend/callFunction';
import { showToast } from '@/lib/overlays/toast';
import { signOut } from '@/lib/session/sessionActions';
import { setPasswordContract } from '@domain/auth/contracts';

import { startGrantedSession } from './startSession';

/** This device's latest password change, which resolves to the `sessionsValidSince` that it caused. */
let ownChange: Promise<Date> | null = null;

async function requestPasswordChange(password: string): Promise<Date> {
  const { sessionsValidSince, ...grant } = await callFunction(setPasswordContract, {
    password,
    pushToken: listRegisteredTokens().at(-1),
  });
  await startGrantedSession(grant);
  return sessionsValidSince;
}

export async function setPassword(password: string): Promise<void> {
  ownChange = requestPasswordChange(password);
  await ownChange;
}

/** Signs out, unless this device made the change at `sessionsValidSince` and so has a new session. */
export async function endRevokedSession(sessionsValidSince: Date): Promise<void> {
  // The member document can arrive before the response of the call that changed it.
  const [outcome] = await Promise.allSettled([ownChange]);
  if (outcome.status === 'fulfilled' && outcome.value !== null && outcome.value >= sessionsValidSince) return;
  await signOut();
  showToast(t('auth.password.sessionRevoked'), 'error');
}
