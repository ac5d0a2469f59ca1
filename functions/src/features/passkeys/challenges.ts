import { passkeyChallengeCollection } from '@domain/passkeys/passkey';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@domain/time/durations';
import type { GuestContext } from '@server/lib/callable';
import { deriveDocumentId } from '@server/lib/crypto';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference } from '@server/lib/firestore';
import { enforceRateLimit, type RateLimit } from '@server/lib/rateLimiter';
import { createRefusal } from '@server/lib/refusal';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

const IP_ADDRESS_LIMIT: RateLimit = { name: 'passkeyChallenge', maxCount: 1000, windowMs: HOUR_MS };

/** `memberId` is the registering member, or `null` for a sign-in. */
export async function storeChallenge(
  context: GuestContext,
  challenge: string,
  memberId: string | null,
): Promise<void> {
  await enforceRateLimit(context, IP_ADDRESS_LIMIT, context.ipAddress);
  const id = deriveDocumentId(challenge);
  const expiresAt = addMilliseconds(context.getCurrentTime(), CHALLENGE_LIFETIME_MS);
  await getReference(context.firestore, passkeyChallengeCollection, id).set({ id, memberId, expiresAt });
}

/** Call it before verification, so that a failed attempt also uses the challenge up. */
export async function consumeChallenge(
  { firestore, getCurrentTime }: Dependencies,
  challenge: string,
  memberId: string | null,
): Promise<void> {
  const reference = getReference(firestore, passkeyChallengeCollection, deriveDocumentId(challenge));
  await firestore.runTransaction(async (transaction) => {
    const storedChallenge = (await transaction.get(reference)).data();
    if (storedChallenge?.memberId !== memberId || storedChallenge.expiresAt <= getCurrentTime()) {
      throw createRefusal('passkey_challenge_expired', 'challenge is unknown, expired or already used.');
    }
    transaction.delete(reference);
  });
}
