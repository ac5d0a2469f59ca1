import { randomUUID } from 'expo-crypto';

import { isOffline, retryConnection } from '@/lib/connection';
import { messageBodySchema } from '@domain/chat/message';

import type { OutboxEntry } from '../core/outboxEntry';
import { getDraftImage, getDraftText } from '../store/drafts';
import { getOutbox } from '../store/outboxStore';

/** Moves the draft into the outbox. It reads the stored draft, so the second tap of a double tap finds none. */
export async function sendDraft(senderId: string, conversationId: string): Promise<void> {
  const draftText = getDraftText(conversationId);
  const draftImage = getDraftImage(conversationId);
  const body = messageBodySchema.parse(draftText.getValue());
  const pickedImage = draftImage.getValue();
  if (body === '' && pickedImage === null) return;
  await Promise.all([
    getOutbox(senderId).enqueueEntry({
      clientMessageId: randomUUID(),
      conversationId,
      body,
      pickedImage,
      imageUrl: null,
      queuedAt: new Date(),
      status: 'queued',
    }),
    draftText.removeValue(),
    draftImage.removeValue(),
  ]);
}

export function retryMessage(senderId: string, entry: OutboxEntry): void {
  if (isOffline()) retryConnection();
  getOutbox(senderId).retryEntry(entry);
}
