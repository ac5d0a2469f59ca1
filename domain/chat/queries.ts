import { PAGE_SIZE, type QuerySpec } from '../collection';
import { conversationCollection, MAX_GROUP_SIZE, type Conversation } from './conversation';
import { getMessageCollection, messageSchema, type Message } from './message';
import { getParticipantCollection, participantSchema, type Participant } from './participant';

export const MESSAGE_PAGE_SIZE = 30;
const BATCH_SIZE = 100;

const messageCollectionGroup = { path: 'messages', schema: messageSchema, isGroup: true };
const participantCollectionGroup = { path: 'participants', schema: participantSchema, isGroup: true };

export function buildConversationsQuery(memberId: string): QuerySpec<Conversation> {
  return {
    collection: conversationCollection,
    filters: [['participantIds', 'array-contains', memberId]],
    orderBy: [['lastActivityAt', 'desc']],
    limit: PAGE_SIZE,
  };
}

export function buildAbandonedConversationsQuery(): QuerySpec<Conversation> {
  return { collection: conversationCollection, filters: [['participantIds', '==', []]], limit: BATCH_SIZE };
}

export function buildNewestMessagesQuery(conversationId: string): QuerySpec<Message> {
  return {
    collection: getMessageCollection(conversationId),
    orderBy: [
      ['createdAt', 'desc'],
      ['__name__', 'desc'],
    ],
    limit: MESSAGE_PAGE_SIZE,
  };
}

export function buildOlderMessagesQuery(
  conversationId: string,
  cursorCreatedAt: Date,
  cursorMessageId: string,
): QuerySpec<Message> {
  return { ...buildNewestMessagesQuery(conversationId), startAfter: [cursorCreatedAt, cursorMessageId] };
}

export function buildRecentTombstonesQuery(conversationId: string): QuerySpec<Message> {
  return {
    collection: getMessageCollection(conversationId),
    filters: [['deletedAt', '>', new Date(0)]],
    orderBy: [['deletedAt', 'desc']],
    limit: MESSAGE_PAGE_SIZE,
  };
}

export function buildSentMessageQuery(
  conversationId: string,
  senderId: string,
  clientMessageId: string,
): QuerySpec<Message> {
  return {
    collection: getMessageCollection(conversationId),
    filters: [
      ['clientMessageId', '==', clientMessageId],
      ['senderId', '==', senderId],
    ],
    limit: 1,
  };
}

/** Includes conversations that she has left. */
export function buildMemberMessagesQuery(memberId: string): QuerySpec<Message> {
  return {
    collection: messageCollectionGroup,
    filters: [['senderId', '==', memberId]],
    orderBy: [['createdAt', 'asc']],
    limit: BATCH_SIZE,
  };
}

export function buildUnreadParticipantsQuery(conversationId: string): QuerySpec<Participant> {
  return {
    collection: getParticipantCollection(conversationId),
    filters: [['unreadCount', '>', 0]],
    limit: MAX_GROUP_SIZE,
  };
}

/** Her participant documents that have unread messages. */
export function buildUnreadConversationsQuery(memberId: string): QuerySpec<Participant> {
  return {
    collection: participantCollectionGroup,
    filters: [
      ['memberId', '==', memberId],
      ['unreadCount', '>', 0],
    ],
    orderBy: [['unreadCount', 'asc']],
    limit: BATCH_SIZE,
  };
}

export function buildMutedConversationsQuery(memberId: string): QuerySpec<Participant> {
  return {
    collection: participantCollectionGroup,
    filters: [
      ['memberId', '==', memberId],
      ['muted', '==', true],
    ],
    orderBy: [['lastReadAt', 'desc']],
    limit: BATCH_SIZE,
  };
}
