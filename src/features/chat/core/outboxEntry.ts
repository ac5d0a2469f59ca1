import { z } from 'zod';

import { pickedImageSchema } from '@/lib/services/mediaStore';
import { messageSchema } from '@domain/chat/message';
import { instantSchema } from '@domain/fields';

export const outboxEntrySchema = messageSchema
  .pick({ clientMessageId: true, conversationId: true, body: true, imageUrl: true })
  .extend({
    /** Its upload sets `imageUrl`. */
    pickedImage: pickedImageSchema.nullable(),
    queuedAt: instantSchema,
    /** `failed` is retried automatically. `refused` waits for the member, and later entries overtake it. */
    status: z.enum(['queued', 'failed', 'refused']),
    /** The server's reason in her language, such as the upload limit. Security rules give none. */
    refusalMessage: z.string().optional(),
  });
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
