import { createElement, type ReactNode } from 'react';
import { z } from 'zod';

import { runInBackground } from '@/lib/logging';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import type { PushService } from '@/lib/services/pushService';
import { useDeviceStorage } from '@/lib/storage/deviceStorage';
import { defineDeviceValue, useStoredValue } from '@/lib/storage/storedValue';

import { recordedPushSchema, type RecordedPush } from '../../functions/push/recordedPush';
import { fakeTokenService, simulatesBackground } from './fakeDevice';
import type { PushReceiver } from './subscribeToPushes';
import { SystemNotification } from './SystemNotification';
import { usePushReceiver } from './usePushReceiver';

const MAX_LISTED_PUSH_COUNT = 20;

export const BACKGROUND_MODE_HINT = 'Shows a system notification even while this page is visible';

const permission = defineDeviceValue(
  'dev/pushPermission',
  z.enum(['granted', 'requestable', 'denied']),
  'requestable',
);
/** Newest first. */
const listedPushes = defineDeviceValue('dev/listedPushes', z.array(recordedPushSchema), []);
/** A tap waits here until the app listens for it. */
const tappedPush = defineDeviceValue('dev/tappedPush', recordedPushSchema.nullable(), null);

let foregroundHandler: Parameters<PushService['onForegroundPush']>[0] | null = null;
let isTerminated = false;

function removePushes(isMatch: (push: RecordedPush) => boolean): Promise<void> {
  return listedPushes.updateValue((pushes) => pushes.filter((push) => !isMatch(push)));
}

/** In a browser, the stand-in also plays the operating system: its prompt, its notification list and its taps. */
export const fakePushService: PushService | null = {
  ...fakeTokenService,
  getPermission: () => Promise.resolve(permission.getValue()),
  async requestPermission() {
    const isAllowed = await requestConfirmation({
      title: 'Allow Mimoza to send you notifications?',
      message: 'This stands in for the system’s permission prompt.',
      confirmLabel: 'Allow',
      cancelLabel: 'Don’t allow',
    });
    // As on Android, a first refusal leaves the permission requestable.
    if (isAllowed) await permission.setValue('granted');
    return permission.getValue();
  },
  onTap(handler) {
    function emitTap(): void {
      const push = tappedPush.getValue();
      if (push === null || isTerminated) return;
      runInBackground('Clearing the tap', tappedPush.removeValue());
      handler({ notificationId: push.id, data: push.payload.data });
    }
    emitTap();
    return useDeviceStorage.subscribe(emitTap);
  },
  onForegroundPush(handler) {
    foregroundHandler = handler;
    return () => (foregroundHandler = null);
  },
  dismissConversationPushes: (conversationId) =>
    removePushes(({ payload }) => payload.data.conversationId === conversationId),
};

const presentPush: PushReceiver = async (push, wasQueued) => {
  const isForeground =
    !wasQueued && !simulatesBackground.getValue() && document.visibilityState === 'visible';
  if (isForeground && foregroundHandler?.(push.payload) === 'none') return;
  await listedPushes.updateValue((pushes) =>
    [push, ...pushes.filter(({ id }) => id !== push.id)].slice(0, MAX_LISTED_PUSH_COUNT),
  );
};

async function tapPush(push: RecordedPush, isColdStart: boolean): Promise<void> {
  isTerminated = isColdStart;
  await Promise.all([removePushes(({ id }) => id === push.id), tappedPush.setValue(push)]);
  if (isColdStart) window.location.assign('/');
}

export function FakePushHost(): ReactNode {
  usePushReceiver(presentPush);
  const [push, ...olderPushes] = useStoredValue(listedPushes);
  if (push === undefined) return null;
  return createElement(SystemNotification, {
    payload: push.payload,
    olderCount: olderPushes.length,
    onTap: (isColdStart) => runInBackground('Tapping a push', tapPush(push, isColdStart)),
    onClear: () => runInBackground('Clearing the pushes', listedPushes.removeValue()),
  });
}
