import { memberCollection } from '@domain/members/member';
import { buildDeviceTokensQuery } from '@domain/notifications/queries';
import { SECOND_MS } from '@domain/time/durations';
import type { CallerContext } from '@server/lib/callable';
import { createQuery, getReference } from '@server/lib/firestore';

/**
 * Ends what outlives the refresh tokens that Auth revokes at a password change: the caller's ID tokens, and
 * every push token except `retainedPushToken`. Returns her new `sessionsValidSince`.
 */
export function revokeSessions(
  { firestore, caller, getCurrentTime }: CallerContext,
  retainedPushToken: string | null,
): Promise<Date> {
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(createQuery(firestore, buildDeviceTokensQuery(caller.id)));
    for (const device of docs) if (device.get('token') !== retainedPushToken) transaction.delete(device.ref);
    const sessionsValidSince = new Date(Math.floor(getCurrentTime().getTime() / SECOND_MS) * SECOND_MS);
    transaction.update(getReference(firestore, memberCollection, caller.id), { sessionsValidSince });
    return sessionsValidSince;
  });
}
