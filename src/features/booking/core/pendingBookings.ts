import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useMember } from '@/lib/session/sessionStore';
import { isOrderPayable, type Order } from '@domain/ticketing/order';
import { buildMemberWaitlistQuery, buildUnpaidOrdersQuery } from '@domain/ticketing/queries';
import type { WaitlistEntry } from '@domain/ticketing/waitlistEntry';
import { SECOND_MS } from '@domain/time/durations';

export function useUnpaidOrders(): Order[] {
  const now = useCurrentTime(5 * SECOND_MS);
  return useCachedQuery(buildUnpaidOrdersQuery(useMember().id), 'unpaidOrders').items.filter((order) =>
    isOrderPayable(order, now),
  );
}

export function useWaitlistEntries(): readonly WaitlistEntry[] {
  return useCachedQuery(buildMemberWaitlistQuery(useMember().id), 'waitlistEntries').items;
}

/** The time left until `deadline` as `m:ss`, updated every second. */
export function useCountdown(deadline: Date): string {
  const secondCount = Math.max(
    0,
    Math.floor((deadline.getTime() - useCurrentTime(SECOND_MS).getTime()) / SECOND_MS),
  );
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
