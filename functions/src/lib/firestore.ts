import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  FirestoreDataConverter,
  Query,
  QueryDocumentSnapshot,
  QuerySnapshot,
  Transaction,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { ZodError, type ZodType } from 'zod';

import type { CollectionDefinition, QuerySpec, StoredDocument } from '@domain/collection';

/** Precondition: the document exists. */
export function parseDocument<Model>(schema: ZodType<Model>, snapshot: DocumentSnapshot): Model {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

function createConverter<Model extends StoredDocument>({
  schema,
}: CollectionDefinition<Model>): FirestoreDataConverter<Model, Model> {
  return {
    toFirestore: <Data>(model: Data): Data => model,
    fromFirestore: (snapshot) => parseDocument(schema, snapshot),
  };
}

/** A typed collection whose snapshots are parsed by the definition's schema. */
export function getCollection<Model extends StoredDocument>(
  firestore: Firestore,
  collection: CollectionDefinition<Model>,
): CollectionReference<Model, Model> {
  return firestore.collection(collection.path).withConverter(createConverter(collection));
}

export function getReference<Model extends StoredDocument>(
  firestore: Firestore,
  collection: CollectionDefinition<Model>,
  documentId: string,
): DocumentReference<Model, Model> {
  return getCollection(firestore, collection).doc(documentId);
}

function createUnlimitedQuery<Model extends StoredDocument>(
  firestore: Firestore,
  { collection, filters = [], orderBy = [], startAfter }: QuerySpec<Model>,
): Query<Model, Model> {
  let query: Query<Model, Model> = collection.isGroup
    ? firestore.collectionGroup(collection.path).withConverter(createConverter(collection))
    : getCollection(firestore, collection);
  for (const [field, operator, value] of filters) query = query.where(field, operator, value);
  for (const [field, direction] of orderBy) query = query.orderBy(field, direction);
  return startAfter === undefined ? query : query.startAfter(...startAfter);
}

export function createQuery<Model extends StoredDocument>(
  firestore: Firestore,
  spec: QuerySpec<Model>,
): Query<Model, Model> {
  return createUnlimitedQuery(firestore, spec).limit(spec.limit);
}

/** Counts every match; `spec.limit` does not apply. */
export async function countDocuments<Model extends StoredDocument>(
  firestore: Firestore,
  spec: QuerySpec<Model>,
): Promise<number> {
  return (await createUnlimitedQuery(firestore, spec).count().get()).data().count;
}

/** Logs and skips a malformed document, so that it cannot block a job for all the others. */
export function parseSnapshot<Model extends StoredDocument>(snapshot: QuerySnapshot<Model, Model>): Model[] {
  return snapshot.docs.flatMap((document) => {
    try {
      return [document.data()];
    } catch (error) {
      if (!(error instanceof ZodError)) throw error;
      logger.error(`Skipped malformed document ${document.ref.path}.`, error);
      return [];
    }
  });
}

/** Reads documents in one round trip, inside `transaction` if given. A missing document has no entry. */
export async function readDocumentsById<Model extends StoredDocument>(
  firestore: Firestore,
  collection: CollectionDefinition<Model>,
  documentIds: Iterable<string>,
  transaction?: Transaction,
): Promise<Map<string, Model>> {
  const references = [...new Set(documentIds)].map((id) => firestore.collection(collection.path).doc(id));
  if (references.length === 0) return new Map();
  const snapshots = await (transaction?.getAll(...references) ?? firestore.getAll(...references));
  return new Map(
    snapshots
      .filter((snapshot) => snapshot.exists)
      .map((snapshot) => [snapshot.id, parseDocument(collection.schema, snapshot)]),
  );
}

/** Yields every match, in pages of `spec.limit`. */
export async function* iteratePages<Model extends StoredDocument>(
  firestore: Firestore,
  spec: QuerySpec<Model>,
): AsyncGenerator<Model[]> {
  const query = createQuery(firestore, spec);
  let cursor: QueryDocumentSnapshot<Model, Model> | undefined;
  do {
    const snapshot = await (cursor === undefined ? query : query.startAfter(cursor)).get();
    if (!snapshot.empty) yield parseSnapshot(snapshot);
    cursor = snapshot.docs[spec.limit - 1];
  } while (cursor !== undefined);
}

export async function readAllPages<Model extends StoredDocument>(
  firestore: Firestore,
  spec: QuerySpec<Model>,
): Promise<Model[]> {
  const documents: Model[] = [];
  for await (const page of iteratePages(firestore, spec)) documents.push(...page);
  return documents;
}

export async function deleteAllPages<Model extends StoredDocument>(
  firestore: Firestore,
  spec: QuerySpec<Model>,
): Promise<void> {
  for await (const page of iteratePages(firestore, spec)) {
    const batch = firestore.batch();
    for (const { id } of page) batch.delete(getReference(firestore, spec.collection, id));
    await batch.commit();
  }
}
