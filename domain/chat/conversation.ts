import { z } from 'zod';

import { defineCollection } from '../collection';
import { idSchema, instantSchema, makeNullable } from '../fields';
import { messageSchema, type Message } from './message';

/** Includes the owner. Each message costs one write per participant. */
export const MAX_GROUP_SIZE = 100;
const MAX_PREVIEW_LENGTH = 140;

/** `text` is empty for a tombstone and for an image without a caption. */
const messagePreviewSchema = messageSchema
  .pick({ id: true, senderId: true, createdAt: true })
  .extend({ text: z.string(), isDeleted: z.boolean() });
type MessagePreview = z.infer<typeof messagePreviewSchema>;

export const conversationKindSchema = z.enum(['private', 'group']);

export const conversationSchema = z.object({
  id: idSchema,
  kind: conversationKindSchema,
  name: makeNullable(z.string()),
  createdBy: idSchema,
  createdAt: instantSchema,
  /** In order of joining. */
  participantIds: z.array(idSchema),
  /** Both members of a private conversation, also after one has left. Empty for a group. */
  pairIds: z.array(idSchema).default([]),
  lastMessage: makeNullable(messagePreviewSchema),
  lastActivityAt: instantSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;
export const conversationCollection = defineCollection('conversations', conversationSchema);

export function isReadOnly({ participantIds }: Conversation): boolean {
  return participantIds.length < 2;
}

/** The creator, and after she leaves the longest-standing participant. `null` for a private conversation. */
export function getGroupOwnerId({ kind, participantIds }: Conversation): string | null {
  return kind === 'group' ? (participantIds[0] ?? null) : null;
}

/** The other member of a private conversation. `null` for a group. */
export function getPeerId({ pairIds }: Conversation, memberId: string): string | null {
  return pairIds.find((id) => id !== memberId) ?? null;
}

/** Opening a private conversation does not show it to the other member. Its first message does. */
export function isListedFor({ kind, lastMessage, createdBy }: Conversation, memberId: string): boolean {
  return kind === 'group' || lastMessage !== null || createdBy === memberId;
}

/** One short line, cut between code points. */
export function abbreviateText(text: string, maxLength = MAX_PREVIEW_LENGTH): string {
  const characters = Array.from(text.replace(/\s+/g, ' ').trim());
  const ellipsis = characters.length > maxLength ? '…' : '';
  return characters.slice(0, maxLength).join('') + ellipsis;
}

export function createMessagePreview(message: Message): MessagePreview {
  return {
    id: message.id,
    senderId: message.senderId,
    createdAt: message.createdAt,
    text: abbreviateText(message.body),
    isDeleted: message.deletedAt !== null,
  };
}
