import { useMemo } from 'react';

import { subscribeToDocument } from '@/lib/backend/documents';
import { runInBackground } from '@/lib/logging';
import { useIsAuthenticated, useOptionalMember } from '@/lib/session/sessionStore';
import { readCachedResult, writeCachedResult } from '@/lib/storage/resultCache';
import type { CollectionDefinition, StoredDocument } from '@domain/collection';

import { useRemoteValue, type RemoteValue } from './useRemoteValue';

/** Call before opening a list row, so that its detail screen renders at once, also offline. */
export function cacheDocument<Model extends StoredDocument>(
  collection: CollectionDefinition<Model>,
  documentId: string,
  document: Model | null,
): void {
  const path = `${collection.path}/${documentId}`;
  runInBackground(`Caching ${path}`, writeCachedResult(path, document));
}

/** A live document. Its value is `null` when it is missing or closed to the member. */
export function useCachedDocument<Model extends StoredDocument>(
  collection: CollectionDefinition<Model>,
  documentId: string,
): RemoteValue<Model | null> {
  const path = `${collection.path}/${documentId}`;
  const member = useOptionalMember();
  const cacheSchema = useMemo(() => collection.schema.nullable(), [collection.schema]);
  return useRemoteValue({
    valueKey: useIsAuthenticated() ? path : null,
    // A denied listener ends, so a change of role or tier starts a new one.
    subscriptionKey: `${member?.role}/${member?.tier}`,
    cachedValue: readCachedResult(path, cacheSchema),
    subscribeToValue: (onValue, onError) =>
      subscribeToDocument(
        collection,
        documentId,
        (document) => {
          onValue(document);
          cacheDocument(collection, documentId, document);
        },
        onError,
      ),
  });
}
