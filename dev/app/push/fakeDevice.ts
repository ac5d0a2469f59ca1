import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { PushService } from '@/lib/services/pushService';
import { defineDeviceValue } from '@/lib/storage/storedValue';
import { pushDeviceSchema } from '@domain/notifications/push';

export const fakeDeviceToken = defineDeviceValue('dev/pushToken', z.string().nullable(), null);

/** Set in the dev panel. */
export const simulatesBackground = defineDeviceValue('dev/simulatesBackgroundPush', z.boolean(), false);

/** Replaces the part of the service that needs Apple's or Google's push network. */
export const fakeTokenService: Pick<PushService, 'register' | 'revokeToken' | 'onTokenChange'> = {
  async register() {
    await fakeDeviceToken.updateValue((token) => token ?? `fake-${randomUUID()}`);
    return pushDeviceSchema.parse({ token: fakeDeviceToken.getValue(), platform: Platform.OS });
  },
  revokeToken: () => fakeDeviceToken.removeValue(),
  onTokenChange: () => () => undefined,
};
