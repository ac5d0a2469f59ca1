import type { z } from 'zod';

export interface StoredDocument {
  id: string;
}

export interface CollectionDefinition<Model extends StoredDocument> {
  path: string;
  schema: z.ZodType<Model>;
  /** A query then spans every collection whose id is `path`. */
  isGroup?: boolean;
}

export function defineCollection<Model extends StoredDocument>(
  path: string,
  schema: z.ZodType<Model>,
): CollectionDefinition<Model> {
  return { path, schema };
}

type FieldName<Model> = (keyof Model & string) | '__name__';
type FilterOperator = '==' | 'in' | 'array-contains' | '<' | '<=' | '>' | '>=';
export type QueryFilter<Model> = readonly [field: FieldName<Model>, operator: FilterOperator, value: unknown];

/** A query as data: the app and the functions both run it, and the composite indexes derive from it. */
export interface QuerySpec<Model extends StoredDocument> {
  collection: CollectionDefinition<Model>;
  filters?: readonly QueryFilter<Model>[];
  orderBy?: readonly (readonly [field: FieldName<Model>, direction: 'asc' | 'desc'])[];
  /** One value per `orderBy` entry. */
  startAfter?: readonly unknown[];
  /** The page size. */
  limit: number;
}

export const PAGE_SIZE = 20;
