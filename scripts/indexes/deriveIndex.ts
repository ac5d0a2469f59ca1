import type { AnyQuerySpec } from './listQuerySpecs';

const ORDER_NAMES = { asc: 'ASCENDING', desc: 'DESCENDING' };

export interface CompositeIndex {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  fields: { fieldPath: string; order?: string; arrayConfig?: 'CONTAINS' }[];
}

/** The composite index that Firestore needs for `spec`, or `null` when its automatic indexes serve it. */
export function deriveIndex({ collection, filters = [], orderBy = [] }: AnyQuerySpec): CompositeIndex | null {
  const listFields = (...operators: string[]): string[] =>
    [
      ...new Set(filters.filter(([, operator]) => operators.includes(operator)).map(([field]) => field)),
    ].sort();

  // Firestore also sorts by each range field, in the direction of the last explicit ordering.
  const implicitDirection = orderBy.at(-1)?.[1] ?? 'asc';
  const implicitOrderings = listFields('<', '<=', '>', '>=')
    .filter((field) => !orderBy.some(([orderedField]) => orderedField === field))
    .map((field) => [field, implicitDirection] as const);
  const orderings = [...orderBy, ...implicitOrderings].filter(([field]) => field !== '__name__');

  const fields: CompositeIndex['fields'] = [
    ...listFields('array-contains').map((fieldPath) => ({ fieldPath, arrayConfig: 'CONTAINS' as const })),
    ...listFields('==', 'in').map((fieldPath) => ({ fieldPath, order: ORDER_NAMES.asc })),
    ...orderings.map(([fieldPath, direction]) => ({ fieldPath, order: ORDER_NAMES[direction] })),
  ];
  if (fields.length > 1 && (orderings.length > 0 || collection.isGroup)) {
    return {
      collectionGroup: collection.path.replace(/^.*\//, ''),
      queryScope: collection.isGroup ? 'COLLECTION_GROUP' : 'COLLECTION',
      fields,
    };
  }
  if (collection.isGroup)
    throw new Error(`A single-field query on collection group ${collection.path} has no automatic index.`);
  return null;
}
