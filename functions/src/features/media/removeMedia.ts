import type { removeMediaContract } from '@domain/media/contracts';
import type { Handler } from '@server/lib/callable';
import { createRefusal } from '@server/lib/refusal';

import { deleteMediaDocuments, readMedia } from './mediaDocuments';

export const removeMedia: Handler<typeof removeMediaContract> = async ({ firestore, caller }, { url }) => {
  await firestore.runTransaction(async (transaction) => {
    const media = await readMedia(firestore, transaction, url);
    if (media === undefined) return;
    if (media.ownerId !== caller.id) {
      throw createRefusal('owner_required', `Member ${caller.id} did not upload ${url}.`);
    }
    if (media.expiresAt !== null) deleteMediaDocuments(firestore, transaction, media.id);
  });
  return {};
};
