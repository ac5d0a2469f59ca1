import { useEffect } from 'react';

import { useStoredValue } from '@/lib/storage/storedValue';

import { fakeDeviceToken } from './fakeDevice';
import { subscribeToPushes, type PushReceiver } from './subscribeToPushes';

export function usePushReceiver(receivePush: PushReceiver): void {
  const token = useStoredValue(fakeDeviceToken);
  useEffect(() => (token === null ? undefined : subscribeToPushes(token, receivePush)), [token, receivePush]);
}
