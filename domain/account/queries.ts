import { PAGE_SIZE, type QuerySpec } from '../collection';
import { accountDeletionCollection, type AccountDeletion } from './accountDeletion';

export function buildDueAccountDeletionsQuery(now: Date): QuerySpec<AccountDeletion> {
  return {
    collection: accountDeletionCollection,
    filters: [['finalPassAt', '<=', now]],
    orderBy: [['finalPassAt', 'asc']],
    limit: PAGE_SIZE,
  };
}
