import { randomUUID } from 'node:crypto';

import { conversationSchema, type Conversation } from '@domain/chat/conversation';
import { messageSchema, type Message } from '@domain/chat/message';
import { addMilliseconds, DAY_MS, SECOND_MS } from '@domain/time/durations';

/** A group owned by the first participant unless `overrides` say otherwise. */
export function buildConversation(
  overrides: Pick<Conversation, 'participantIds'> & Partial<Conversation>,
): Conversation {
  const createdAt = addMilliseconds(new Date(), -30 * DAY_MS);
  const isPrivate = overrides.kind === 'private';
  return conversationSchema.parse({
    id: randomUUID(),
    kind: 'group',
    name: isPrivate ? null : 'Sunday walkers',
    createdBy: overrides.participantIds[0],
    createdAt,
    pairIds: isPrivate ? overrides.participantIds : [],
    lastActivityAt: overrides.lastMessage?.createdAt ?? createdAt,
    ...overrides,
  });
}

/** It does not change the conversation's preview or unread counts. */
export function buildMessage(
  overrides: Pick<Message, 'conversationId' | 'senderId'> & Partial<Message>,
): Message {
  return messageSchema.parse({
    id: randomUUID(),
    clientMessageId: randomUUID(),
    body: 'See you there.',
    createdAt: new Date(),
    ...overrides,
  });
}

/** "Message 1" to "Message <messageCount>", one second apart and ending just before now. */
export function buildMessageSequence(
  messageCount: number,
  fields: Pick<Message, 'conversationId' | 'senderId'>,
): Message[] {
  const now = new Date();
  return Array.from({ length: messageCount }, (_, index) =>
    buildMessage({
      ...fields,
      body: `Message ${index + 1}`,
      createdAt: addMilliseconds(now, (index - messageCount) * SECOND_MS),
    }),
  );
}
