import { MINUTE_MS } from '@domain/time/durations';
import type { CallerContext } from '@server/lib/callable';
import { createRefusal } from '@server/lib/refusal';

const MAX_SIGN_IN_AGE_MS = 10 * MINUTE_MS;

/** Guards an action that somebody who picks up a signed-in phone must not be able to take. */
export function requireRecentSignIn({ caller, signedInAt, getCurrentTime }: CallerContext): void {
  if (getCurrentTime().getTime() - signedInAt.getTime() > MAX_SIGN_IN_AGE_MS) {
    throw createRefusal(
      'recent_sign_in_required',
      `Member ${caller.id} signed in at ${signedInAt.toISOString()}, over ${MAX_SIGN_IN_AGE_MS} ms ago.`,
    );
  }
}
