import type { DeviceToken, PushPayload } from '@domain/notifications/push';

export interface PushService {
  /**
   * Sends `payload` to each device, and returns the tokens that the platform reported as unregistered.
   * expo-notifications reads `payload.data` from the key `body`: an object beside `aps` on iOS, and a JSON
   * string in a data message on Android, whose keys `title` and `message` hold the text.
   */
  send: (
    memberId: string,
    payload: PushPayload,
    devices: readonly DeviceToken[],
  ) => Promise<{ invalidTokens: string[] }>;
}
