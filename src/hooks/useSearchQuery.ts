import { useEffect, useMemo } from 'react';

import type { QuerySpec } from '@domain/collection';
import {
  addSearchFilter,
  createSearchPredicate,
  splitSearchWords,
  type SearchableDocument,
} from '@domain/search';

import { useCachedQuery, type QueryResult } from './useCachedQuery';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 200;

/** Filters the loaded rows at once, then shows the server's matches from the whole collection. */
export function useSearchQuery<Model extends SearchableDocument>(
  spec: QuerySpec<Model>,
  searchText: string,
  cacheKey: string | null,
): QueryResult<Model> {
  const searchWords = splitSearchWords(searchText).join(' ');
  const debouncedWords = useDebouncedValue(searchWords, SEARCH_DEBOUNCE_MS);
  const isSearching = searchWords !== '';
  // The empty token lets browsing and searching share one composite index.
  const browseResult = useCachedQuery(addSearchFilter(spec, ''), cacheKey);
  const searchResult = useCachedQuery(
    addSearchFilter(spec, debouncedWords),
    null,
    isSearching && debouncedWords !== '',
  );

  const result = searchResult.isLive ? searchResult : browseResult;
  const items = useMemo(
    () => result.items.filter(createSearchPredicate(searchWords)),
    [result.items, searchWords],
  );

  // The server matches one word, so a page can hold few rows that match them all.
  const needsNextPage = searchResult.hasMore && items.length < spec.limit;
  const { loadMore } = searchResult;
  useEffect(() => {
    if (needsNextPage) loadMore();
  }, [needsNextPage, loadMore]);

  if (!isSearching || items.length > 0 || searchResult.status === 'offline') {
    return { ...result, items, hasMore: isSearching ? searchResult.hasMore : result.hasMore };
  }
  const isSettled = searchWords === debouncedWords && !needsNextPage;
  return { ...searchResult, items, status: isSettled ? searchResult.status : 'loading' };
}
