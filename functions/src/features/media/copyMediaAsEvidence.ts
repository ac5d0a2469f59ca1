import {
  buildMediaUrl,
  getMediaId,
  mediaCollection,
  mediaContentCollection,
  type Media,
} from '@domain/media/media';
import type { Dependencies } from '@server/lib/dependencies';
import { getCollection, getReference } from '@server/lib/firestore';

import { readMedia, writeMediaDocuments } from './mediaDocuments';

/** Returns the URL of an admin-only copy that outlives the original, or `null` when there is no image. */
export async function copyMediaAsEvidence(
  { firestore, getCurrentTime }: Pick<Dependencies, 'firestore' | 'getCurrentTime'>,
  url: string | null,
): Promise<string | null> {
  if (url === null) return null;
  const content = (await getReference(firestore, mediaContentCollection, getMediaId(url)).get()).data();
  return firestore.runTransaction(async (transaction) => {
    const media = await readMedia(firestore, transaction, url);
    if (media === undefined || content === undefined) return null;
    const evidence: Media = {
      id: getCollection(firestore, mediaCollection).doc().id,
      ownerId: media.ownerId,
      purpose: 'evidence',
      conversationId: null,
      createdAt: getCurrentTime(),
      expiresAt: null,
    };
    writeMediaDocuments(firestore, transaction, evidence, content);
    return buildMediaUrl(evidence.id);
  });
}
