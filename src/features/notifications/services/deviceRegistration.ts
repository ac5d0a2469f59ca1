import { z } from 'zod';

import { callFunction } from '@/lib/backend/callFunction';
import { isOffline } from '@/lib/connection';
import { runInBackground } from '@/lib/logging';
import type { PushService } from '@/lib/services/pushService';
import { getMember } from '@/lib/session/sessionStore';
import { defineDeviceValue } from '@/lib/storage/storedValue';
import { registerDeviceTokenContract, removeDeviceTokenContract } from '@domain/notifications/contracts';
import {
  deviceRegistrationSchema,
  type DeviceRegistration,
  type PushDevice,
} from '@domain/notifications/push';

import { usePushStore } from '../store/pushStore';

/** Sign-out waits for this call. */
const REMOVAL_OPTIONS = { timeoutMs: 3000, maxAttemptCount: 1 };

/** Every registration that the server may hold for this device. An entry stays until its removal is confirmed. */
const storedRegistrations = defineDeviceValue(
  'pushRegistrations',
  z.record(z.string(), deviceRegistrationSchema),
  {},
);

async function removeRegistrations(isObsolete: (registration: DeviceRegistration) => boolean): Promise<void> {
  for (const [registrationKey, registration] of Object.entries(storedRegistrations.getValue())) {
    if (!isObsolete(registration)) continue;
    await callFunction(removeDeviceTokenContract, registration, REMOVAL_OPTIONS);
    await storedRegistrations.updateValue(({ [registrationKey]: _removed, ...remaining }) => remaining);
  }
}

/** The tokens that this device has registered for the signed-in member. */
export function listRegisteredTokens(): string[] {
  return Object.values(storedRegistrations.getValue()).flatMap(({ memberId, token }) =>
    memberId === getMember()?.id ? [token] : [],
  );
}

/** Completes a sign-out that happened offline, or a session that ended without one. */
export function removeFormerMemberRegistrations(): Promise<void> {
  return removeRegistrations(({ memberId }) => memberId !== getMember()?.id);
}

/** Sends a token once per session, then removes the registrations that it replaces. */
export async function registerDevice(memberId: string, device: PushDevice): Promise<void> {
  const registrationKey = `${memberId}/${device.token}`;
  if (getMember()?.id !== memberId || usePushStore.getState().registrationKey === registrationKey) return;
  const storeRegistration = (): Promise<void> =>
    storedRegistrations.updateValue((entries) => ({
      ...entries,
      [registrationKey]: { memberId, token: device.token },
    }));

  usePushStore.setState({ registrationKey });
  try {
    await storeRegistration();
    await callFunction(registerDeviceTokenContract, device);
  } catch (error) {
    usePushStore.setState({ registrationKey: null });
    throw error;
  }
  // The removal at a sign-out during the call may have reached the server first.
  await storeRegistration();
  await removeRegistrations((entry) => entry.memberId !== getMember()?.id || entry.token !== device.token);
}

/** When the server cannot be told, the token is revoked on the device, and its removal is retried later. */
export async function unregisterDevice(pushService: PushService): Promise<void> {
  try {
    if (!isOffline()) await removeRegistrations(() => true);
  } finally {
    if (Object.keys(storedRegistrations.getValue()).length > 0) {
      runInBackground('Revoking the push token', pushService.revokeToken());
    }
  }
}
