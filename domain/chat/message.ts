import { z } from 'zod';

import { defineCollection, type CollectionDefinition } from '../collection';
import { createParagraphSchema, idSchema, instantSchema, makeNullable, mediaUrlSchema } from '../fields';

/** `firestore.rules` enforces the same limit. */
export const MAX_MESSAGE_LENGTH = 2000;

/** Empty only beside an image. */
export const messageBodySchema = createParagraphSchema(MAX_MESSAGE_LENGTH, 0);

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  senderId: idSchema,
  clientMessageId: idSchema,
  body: z.string(),
  imageUrl: makeNullable(mediaUrlSchema),
  createdAt: instantSchema,
  /** A tombstone has no content. It keeps `clientMessageId`, so that a retry cannot send it again. */
  deletedAt: makeNullable(instantSchema),
});
export type Message = z.infer<typeof messageSchema>;

export function getMessageCollection(conversationId: string): CollectionDefinition<Message> {
  return defineCollection(`conversations/${conversationId}/messages`, messageSchema);
}

type MessagePosition = Pick<Message, 'id' | 'createdAt'>;

/** Oldest first. The id breaks a tie, as it does in Firestore. */
export function compareMessages(left: MessagePosition, right: MessagePosition): number {
  const differenceMs = left.createdAt.getTime() - right.createdAt.getTime();
  return differenceMs || Number(left.id > right.id) - Number(left.id < right.id);
}
