import { useEffect } from 'react';

import { hideBanner } from '@/features/notifications/services/bannerActions';
import { usePushStore } from '@/features/notifications/store/pushStore';
import { useStoredValue } from '@/lib/storage/storedValue';

import { fakeDeviceToken, simulatesBackground } from './fakeDevice';
import { subscribeToPushes, type PushReceiver } from './subscribeToPushes';

export function usePushReceiver(receivePush: PushReceiver): void {
  const token = useStoredValue(fakeDeviceToken);
  useEffect(() => (token === null ? undefined : subscribeToPushes(token, receivePush)), [token, receivePush]);

  // An app that is really in the background raises no banner.
  useEffect(
    () =>
      usePushStore.subscribe(({ banner }) => {
        if (banner !== null && simulatesBackground.getValue()) hideBanner();
      }),
    [],
  );
}
