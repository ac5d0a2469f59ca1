import type { Transaction } from 'firebase-admin/firestore';

import { buildMediaUrl, mediaCollection, mediaContentCollection, type Media } from '@domain/media/media';
import type { Dependencies } from '@server/lib/dependencies';
import { getCollection, getReference } from '@server/lib/firestore';

import { readMedia, writeMediaDocuments } from './mediaDocuments';

/**
 * Returns the URL and the writes of an admin-only copy that outlives the original, or `null` without an image.
 * Precondition: `transaction` has no writes yet.
 */
export async function prepareEvidenceCopy(
  { firestore, getCurrentTime }: Pick<Dependencies, 'firestore' | 'getCurrentTime'>,
  transaction: Transaction,
  url: string | null,
): Promise<{ url: string; writeCopy: () => void } | null> {
  const media = await readMedia(firestore, transaction, url);
  if (media === undefined) return null;
  const content = (await transaction.get(getReference(firestore, mediaContentCollection, media.id))).data();
  if (content === undefined) return null;
  const evidence: Media = {
    id: getCollection(firestore, mediaCollection).doc().id,
    ownerId: media.ownerId,
    purpose: 'evidence',
    conversationId: null,
    createdAt: getCurrentTime(),
    expiresAt: null,
  };
  return {
    url: buildMediaUrl(evidence.id),
    writeCopy: () => writeMediaDocuments(firestore, transaction, evidence, content),
  };
}
