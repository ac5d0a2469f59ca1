import { useRef, useState } from 'react';
import { z } from 'zod';

import { useMutation, type Mutation } from '@/hooks/useMutation';
import { useRemoteValue, type RemoteValue } from '@/hooks/useRemoteValue';
import { runInBackground } from '@/lib/logging';
import { useIsAuthenticated } from '@/lib/session/sessionStore';
import { readCachedResult, writeCachedResult } from '@/lib/storage/resultCache';
import { getMessageCollection, messageSchema } from '@domain/chat/message';
import { MESSAGE_PAGE_SIZE } from '@domain/chat/queries';

import { createHistory, MessageFeed, type MessageHistory } from '../services/MessageFeed';

/** The newest page is kept on the device. Precondition: `conversationId` is constant while mounted. */
export function useMessageHistory(
  conversationId: string,
): RemoteValue<MessageHistory> & { olderPageLoad: Mutation } {
  const cacheKey = getMessageCollection(conversationId).path;
  const feedRef = useRef<MessageFeed | null>(null);
  const [cachedValue] = useState(() => {
    const cachedPage = readCachedResult(cacheKey, z.array(messageSchema));
    return cachedPage && createHistory(cachedPage);
  });

  const remoteHistory = useRemoteValue<MessageHistory>({
    valueKey: useIsAuthenticated() ? cacheKey : null,
    cachedValue,
    subscribeToValue(onValue, onError) {
      function handleHistory(history: MessageHistory): void {
        onValue(history);
        const newestPage = history.messages.slice(-MESSAGE_PAGE_SIZE).reverse();
        runInBackground(`Caching ${cacheKey}`, writeCachedResult(cacheKey, newestPage));
      }
      const feed = new MessageFeed(conversationId, handleHistory, onError);
      feedRef.current = feed;
      return () => feed.closeFeed();
    },
  });
  const olderPageLoad = useMutation(async () => feedRef.current?.loadOlderMessages(), {
    errorDisplay: 'inline',
  });
  return { ...remoteHistory, olderPageLoad };
}
