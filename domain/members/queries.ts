import { PAGE_SIZE, type QuerySpec } from '../collection';
import { profileCollection, type Profile } from './member';

export function buildActiveProfilesQuery(): QuerySpec<Profile> {
  return {
    collection: profileCollection,
    filters: [['searchTokens', 'array-contains', '']],
    orderBy: [['firstName', 'asc']],
    limit: PAGE_SIZE,
  };
}
