import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import { isOffline, retryConnection } from '@/lib/connection';
import { requestConfirmation } from '@/lib/overlays/confirmation';
import { messageBodySchema } from '@domain/chat/message';

import type { OutboxEntry } from '../core/outboxEntry';
import { clearSentDraft, getDraft } from '../store/drafts';
import { getOutbox } from '../store/outboxStore';

/** Moves the draft into the outbox. It reads the stored draft, so the second tap of a double tap finds none. */
export async function sendDraft(senderId: string, conversationId: string): Promise<void> {
  const { text, image: pickedImage } = getDraft(conversationId);
  const body = messageBodySchema.parse(text);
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
    clearSentDraft(conversationId),
  ]);
}

export function retryMessage(senderId: string, entry: OutboxEntry): void {
  if (isOffline()) retryConnection();
  getOutbox(senderId).retryEntry(entry);
}

export function confirmMessageDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: t('chat.unsent.discardTitle'),
    message: t('chat.unsent.discardMessage'),
    confirmLabel: t('chat.unsent.discard'),
    isDestructive: true,
  });
}
