import { useEffect } from 'react';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useIsOffline } from '@/lib/connection';
import { runInBackground } from '@/lib/logging';
import type { PushService } from '@/lib/services/pushService';
import { registerSignOutTask } from '@/lib/session/sessionActions';
import { useIsAuthenticated, useOptionalMember } from '@/lib/session/sessionStore';
import type { PushDevice } from '@domain/notifications/push';

import {
  registerDevice,
  removeFormerMemberRegistrations,
  unregisterDevice,
} from '../services/deviceRegistration';
import { usePushStore } from '../store/pushStore';

/** Keeps the server's token for this device on the signed-in member. Each return to the app or the network retries. */
export function useDeviceRegistration(pushService: PushService): void {
  const member = useOptionalMember();
  const memberId = member?.id;
  const isAuthenticated = useIsAuthenticated();
  const isAppActive = useIsAppActive();
  const canSync = !useIsOffline() && isAppActive;
  const isGranted = usePushStore((state) => state.permission === 'granted');
  const canRegister = canSync && isGranted && isAuthenticated && member?.status === 'active';

  useEffect(() => registerSignOutTask(() => unregisterDevice(pushService)), [pushService]);
  useEffect(() => () => usePushStore.setState({ registrationKey: null }), [memberId]);

  // The permission can change in Settings while the app is in the background.
  useEffect(() => {
    if (!isAppActive || !isAuthenticated) return;
    runInBackground(
      'Reading the push permission',
      pushService.getPermission().then((permission) => usePushStore.setState({ permission })),
    );
  }, [pushService, isAppActive, isAuthenticated]);

  useEffect(() => {
    if (canSync) runInBackground('Removing the push token', removeFormerMemberRegistrations());
  }, [canSync, memberId]);

  useEffect(() => {
    if (!canRegister || memberId === undefined) return undefined;
    const sendToken = (device: PushDevice): void =>
      runInBackground('Registering the push token', registerDevice(memberId, device));
    runInBackground('Reading the push token', pushService.register().then(sendToken));
    return pushService.onTokenChange(sendToken);
  }, [pushService, canRegister, memberId]);
}
