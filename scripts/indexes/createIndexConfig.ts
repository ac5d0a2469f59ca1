import { deriveIndex, type CompositeIndex } from './deriveIndex';
import { listQuerySpecs } from './listQuerySpecs';

/** Firestore deletes these documents after their `expiresAt`. Orders, jobs and subscriptions outlive theirs. */
const TTL_COLLECTIONS = [
  'deliveries',
  'emailCodes',
  'eventNotices',
  'media',
  'mediaContents',
  'passkeyChallenges',
  'rateLimits',
  'scans',
];

/** Long values that no query uses. */
const UNINDEXED_FIELDS = [
  ['events', 'description'],
  ['mediaContents', 'bytes'],
  ['messages', 'body'],
];

export async function createIndexConfig(): Promise<{ indexes: CompositeIndex[]; fieldOverrides: object[] }> {
  const indexes = (await listQuerySpecs()).flatMap((spec) => deriveIndex(spec) ?? []);
  const indexesByKey = new Map(indexes.map((index) => [JSON.stringify(index), index]));
  return {
    indexes: [...indexesByKey.keys()].sort().flatMap((key) => indexesByKey.get(key) ?? []),
    fieldOverrides: [
      ...TTL_COLLECTIONS.map((collectionGroup) => ({
        collectionGroup,
        fieldPath: 'expiresAt',
        ttl: true,
        indexes: [],
      })),
      ...UNINDEXED_FIELDS.map(([collectionGroup, fieldPath]) => ({
        collectionGroup,
        fieldPath,
        indexes: [],
      })),
    ],
  };
}
