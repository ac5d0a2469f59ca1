import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import type { Message } from '@domain/chat/message';
import { attachMedia } from '@server/features/media';
import type { Dependencies } from '@server/lib/dependencies';

/** Cancels the expiry of the message's upload. */
export async function retainMessageImage(dependencies: Dependencies, message: Message): Promise<void> {
  const { id, senderId: ownerId, imageUrl: url } = message;
  if (url === null) return;
  try {
    await dependencies.firestore.runTransaction(async (transaction) => {
      const attachment = { ownerId, purpose: 'chat', url, previousUrl: null } as const;
      const writeAttachment = await attachMedia(dependencies, transaction, attachment);
      writeAttachment();
    });
  } catch (error) {
    // A refusal is permanent, so a redelivery would only delay the message.
    if (!(error instanceof HttpsError)) throw error;
    logger.warn(`Message ${id} has no usable image at ${url}.`, error);
  }
}

/** Returns the writes that delete the images of `messages`. Precondition: `transaction` has no writes yet. */
export async function prepareImageDeletion(
  dependencies: Dependencies,
  transaction: Transaction,
  messages: readonly Message[],
): Promise<() => void> {
  const deletions = await Promise.all(
    messages.map(({ senderId: ownerId, imageUrl: previousUrl }) =>
      attachMedia(dependencies, transaction, { ownerId, purpose: 'chat', url: null, previousUrl }),
    ),
  );
  return () => deletions.forEach((deleteImage) => deleteImage());
}
