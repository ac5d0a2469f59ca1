import { z } from 'zod';

import { defineCollection } from '../collection';
import { countSchema, idSchema, instantSchema, makeNullable, mediaUrlSchema } from '../fields';
import { createSearchTokens, searchTokensSchema, splitSearchWords } from '../search';
import { BUSINESS_CATEGORIES, CATEGORY_NAMES } from './categories';

export const BUSINESS_STATUSES = ['pending', 'listed', 'hidden'] as const;
export type BusinessStatus = (typeof BUSINESS_STATUSES)[number];

export const businessSchema = z.object({
  id: idSchema,
  /** `null` for an entry that admins maintain. */
  ownerId: makeNullable(idSchema),
  name: z.string(),
  category: z.enum(BUSINESS_CATEGORIES),
  description: z.string(),
  logoUrl: makeNullable(mediaUrlSchema),
  offer: makeNullable(z.string()),
  website: makeNullable(z.url()),
  contactEmail: makeNullable(z.string()),
  status: z.enum(BUSINESS_STATUSES),
  statusReason: makeNullable(z.string()),
  /** Set while its owner's suspension hides it: the status that her reinstatement restores. */
  withheldStatus: makeNullable(z.enum(['pending', 'listed'])),
  /** Increases with every change, so that an approval applies only to the content that the admin read. */
  revision: countSchema,
  updatedAt: instantSchema,
  /** Firestore orders by code point, which would put `Çınar` and `atelier` after `Zeytin`. */
  sortKey: z.string(),
  searchTokens: searchTokensSchema,
});
export type Business = z.infer<typeof businessSchema>;
export const businessCollection = defineCollection('businesses', businessSchema);

export function createIndexFields({
  name,
  category,
  description,
  offer,
}: Pick<Business, 'name' | 'category' | 'description' | 'offer'>): Pick<
  Business,
  'sortKey' | 'searchTokens'
> {
  return {
    sortKey: splitSearchWords(name).join(' '),
    searchTokens: createSearchTokens(
      name,
      description,
      offer ?? '',
      ...Object.values(CATEGORY_NAMES[category]),
    ),
  };
}
