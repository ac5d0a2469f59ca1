import {
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  unregisterForNotificationsAsync,
  type DevicePushToken,
  type Notification,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import type { PushPermission, PushService } from '@/lib/services/pushService';
import {
  ANDROID_CHANNEL_ID,
  pushDeviceSchema,
  pushPayloadSchema,
  type PushDevice,
  type PushPayload,
} from '@domain/notifications/push';

function parsePermission({ granted, canAskAgain }: NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

function parseDevice(deviceToken: DevicePushToken): PushDevice {
  return pushDeviceSchema.parse({ token: deviceToken.data as unknown, platform: deviceToken.type });
}

/** Android omits the text of a tapped notification that the system itself displayed. */
function parsePayload({ request: { content } }: Notification): PushPayload | undefined {
  return pushPayloadSchema.safeParse({
    title: content.title ?? '',
    body: content.body ?? '',
    data: content.data,
  }).data;
}

/** Android 13 shows the permission prompt only once a channel exists. A repeated call updates the name. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: t('notifications.channelName'),
    importance: AndroidImportance.HIGH,
  });
}

export const devicePushService: PushService | null = {
  getPermission: async () => parsePermission(await getPermissionsAsync()),
  async requestPermission() {
    await createAndroidChannel();
    return parsePermission(await requestPermissionsAsync());
  },
  async register() {
    await createAndroidChannel();
    return parseDevice(await getDevicePushTokenAsync());
  },
  revokeToken: () => unregisterForNotificationsAsync(),
  onTokenChange(handler) {
    const subscription = addPushTokenListener((deviceToken) => handler(parseDevice(deviceToken)));
    return () => subscription.remove();
  },
  onTap(handler) {
    function handleResponse({ notification }: NotificationResponse): void {
      clearLastNotificationResponse();
      const payload = parsePayload(notification);
      if (payload !== undefined)
        handler({ notificationId: notification.request.identifier, data: payload.data });
    }
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
  onForegroundPush(handler) {
    setNotificationHandler({
      handleNotification(notification) {
        const payload = parsePayload(notification);
        return Promise.resolve({
          shouldShowList: payload === undefined || handler(payload) === 'list',
          shouldShowBanner: false,
          shouldPlaySound: false,
          shouldSetBadge: false,
        });
      },
    });
    return () => setNotificationHandler(null);
  },
  async dismissConversationPushes(conversationId) {
    await Promise.all(
      (await getPresentedNotificationsAsync())
        .filter((notification) => parsePayload(notification)?.data.conversationId === conversationId)
        .map(({ request }) => dismissNotificationAsync(request.identifier)),
    );
  },
};
