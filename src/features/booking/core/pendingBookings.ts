import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useMember } from '@/lib/session/sessionStore';
import type { Order } from '@domain/ticketing/order';
import { buildMemberWaitlistQuery, buildUnpaidOrdersQuery } from '@domain/ticketing/queries';
import type { WaitlistEntry } from '@domain/ticketing/waitlistEntry';

/** The server expires orders and offers. The device's clock may be wrong, so it never hides one. */
export function useUnpaidOrders(): readonly Order[] {
  return useCachedQuery(buildUnpaidOrdersQuery(useMember().id), 'unpaidOrders').items;
}

export function useWaitlistEntries(): readonly WaitlistEntry[] {
  return useCachedQuery(buildMemberWaitlistQuery(useMember().id), 'waitlistEntries').items;
}
