import { z } from 'zod';

import { defineCollection } from '@domain/collection';
import { countSchema, idSchema, instantSchema } from '@domain/fields';
import { addMilliseconds, MINUTE_MS } from '@domain/time/durations';

import { deriveDocumentId } from './crypto';
import type { Dependencies } from './dependencies';
import { getReference } from './firestore';
import { createRefusal } from './refusal';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

const rateLimitCollection = defineCollection(
  'rateLimits',
  z.object({ id: idSchema, requestCount: countSchema, expiresAt: instantSchema }),
);

/** Counts one request of `subject` in a fixed window, and throws `rate_limited` above the limit. */
export async function enforceRateLimit(
  { firestore, getCurrentTime }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const reference = getReference(firestore, rateLimitCollection, deriveDocumentId(limit.name, subject));
  await firestore.runTransaction(async (transaction) => {
    const now = getCurrentTime();
    const storedWindow = (await transaction.get(reference)).data();
    const { requestCount, expiresAt } =
      storedWindow !== undefined && storedWindow.expiresAt > now
        ? storedWindow
        : { requestCount: 0, expiresAt: addMilliseconds(now, limit.windowMs) };
    if (requestCount >= limit.maxCount) {
      throw createRefusal('rate_limited', `Rate limit ${limit.name} of ${limit.maxCount} exceeded.`, {
        minutes: Math.ceil((expiresAt.getTime() - now.getTime()) / MINUTE_MS),
      });
    }
    transaction.set(reference, { id: reference.id, requestCount: requestCount + 1, expiresAt });
  });
}
