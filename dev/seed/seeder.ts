import type { Firestore } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@domain/arrays';
import type { CollectionDefinition, StoredDocument } from '@domain/collection';
import type { Member } from '@domain/members/member';
import { writeMember } from '@server/features/members';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference } from '@server/lib/firestore';

const WRITE_BATCH_SIZE = 250;

export type Seeder = (dependencies: Dependencies) => Promise<void>;

export async function writeDocuments<Model extends StoredDocument>(
  firestore: Firestore,
  collection: CollectionDefinition<Model>,
  documents: readonly Model[],
): Promise<void> {
  for (const chunk of splitIntoChunks(documents, WRITE_BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const document of chunk) batch.set(getReference(firestore, collection, document.id), document);
    await batch.commit();
  }
}

/** Writes members together with their profiles. */
export async function writeMembers(firestore: Firestore, members: readonly Member[]): Promise<void> {
  for (const chunk of splitIntoChunks(members, WRITE_BATCH_SIZE)) {
    await firestore.runTransaction((transaction) => {
      for (const member of chunk) writeMember(firestore, transaction, member);
      return Promise.resolve();
    });
  }
}
