import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { PushPayload } from '@domain/notifications/push';

const responseListeners = new Set<(response: unknown) => void>();
const tokenListeners = new Set<(token: unknown) => void>();

function createSystemState() {
  return {
    permission: { granted: true, canAskAgain: true },
    token: 'first-token',
    lastResponse: null as unknown,
    presentedNotifications: [] as unknown[],
    handler: null as { handleNotification: (notification: unknown) => Promise<unknown> } | null,
  };
}

/** The operating system's notification state. It survives `restartApp`. */
export const notificationSystem = createSystemState();

export function resetNotificationSystem() {
  Object.assign(notificationSystem, createSystemState());
}

function createSubscriber(listeners: Set<(event: unknown) => void>) {
  return jest.fn((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

/** Both platforms also notify the listeners of a token that was requested. */
function emitToken() {
  const deviceToken = { type: Platform.OS, data: notificationSystem.token };
  tokenListeners.forEach((listener) => listener(deviceToken));
  return deviceToken;
}

/** Replaces expo-notifications. */
export const notificationsModule = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  getPermissionsAsync: jest.fn(async () => notificationSystem.permission),
  requestPermissionsAsync: jest.fn(async () =>
    Object.assign(notificationSystem.permission, { granted: true }),
  ),
  getDevicePushTokenAsync: jest.fn(async () => emitToken()),
  addPushTokenListener: createSubscriber(tokenListeners),
  addNotificationResponseReceivedListener: createSubscriber(responseListeners),
  getLastNotificationResponse: () => notificationSystem.lastResponse,
  clearLastNotificationResponse: () => (notificationSystem.lastResponse = null),
  setNotificationHandler: (handler: typeof notificationSystem.handler) =>
    (notificationSystem.handler = handler),
  getPresentedNotificationsAsync: async () => notificationSystem.presentedNotifications,
  dismissNotificationAsync: jest.fn(async () => undefined),
  scheduleNotificationAsync: jest.fn(async () => 'scheduled'),
  setNotificationChannelAsync: jest.fn(async () => null),
  unregisterForNotificationsAsync: jest.fn(async () => undefined),
};

export function buildSystemNotification(content: PushPayload, identifier = 'push-1') {
  return { date: Date.now(), request: { identifier, content, trigger: { type: 'push' } } };
}

export async function rotateToken(token: string) {
  notificationSystem.token = token;
  await act(async () => emitToken());
}

/** Before the app is launched, this is the tap that launches it. */
export async function tapPush(payload: PushPayload, identifier?: string) {
  const response = { notification: buildSystemNotification(payload, identifier) };
  notificationSystem.lastResponse = response;
  await act(async () => responseListeners.forEach((listener) => listener(response)));
}

/** Resolves to the presentation that the app asked the system for. */
export async function receiveForegroundPush(payload: PushPayload) {
  let behavior: unknown;
  await act(async () => {
    behavior = await notificationSystem.handler!.handleNotification(buildSystemNotification(payload));
  });
  return behavior;
}
