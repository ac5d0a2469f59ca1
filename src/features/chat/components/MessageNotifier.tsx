import { useEffect, useState, type ReactNode } from 'react';

import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { runInBackground } from '@/lib/logging';
import { useMember, useSessionStore } from '@/lib/session/sessionStore';
import { buildUnreadConversationsQuery } from '@domain/chat/queries';

import { showMessageBanner } from '../services/showMessageBanner';

function UnreadMessageListener(): null {
  const member = useMember();
  const { locale } = useFormatters();
  const participants = useCachedQuery(buildUnreadConversationsQuery(member.id), null).items;
  // An earlier message arrived in the background or under the lock, where the system lists its push.
  const [mountedAt] = useState(() => new Date());
  const [newestTimesByConversation] = useState(() => new Map<string, Date>());

  useEffect(() => {
    for (const { conversationId, muted, unreadMessages } of participants) {
      const message = unreadMessages.at(-1);
      const handledUntil = newestTimesByConversation.get(conversationId) ?? mountedAt;
      if (message === undefined || message.createdAt <= handledUntil) continue;
      newestTimesByConversation.set(conversationId, message.createdAt);
      if (!muted)
        runInBackground('Showing a banner', showMessageBanner(conversationId, message.id, locale, member));
    }
  }, [participants, member, locale, mountedAt, newestTimesByConversation]);
  return null;
}

/** The only source of chat banners. It follows her unread messages, so it needs no push permission or sender. */
export function MessageNotifier(): ReactNode {
  const isLocked = useSessionStore((state) => state.isLocked);
  return useIsAppActive() && !isLocked && <UnreadMessageListener />;
}
