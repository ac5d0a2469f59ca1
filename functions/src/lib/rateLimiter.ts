import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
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

const rateWindowSchema = z.object({ id: idSchema, requestCount: countSchema, expiresAt: instantSchema });
type RateWindow = z.infer<typeof rateWindowSchema>;
const rateLimitCollection = defineCollection('rateLimits', rateWindowSchema);

function getWindowReference(
  firestore: Firestore,
  { name }: RateLimit,
  subject: string,
): DocumentReference<RateWindow, RateWindow> {
  return getReference(firestore, rateLimitCollection, deriveDocumentId(name, subject));
}

/** Counts one request of `subject` in a fixed window, and throws `rate_limited` above the limit. */
export async function enforceRateLimit(
  { firestore, getCurrentTime }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const reference = getWindowReference(firestore, limit, subject);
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

/** Removes one request of `subject` from the count, after a failure that was the server's. */
export async function refundRateLimit(
  { firestore }: Dependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const reference = getWindowReference(firestore, limit, subject);
  await firestore.runTransaction(async (transaction) => {
    const requestCount = (await transaction.get(reference)).data()?.requestCount ?? 0;
    if (requestCount > 0) transaction.update(reference, { requestCount: requestCount - 1 });
  });
}
