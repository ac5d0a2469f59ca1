import { PAGE_SIZE, type QuerySpec } from '../collection';
import { businessCollection, type Business, type BusinessStatus } from './business';
import type { BusinessCategory } from './categories';

/** Pending listings come in order of submission, and the others by name. */
export function buildBusinessesQuery(status: BusinessStatus): QuerySpec<Business> {
  return {
    collection: businessCollection,
    filters: [['status', '==', status]],
    orderBy: [[status === 'pending' ? 'updatedAt' : 'sortKey', 'asc']],
    limit: PAGE_SIZE,
  };
}

export function buildCategoryBusinessesQuery(category: BusinessCategory): QuerySpec<Business> {
  const { filters = [], ...query } = buildBusinessesQuery('listed');
  return { ...query, filters: [...filters, ['category', '==', category]] };
}

/** A member has at most one listing. */
export function buildOwnBusinessQuery(ownerId: string): QuerySpec<Business> {
  return { collection: businessCollection, filters: [['ownerId', '==', ownerId]], limit: 1 };
}
