import { useMemo } from 'react';

import { useBlockedMemberIds } from '@/features/moderation';
import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useMember } from '@/lib/session/sessionStore';
import { countUnreadMessages } from '@domain/chat/participant';
import { buildUnreadConversationsQuery } from '@domain/chat/queries';

interface UnreadState {
  conversationId: string;
  unreadCount: number;
  muted: boolean;
}

/** One entry per conversation with unread messages. */
export function useUnreadStates(): UnreadState[] {
  const { items } = useCachedQuery(buildUnreadConversationsQuery(useMember().id), 'unreadConversations');
  const blockedMemberIds = useBlockedMemberIds();
  return useMemo(
    () =>
      items.map((participant) => ({
        conversationId: participant.conversationId,
        unreadCount: countUnreadMessages(participant, blockedMemberIds),
        muted: participant.muted,
      })),
    [items, blockedMemberIds],
  );
}
