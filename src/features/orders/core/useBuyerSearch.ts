import type { QueryResult } from '@/hooks/useCachedQuery';
import { useSearchQuery } from '@/hooks/useSearchQuery';
import type { Member } from '@domain/members/member';
import { buildBuyerSearchQuery } from '@domain/ticketing/queries';

/** Searches members rather than profiles, so that an email or a suspended buyer is found too. */
export function useBuyerSearch(searchText: string): QueryResult<Member> {
  return useSearchQuery(buildBuyerSearchQuery(), searchText, null);
}
