import { useEffect, type ReactNode } from 'react';

import { runAfterPaint } from '@/lib/afterPaint';
import type { Unsubscribe } from '@/lib/backend/backend';
import { callFunction } from '@/lib/backend/callFunction';
import { useIsOffline } from '@/lib/connection';
import { runInBackground } from '@/lib/logging';
import type { PushService } from '@/lib/services/pushService';
import { useIsAuthenticated } from '@/lib/session/sessionStore';
import { getCapabilitiesContract } from '@domain/capabilities/contracts';

import { useDeviceRegistration } from '../core/useDeviceRegistration';
import { handleForegroundPush, handleTap } from '../services/pushHandlers';
import { hasPushSender, usePushService } from '../store/pushStore';

async function refreshPushCapability(): Promise<void> {
  const { hasPush } = await callFunction(getCapabilitiesContract, {});
  if (hasPush !== hasPushSender.getValue()) await hasPushSender.setValue(hasPush);
}

function PushListener({ pushService }: { pushService: PushService }): null {
  useDeviceRegistration(pushService);
  useEffect(() => {
    let subscriptions: Unsubscribe[] = [];
    // Subscribing evaluates the notifications library, which must not delay the first frame.
    const cancelTask = runAfterPaint(() => {
      subscriptions = [pushService.onForegroundPush(handleForegroundPush), pushService.onTap(handleTap)];
    });
    return () => {
      cancelTask();
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [pushService]);
  return null;
}

/** Registers the device and handles pushes, once the server has reported that it can send them. */
export function PushController(): ReactNode {
  const pushService = usePushService();
  const isOffline = useIsOffline();
  const isConnected = useIsAuthenticated() && !isOffline;
  useEffect(() => {
    if (isConnected) runInBackground('Reading the push capability', refreshPushCapability());
  }, [isConnected]);
  return pushService && <PushListener pushService={pushService} />;
}
