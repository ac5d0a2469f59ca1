import type { QuerySpec } from '../collection';
import { mediaCollection, type Media } from './media';

/** Covers belong to the club and evidence to its report, whoever uploaded them. */
export function buildPersonalMediaQuery(ownerId: string): QuerySpec<Media> {
  return {
    collection: mediaCollection,
    filters: [
      ['ownerId', '==', ownerId],
      ['purpose', 'in', ['photo', 'logo', 'chat']],
    ],
    limit: 100,
  };
}
