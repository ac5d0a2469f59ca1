import { useEffect, useState } from 'react';

import { useCachedDocument } from '@/hooks/useCachedDocument';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { callFunction } from '@/lib/backend/callFunction';
import { useIsOffline } from '@/lib/connection';
import { logError } from '@/lib/logging';
import { useMember } from '@/lib/session/sessionStore';
import { markConversationReadContract } from '@domain/chat/contracts';
import type { Message } from '@domain/chat/message';
import { getParticipantCollection } from '@domain/chat/participant';

import type { UnreadRange } from './threadRows';

/** Keeps one request in flight. Of the messages that arrive meanwhile, only the newest is reported. */
function createReadReporter(conversationId: string): (messageId: string) => void {
  let newestMessageId = '';
  let requestQueue = Promise.resolve();
  return (messageId) => {
    newestMessageId = messageId;
    requestQueue = requestQueue
      .then(async () => {
        if (messageId === newestMessageId)
          await callFunction(markConversationReadContract, { conversationId, messageId });
      })
      .catch((error: unknown) => logError(`Marking conversation ${conversationId} as read`, error));
  };
}

/**
 * Marks the thread as read while she can see it, and returns what was unread when it opened.
 * `liveMessages` is `null` until the server has answered.
 */
export function useReadState(
  conversationId: string,
  liveMessages: readonly Message[] | null,
): UnreadRange | null {
  const memberId = useMember().id;
  const participant = useCachedDocument(getParticipantCollection(conversationId), memberId);
  const lastReadAt = participant.isLive ? participant.value?.lastReadAt : undefined;

  const [unreadRange, setUnreadRange] = useState<UnreadRange | null>(null);
  if (unreadRange === null && lastReadAt !== undefined && liveMessages !== null)
    setUnreadRange({ lastReadAt, newestCreatedAt: liveMessages.at(-1)?.createdAt ?? lastReadAt });

  const isScreenVisible = useIsScreenVisible();
  const canReport = !useIsOffline() && isScreenVisible;
  const hasUnreadMessages =
    lastReadAt !== undefined &&
    (participant.value?.unreadCount !== 0 ||
      liveMessages?.some(({ senderId, createdAt }) => senderId !== memberId && createdAt > lastReadAt));
  const readMessageId = canReport && hasUnreadMessages ? liveMessages?.at(-1)?.id : undefined;

  const [reportRead] = useState(() => createReadReporter(conversationId));
  useEffect(() => {
    if (readMessageId !== undefined) reportRead(readMessageId);
  }, [readMessageId, reportRead]);
  return unreadRange;
}
