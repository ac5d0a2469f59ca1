import type { PushData, PushDevice, PushPayload } from '@domain/notifications/push';

import type { Unsubscribe } from '../backend/backend';

/** `requestable` means that the system would show its prompt; `denied` can only change in Settings. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

export interface PushTap {
  /** The system can report one tap more than once, also after a restart. */
  notificationId: string;
  data: PushData;
}

/** What the system does with a push that arrives in the foreground: drop it, or list it silently. */
export type ForegroundPresentation = 'none' | 'list';

export interface PushService {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Resolves to this device's token. */
  register: () => Promise<PushDevice>;
  /** Asks the system to stop delivering to this device until the next `register`. */
  revokeToken: () => Promise<void>;
  onTokenChange: (handler: (device: PushDevice) => void) => Unsubscribe;
  /** Also reports the tap that launched the app. */
  onTap: (handler: (tap: PushTap) => void) => Unsubscribe;
  /** Replaces the previous handler. */
  onForegroundPush: (handler: (payload: PushPayload) => ForegroundPresentation) => Unsubscribe;
  /** Removes a conversation's pushes from the system's notification list. */
  dismissConversationPushes: (conversationId: string) => Promise<void>;
}
