import { AppState } from 'react-native';
import { z } from 'zod';

import { runInBackground } from '@/lib/logging';
import { openDestination } from '@/lib/routes/pendingDestination';
import type { ForegroundPresentation, PushTap } from '@/lib/services/pushService';
import { getMember, useSessionStore } from '@/lib/session/sessionStore';
import { defineDeviceValue } from '@/lib/storage/storedValue';
import type { PushData, PushPayload } from '@domain/notifications/push';

import { showBanner } from './bannerActions';

const MAX_HANDLED_TAP_COUNT = 100;

/** Stored, because Android repeats the launching tap when it restores the app from the recent apps list. */
const handledTapIds = defineDeviceValue('handledPushTaps', z.array(z.string()), []);

export function openPush({ destination, recipientId }: PushData): void {
  openDestination(destination ?? { type: 'inbox' }, recipientId);
}

export function handleTap({ notificationId, data }: PushTap): void {
  if (handledTapIds.getValue().includes(notificationId)) return;
  openPush(data);
  runInBackground(
    'Storing the handled tap',
    handledTapIds.updateValue((ids) => [notificationId, ...ids].slice(0, MAX_HANDLED_TAP_COUNT)),
  );
}

export function handleForegroundPush(payload: PushPayload): ForegroundPresentation {
  if (payload.data.recipientId !== getMember()?.id) return 'none';
  if (useSessionStore.getState().isLocked || AppState.currentState !== 'active') return 'list';
  // `MessageNotifier` raises the banner of a chat message, with or without a push.
  if (payload.data.category !== 'chat') showBanner(payload);
  return 'none';
}
