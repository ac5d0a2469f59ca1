import { z } from 'zod';
import { create } from 'zustand';

import { getServices } from '@/lib/services';
import type { PushPermission, PushService } from '@/lib/services/pushService';
import { defineDeviceValue, useStoredValue } from '@/lib/storage/storedValue';
import type { PushPayload } from '@domain/notifications/push';

interface PushState {
  /** `null` until the system has answered, and when push is unavailable. */
  permission: PushPermission | null;
  /** The member and token that this launch has sent to the server. */
  registrationKey: string | null;
  focusedConversationId: string | null;
  banner: PushPayload | null;
}

export const usePushStore = create<PushState>(() => ({
  permission: null,
  registrationKey: null,
  focusedConversationId: null,
  banner: null,
}));

/** Stored, so that a tap is handled offline and when signed out. */
export const hasPushSender = defineDeviceValue('hasPushSender', z.boolean(), false);

/** `null` unless both the device and the server support push. */
export function usePushService(): PushService | null {
  return useStoredValue(hasPushSender) ? getServices().pushService : null;
}
