import type { Message } from '@domain/chat/message';
import { convertToLocalDateTime } from '@domain/time/timeZones';

import type { MessageHistory } from '../services/MessageFeed';
import type { OutboxEntry } from './outboxEntry';

/** What a bubble shows, for a stored message or an outbox entry. */
export interface ThreadMessage extends Pick<Message, 'senderId' | 'body' | 'imageUrl' | 'createdAt'> {
  /** The same before and after the server stores the message. */
  key: string;
  /** `null` until the listener has reported the message. */
  messageId: string | null;
  status: 'sent' | 'sending' | 'unsent' | 'deleted';
  outboxEntry: OutboxEntry | null;
}

export interface MessageRowModel {
  type: 'message';
  key: string;
  message: ThreadMessage;
  /** A run is a sequence of adjacent rows with one sender. */
  isFirstInRun: boolean;
  isLastInRun: boolean;
}

export type ThreadRow =
  MessageRowModel | { type: 'day'; key: string; date: Date } | { type: 'unread'; key: string };

/** The messages that were unread when the thread opened: after `lastReadAt`, up to `newestCreatedAt`. */
export interface UnreadRange {
  lastReadAt: Date;
  newestCreatedAt: Date;
}

interface ThreadContent {
  memberId: string;
  history: MessageHistory;
  outgoingMessages: readonly ThreadMessage[];
  blockedMemberIds: ReadonlySet<string>;
  unreadRange: UnreadRange | null;
  timeZone: string;
}

/** Formatting a date is slow on Hermes, and the rows are rebuilt for every new message. */
const localDateCache = new WeakMap<Date, { timeZone: string; date: string }>();

function getLocalDate(instant: Date, timeZone: string): string {
  const cachedEntry = localDateCache.get(instant);
  if (cachedEntry?.timeZone === timeZone) return cachedEntry.date;
  const { date } = convertToLocalDateTime(instant, timeZone);
  localDateCache.set(instant, { timeZone, date });
  return date;
}

export function getMessageKey(senderId: string, clientMessageId: string): string {
  return `${senderId}/${clientMessageId}`;
}

function convertStoredMessage({
  id,
  clientMessageId,
  deletedAt,
  conversationId,
  ...content
}: Message): ThreadMessage {
  const key = getMessageKey(content.senderId, clientMessageId);
  return {
    ...content,
    key,
    messageId: id,
    status: deletedAt === null ? 'sent' : 'deleted',
    outboxEntry: null,
  };
}

/** The stored message wins over its outbox entry. */
function listVisibleMessages({
  history,
  outgoingMessages,
  blockedMemberIds,
}: ThreadContent): ThreadMessage[] {
  const messagesByKey = new Map<string, ThreadMessage>();
  for (const message of [...history.messages.map(convertStoredMessage), ...outgoingMessages]) {
    if (!messagesByKey.has(message.key) && !blockedMemberIds.has(message.senderId))
      messagesByKey.set(message.key, message);
  }
  return [...messagesByKey.values()];
}

/** `firstUnreadIndex` is the row at which the thread opens, and `null` when nothing was unread. */
export function buildThreadRows(content: ThreadContent): {
  rows: ThreadRow[];
  firstUnreadIndex: number | null;
} {
  const { memberId, history, unreadRange, timeZone } = content;
  const isUnread = ({ senderId, createdAt }: ThreadMessage): boolean =>
    unreadRange !== null &&
    senderId !== memberId &&
    createdAt > unreadRange.lastReadAt &&
    createdAt <= unreadRange.newestCreatedAt;

  const rows: ThreadRow[] = [];
  let markerIndex: number | null = null;
  let currentDay = '';
  for (const message of listVisibleMessages(content)) {
    // An unsent message can be older than the stored ones above it.
    const day = getLocalDate(message.createdAt, timeZone);
    if (day > currentDay) {
      rows.push({ type: 'day', key: day, date: message.createdAt });
      currentDay = day;
    }
    if (markerIndex === null && isUnread(message))
      markerIndex = rows.push({ type: 'unread', key: 'unread' }) - 1;
    const previousRow = rows.at(-1);
    const continuesRun = previousRow?.type === 'message' && previousRow.message.senderId === message.senderId;
    if (continuesRun) previousRow.isLastInRun = false;
    rows.push({ type: 'message', key: message.key, message, isFirstInRun: !continuesRun, isLastInRun: true });
  }

  // The oldest loaded message's separators and sender name depend on its predecessor. It stays hidden
  // until that is loaded, so that a new page never changes the height of a visible row.
  const oldestMessageIndex = rows.findIndex(
    (row) => row.type === 'message' && row.message.messageId !== null,
  );
  const hiddenRowCount = history.hasOlderMessages ? oldestMessageIndex + 1 : 0;
  return {
    rows: rows.slice(hiddenRowCount),
    firstUnreadIndex: markerIndex === null ? null : Math.max(markerIndex - hiddenRowCount, 0),
  };
}
