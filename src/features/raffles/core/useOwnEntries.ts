import { useCachedQuery, type QueryResult } from '@/hooks/useCachedQuery';
import type { LoadState } from '@/hooks/useRemoteValue';
import { useMember } from '@/lib/session/sessionStore';
import { buildOwnEntriesQuery, buildOwnRaffleEntriesQuery } from '@domain/raffles/queries';
import type { RaffleEntry } from '@domain/raffles/raffleEntry';

/** The member's latest entry in each raffle. Without `isSubscribed` it reads only the device cache. */
export function useOwnEntries(isSubscribed = true): QueryResult<RaffleEntry> {
  return useCachedQuery(buildOwnEntriesQuery(useMember().id), 'ownRaffleEntries', isSubscribed);
}

/** The member's latest entry in one raffle, from the cached list until the server answers. */
export function useOwnEntry(raffleId: string): LoadState & { entry: RaffleEntry | undefined } {
  const cachedEntries = useOwnEntries(false).items;
  const result = useCachedQuery(buildOwnRaffleEntriesQuery(useMember().id, raffleId), null);
  const entries = result.isLive ? result.items : cachedEntries;
  return { ...result, entry: entries.find((entry) => entry.raffleId === raffleId && entry.isLatest) };
}
