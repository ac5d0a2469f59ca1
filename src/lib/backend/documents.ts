import type { CollectionDefinition, QuerySpec, StoredDocument } from '@domain/collection';
import { idSchema } from '@domain/fields';

import { getErrorCode } from '../errors';
import { logError } from '../logging';
import { getServices } from '../services';
import type { Unsubscribe } from './backend';

const parsedDocuments = new WeakMap<StoredDocument, StoredDocument | null>();

/** A malformed document is logged and treated as missing, so that it cannot blank a screen. */
export function parseDocument<Model extends StoredDocument>(
  { path, schema }: CollectionDefinition<Model>,
  document: StoredDocument | null,
): Model | null {
  if (document === null) return null;
  if (!parsedDocuments.has(document)) {
    const { data = null, error } = schema.safeParse(document);
    if (error !== undefined) logError(`Parsing ${path}/${document.id}`, error);
    parsedDocuments.set(document, data);
  }
  return parsedDocuments.get(document) as Model | null;
}

function parseDocuments<Model extends StoredDocument>(
  spec: QuerySpec<Model>,
  documents: StoredDocument[],
): Model[] {
  return documents.flatMap((document) => parseDocument(spec.collection, document) ?? []);
}

/** Reports only server-confirmed results: an offline snapshot can be empty or partial. */
export function subscribeToQuery<Model extends StoredDocument>(
  spec: QuerySpec<Model>,
  onResult: (documents: Model[], isPageFull: boolean) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  return getServices().backend.subscribeToQuery(spec, {
    onSnapshot(documents, isFromCache) {
      if (!isFromCache) onResult(parseDocuments(spec, documents), documents.length >= spec.limit);
    },
    onError,
  });
}

/** Reports only server-confirmed results, and `null` for a document that is missing or closed to the member. */
export function subscribeToDocument<Model extends StoredDocument>(
  collection: CollectionDefinition<Model>,
  documentId: string,
  onResult: (document: Model | null) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  if (!idSchema.safeParse(documentId).success) {
    onResult(null);
    return () => undefined;
  }
  return getServices().backend.subscribeToDocument(`${collection.path}/${documentId}`, {
    onSnapshot(document, isFromCache) {
      if (!isFromCache) onResult(parseDocument(collection, document));
    },
    onError: (error) => (getErrorCode(error) === 'permission-denied' ? onResult(null) : onError(error)),
  });
}

export async function fetchQuery<Model extends StoredDocument>(spec: QuerySpec<Model>): Promise<Model[]> {
  return parseDocuments(spec, await getServices().backend.fetchQuery(spec));
}

export async function fetchDocument<Model extends StoredDocument>(
  collection: CollectionDefinition<Model>,
  documentId: string,
): Promise<Model | null> {
  return parseDocument(
    collection,
    await getServices().backend.fetchDocument(`${collection.path}/${documentId}`),
  );
}
