import { useCachedQuery, type QueryResult } from '@/hooks/useCachedQuery';
import type { Member } from '@domain/members/member';
import { buildApplicantsQuery } from '@domain/membership/queries';

export function useApplicants(): QueryResult<Member> {
  return useCachedQuery(buildApplicantsQuery(), 'applicants');
}
