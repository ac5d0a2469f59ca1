import { z } from 'zod';

import { defineCollection, type CollectionDefinition } from '../collection';
import { countSchema, idSchema, instantSchema } from '../fields';
import { compareMessages, messageSchema } from './message';

/** A badge shows "99+" from here on. */
export const MAX_UNREAD_COUNT = 100;

const unreadMessageSchema = messageSchema.pick({ id: true, senderId: true, createdAt: true });
type UnreadMessage = z.infer<typeof unreadMessageSchema>;

/** One member's private state in a conversation. Its id is her member id. */
export const participantSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  memberId: idSchema,
  lastReadAt: instantSchema,
  muted: z.boolean().default(false),
  /** A set rather than a counter, so that repeated and reordered updates give the same result. */
  unreadMessages: z.array(unreadMessageSchema).default([]),
  unreadCount: countSchema,
});
export type Participant = z.infer<typeof participantSchema>;

export function getParticipantCollection(conversationId: string): CollectionDefinition<Participant> {
  return defineCollection(`conversations/${conversationId}/participants`, participantSchema);
}

export function createParticipant(conversationId: string, memberId: string, joinedAt: Date): Participant {
  return participantSchema.parse({ id: memberId, conversationId, memberId, lastReadAt: joinedAt });
}

function setUnreadMessages(participant: Participant, candidates: UnreadMessage[]): Participant {
  const unreadMessages = candidates
    .filter(({ createdAt }) => createdAt > participant.lastReadAt)
    .sort(compareMessages)
    .slice(-MAX_UNREAD_COUNT);
  return { ...participant, unreadMessages, unreadCount: unreadMessages.length };
}

export function addUnreadMessage(
  participant: Participant,
  { id, senderId, createdAt }: UnreadMessage,
): Participant {
  const otherMessages = participant.unreadMessages.filter((message) => message.id !== id);
  return setUnreadMessages(participant, [...otherMessages, { id, senderId, createdAt }]);
}

export function removeUnreadMessages(participant: Participant, messageIds: readonly string[]): Participant {
  const remainingMessages = participant.unreadMessages.filter(({ id }) => !messageIds.includes(id));
  return setUnreadMessages(participant, remainingMessages);
}

/** `lastReadAt` never moves back. */
export function markReadUntil(participant: Participant, readAt: Date): Participant {
  const lastReadAt = readAt > participant.lastReadAt ? readAt : participant.lastReadAt;
  return setUnreadMessages({ ...participant, lastReadAt }, participant.unreadMessages);
}

/** Also omits messages that arrived before their sender was blocked. */
export function countUnreadMessages(participant: Participant, blockedMemberIds: ReadonlySet<string>): number {
  return participant.unreadMessages.filter(({ senderId }) => !blockedMemberIds.has(senderId)).length;
}
