import { SchedulableTriggerInputTypes, scheduleNotificationAsync } from 'expo-notifications';

import type { PushService } from '@/lib/services/pushService';
import { devicePushService } from '@/platform/push';
import { ANDROID_CHANNEL_ID } from '@domain/notifications/push';

import { fakeTokenService, simulatesBackground } from './fakeDevice';
import type { PushReceiver } from './subscribeToPushes';
import { usePushReceiver } from './usePushReceiver';

/** A suspended app cannot listen for sends, so the notification is scheduled while it still runs. */
const BACKGROUND_DELAY_SECONDS = 10;

export const BACKGROUND_MODE_HINT = `Waits ${BACKGROUND_DELAY_SECONDS} seconds, so you can leave or quit the app`;

/** On a phone, permission, display and taps are the real ones. */
export const fakePushService: PushService | null = devicePushService && {
  ...devicePushService,
  ...fakeTokenService,
};

const postLocalNotification: PushReceiver = ({ id, payload }) =>
  scheduleNotificationAsync({
    identifier: id,
    content: payload,
    trigger: simulatesBackground.getValue()
      ? {
          channelId: ANDROID_CHANNEL_ID,
          type: SchedulableTriggerInputTypes.TIME_INTERVAL,
          seconds: BACKGROUND_DELAY_SECONDS,
        }
      : { channelId: ANDROID_CHANNEL_ID },
  });

export function FakePushHost(): null {
  usePushReceiver(postLocalNotification);
  return null;
}
