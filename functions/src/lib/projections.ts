import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';

import type { QuerySpec, StoredDocument } from '@domain/collection';

import { createQuery } from './firestore';

/**
 * Reads only the fields of `schema` from every match, which allows far larger pages than whole documents do.
 * Precondition: `schema` includes the fields of `spec.orderBy`.
 */
export async function readProjections<Model extends StoredDocument, Schema extends z.ZodObject>(
  firestore: Firestore,
  spec: QuerySpec<Model>,
  schema: Schema,
): Promise<z.output<Schema>[]> {
  const query = createQuery(firestore, spec)
    .withConverter(null)
    .select(...Object.keys(schema.shape));
  const projections: z.output<Schema>[] = [];
  let cursor: QueryDocumentSnapshot | undefined;
  do {
    const { docs } = await (cursor === undefined ? query : query.startAfter(cursor)).get();
    for (const document of docs) projections.push(schema.parse({ ...document.data(), id: document.id }));
    cursor = docs[spec.limit - 1];
  } while (cursor !== undefined);
  return projections;
}
