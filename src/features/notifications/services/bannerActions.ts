import { getMember, useSessionStore } from '@/lib/session/sessionStore';
import type { PushPayload } from '@domain/notifications/push';

import { usePushStore } from '../store/pushStore';

export function isConversationFocused(conversationId: string | null): boolean {
  return conversationId !== null && conversationId === usePushStore.getState().focusedConversationId;
}

/** Shows nothing while locked, to a member other than the recipient, or for the focused conversation. */
export function showBanner(banner: PushPayload): void {
  const { recipientId, conversationId } = banner.data;
  if (recipientId !== getMember()?.id || useSessionStore.getState().isLocked) return;
  if (!isConversationFocused(conversationId)) usePushStore.setState({ banner });
}

export function hideBanner(): void {
  usePushStore.setState({ banner: null });
}
