import { useMemo, useState } from 'react';
import { z } from 'zod';

import { subscribeToQuery } from '@/lib/backend/documents';
import { runInBackground } from '@/lib/logging';
import { useIsAuthenticated } from '@/lib/session/sessionStore';
import { readCachedResult, writeCachedResult } from '@/lib/storage/resultCache';
import type { QuerySpec, StoredDocument } from '@domain/collection';

import { useRemoteValue, type LoadState } from './useRemoteValue';

export interface QueryResult<Item> extends LoadState {
  items: readonly Item[];
  isLive: boolean;
  hasMore: boolean;
  loadMore: () => void;
}

interface QueryPages<Model> {
  items: Model[];
  /** Zero when the last page is not full. */
  fullPageCount: number;
}

const NO_ITEMS: never[] = [];

/**
 * A live, paginated query. With a `cacheKey`, its first page is kept on the device and shown until the
 * server answers. One listener with a growing limit covers all pages, so no row is missed or repeated.
 */
export function useCachedQuery<Model extends StoredDocument>(
  spec: QuerySpec<Model>,
  cacheKey: string | null,
  isEnabled = true,
): QueryResult<Model> {
  const { path, schema } = spec.collection;
  const specKey = JSON.stringify({ ...spec, collection: path });
  const valueKey = cacheKey ?? specKey;
  const [paging, setPaging] = useState({ valueKey, pageCount: 1 });
  const pageCount = paging.valueKey === valueKey ? paging.pageCount : 1;
  const cacheSchema = useMemo(() => z.array(schema), [schema]);
  const cachedItems = cacheKey === null ? undefined : readCachedResult(cacheKey, cacheSchema);

  const { value, ...loadState } = useRemoteValue<QueryPages<Model>>({
    valueKey: useIsAuthenticated() && isEnabled ? valueKey : null,
    subscriptionKey: specKey + pageCount,
    cachedValue: cachedItems && { items: cachedItems, fullPageCount: 0 },
    subscribeToValue: (onValue, onError) =>
      subscribeToQuery(
        { ...spec, limit: spec.limit * pageCount },
        (items, isPageFull) => {
          onValue({ items, fullPageCount: isPageFull ? pageCount : 0 });
          if (cacheKey !== null)
            runInBackground(`Caching ${cacheKey}`, writeCachedResult(cacheKey, items.slice(0, spec.limit)));
        },
        onError,
      ),
  });

  const fullPageCount = value?.fullPageCount ?? 0;
  return {
    ...loadState,
    items: value?.items ?? NO_ITEMS,
    hasMore: fullPageCount > 0,
    loadMore() {
      if (fullPageCount === pageCount) setPaging({ valueKey, pageCount: pageCount + 1 });
    },
  };
}
