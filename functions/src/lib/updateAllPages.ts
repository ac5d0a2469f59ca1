import type { Firestore, UpdateData } from 'firebase-admin/firestore';

import type { QuerySpec, StoredDocument } from '@domain/collection';

import { getReference, iteratePages } from './firestore';

/** Sets `fields` on every match, with one commit per page. */
export async function updateAllPages<Model extends StoredDocument>(
  firestore: Firestore,
  spec: QuerySpec<Model>,
  fields: UpdateData<Model>,
): Promise<void> {
  for await (const page of iteratePages(firestore, spec)) {
    const batch = firestore.batch();
    for (const { id } of page) batch.update(getReference(firestore, spec.collection, id), fields);
    await batch.commit();
  }
}
