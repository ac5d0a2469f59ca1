import type { DeviceToken, PushPayload } from '@domain/notifications/push';

export interface PushService {
  /** Sends `payload` to each device, and returns the tokens that the platform reported as unregistered. */
  send: (
    memberId: string,
    payload: PushPayload,
    devices: readonly DeviceToken[],
  ) => Promise<{ invalidTokens: string[] }>;
}
