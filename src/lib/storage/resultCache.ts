import { z } from 'zod';

import { defineMemberCache } from './memberStorage';
import type { StoredValue } from './storedValue';

/** Every entry is read at start-up. */
const MAX_CACHED_RESULT_COUNT = 60;

const recentCacheKeys = defineMemberCache('recentResults', z.array(z.string()), []);

function defineResultEntry<Value>(
  cacheKey: string,
  schema: z.ZodType<Value>,
): StoredValue<Value | undefined> {
  return defineMemberCache<Value | undefined>(`results/${cacheKey}`, schema, undefined);
}

export function readCachedResult<Value>(cacheKey: string, schema: z.ZodType<Value>): Value | undefined {
  return defineResultEntry(cacheKey, schema).getValue();
}

function removeResult(cacheKey: string): Promise<void> {
  return defineResultEntry(cacheKey, z.unknown()).removeValue();
}

export async function eraseCachedResults(): Promise<void> {
  await Promise.all([...recentCacheKeys.getValue().map(removeResult), recentCacheKeys.removeValue()]);
}

/** Evicts the least recently written results. */
export async function writeCachedResult(cacheKey: string, value: unknown): Promise<void> {
  const cacheKeys = [...new Set([cacheKey, ...recentCacheKeys.getValue()])];
  const evictedKeys = cacheKeys.splice(MAX_CACHED_RESULT_COUNT);
  await Promise.all([
    defineResultEntry(cacheKey, z.unknown()).setValue(value),
    recentCacheKeys.setValue(cacheKeys),
    ...evictedKeys.map(removeResult),
  ]);
}
