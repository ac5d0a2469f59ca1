import type { Firestore, Transaction } from 'firebase-admin/firestore';

import {
  getMediaId,
  mediaCollection,
  mediaContentCollection,
  type Media,
  type MediaContent,
} from '@domain/media/media';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference } from '@server/lib/firestore';

export async function readMedia(
  firestore: Firestore,
  transaction: Transaction,
  url: string | null,
): Promise<Media | undefined> {
  if (url === null) return undefined;
  return (await transaction.get(getReference(firestore, mediaCollection, getMediaId(url)))).data();
}

export function writeMediaDocuments(
  firestore: Firestore,
  transaction: Transaction,
  media: Media,
  { mimeType, bytes }: Pick<MediaContent, 'mimeType' | 'bytes'>,
): void {
  const { id, expiresAt } = media;
  transaction.set(getReference(firestore, mediaCollection, id), media);
  transaction.set(getReference(firestore, mediaContentCollection, id), { id, mimeType, bytes, expiresAt });
}

export function deleteMediaDocuments(firestore: Firestore, transaction: Transaction, mediaId: string): void {
  transaction.delete(getReference(firestore, mediaCollection, mediaId));
  transaction.delete(getReference(firestore, mediaContentCollection, mediaId));
}

/** Does nothing when `url` is `null` or its image is already deleted. */
export async function deleteMedia(
  { firestore }: Pick<Dependencies, 'firestore'>,
  url: string | null,
): Promise<void> {
  if (url === null) return;
  await firestore.runTransaction((transaction) =>
    Promise.resolve(deleteMediaDocuments(firestore, transaction, getMediaId(url))),
  );
}
