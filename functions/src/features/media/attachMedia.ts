import type { Transaction } from 'firebase-admin/firestore';

import {
  isMediaAvailable,
  mediaCollection,
  mediaContentCollection,
  type Media,
  type UploadPurpose,
} from '@domain/media/media';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import { deleteMediaDocuments, readMedia } from './mediaDocuments';

interface MediaAttachment {
  ownerId: string;
  purpose: UploadPurpose;
  url: string | null;
  previousUrl: string | null;
}

function assertAttachable(
  media: Media | undefined,
  { ownerId, purpose, url }: MediaAttachment,
  now: Date,
): void {
  if (!isMediaAvailable(media, now)) throw createRefusal('image_not_found', `${url} is missing or expired.`);
  if (media.purpose !== purpose || (purpose !== 'cover' && media.ownerId !== ownerId)) {
    throw createRefusal('image_not_allowed', `${url} is not a ${purpose} upload of member ${ownerId}.`);
  }
}

/**
 * Checks that a document may refer to `url`, and returns the writes that keep that image and delete the
 * previous one. Covers are neither owned nor deleted, because duplicated events share one.
 * Precondition: `transaction` has no writes yet.
 */
export async function attachMedia(
  { firestore, getCurrentTime }: Pick<Dependencies, 'firestore' | 'getCurrentTime'>,
  transaction: Transaction,
  attachment: MediaAttachment,
): Promise<() => void> {
  const { url, previousUrl } = attachment;
  if (url === previousUrl) return () => undefined;
  const media = await readMedia(firestore, transaction, url);
  if (url !== null) assertAttachable(media, attachment, getCurrentTime());
  const previousMedia = await readMedia(firestore, transaction, previousUrl);

  return () => {
    if (media !== undefined && media.expiresAt !== null) {
      transaction.update(getReference(firestore, mediaCollection, media.id), { expiresAt: null });
      transaction.update(getReference(firestore, mediaContentCollection, media.id), { expiresAt: null });
    }
    if (previousMedia !== undefined && previousMedia.purpose !== 'cover') {
      deleteMediaDocuments(firestore, transaction, previousMedia.id);
    }
  };
}
