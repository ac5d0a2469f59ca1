import { useEffect, useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { useIsOffline } from '@/lib/connection';
import { useMember } from '@/lib/session/sessionStore';
import { useStoredValue } from '@/lib/storage/storedValue';
import type { Message } from '@domain/chat/message';

import { getOutbox, outboxEntries } from '../store/outboxStore';
import type { OutboxEntry } from './outboxEntry';
import { getMessageKey, type ThreadMessage } from './threadRows';

/** An acknowledgement can precede the listener's snapshot. These entries keep the bubble on screen between the two. */
function useAcknowledgedEntries(conversationId: string, storedMessages: readonly Message[]): OutboxEntry[] {
  const memberId = useMember().id;
  // A store rather than state: React would render the outbox's removal before a state update.
  const [entryStore] = useState(() => createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] })));
  const { entries } = useStore(entryStore);
  useEffect(
    () =>
      getOutbox(memberId).subscribeToSentEntries((entry) => {
        if (entry.conversationId === conversationId)
          entryStore.setState((state) => ({ entries: [...state.entries, entry] }));
      }),
    [memberId, conversationId, entryStore],
  );
  useEffect(() => {
    const remainingEntries = entries.filter(
      (entry) => !storedMessages.some(({ clientMessageId }) => clientMessageId === entry.clientMessageId),
    );
    if (remainingEntries.length < entries.length) entryStore.setState({ entries: remainingEntries });
  }, [entries, storedMessages, entryStore]);
  return entries;
}

/** Her messages that the conversation's listener has not reported yet, in sending order. */
export function useOutgoingMessages(
  conversationId: string,
  storedMessages: readonly Message[],
): ThreadMessage[] {
  const senderId = useMember().id;
  const isOffline = useIsOffline();
  const queuedEntries = useStoredValue(outboxEntries);
  const acknowledgedEntries = useAcknowledgedEntries(conversationId, storedMessages);

  return useMemo(() => {
    const convertEntry = (entry: OutboxEntry, status: ThreadMessage['status']): ThreadMessage => ({
      key: getMessageKey(senderId, entry.clientMessageId),
      messageId: null,
      senderId,
      body: entry.body,
      imageUrl: entry.pickedImage?.uri ?? entry.imageUrl,
      createdAt: entry.queuedAt,
      status,
      outboxEntry: status === 'sent' ? null : entry,
    });
    return [
      ...acknowledgedEntries.map((entry) => convertEntry(entry, 'sent')),
      ...queuedEntries
        .filter((entry) => entry.conversationId === conversationId)
        .map((entry) => convertEntry(entry, isOffline || entry.status !== 'queued' ? 'unsent' : 'sending')),
    ];
  }, [senderId, conversationId, isOffline, queuedEntries, acknowledgedEntries]);
}
