import { useCachedQuery, type QueryResult } from '@/hooks/useCachedQuery';
import { splitSearchWords } from '@domain/search';
import type { Order } from '@domain/ticketing/order';
import { buildOrdersOfBuyersQuery, MAX_DISJUNCTION_COUNT } from '@domain/ticketing/queries';

import { useBuyerSearch } from './useBuyerSearch';

interface OrderSearch extends QueryResult<Order> {
  /** More members match than one query can cover, so orders may be missing. */
  isTruncated: boolean;
}

/** Orders hold no name or email, so this finds the members first. Returns `null` for blank `searchText`. */
export function useOrderSearch(eventId: string, searchText: string): OrderSearch | null {
  const isSearching = splitSearchWords(searchText).length > 0;
  const members = useBuyerSearch(searchText);
  const memberIds = members.items.slice(0, MAX_DISJUNCTION_COUNT).map(({ id }) => id);
  const orders = useCachedQuery(
    buildOrdersOfBuyersQuery(eventId, memberIds),
    null,
    isSearching && memberIds.length > 0,
  );
  if (!isSearching) return null;
  if (memberIds.length === 0) return { ...members, items: [], isTruncated: false };
  return { ...orders, isTruncated: members.hasMore || members.items.length > memberIds.length };
}
