import { useEffect } from 'react';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { usePolledValue } from '@/hooks/usePolledValue';
import type { RemoteValue } from '@/hooks/useRemoteValue';
import { callFunction } from '@/lib/backend/callFunction';
import { runInBackground } from '@/lib/logging';
import { readCachedResult, writeCachedResult } from '@/lib/storage/resultCache';
import { getEventStatisticsContract, type EventStatistics } from '@domain/dashboard/contracts';
import { SECOND_MS } from '@domain/time/durations';

/** Aggregation queries have no listeners. Polling also bounds their cost during a burst of sales or arrivals. */
const POLL_INTERVAL_MS = 5 * SECOND_MS;

export function useEventStatistics(eventId: string): RemoteValue<EventStatistics> {
  const cacheKey = `eventStatistics/${eventId}`;
  const result = usePolledValue({
    valueKey: useIsScreenVisible() ? cacheKey : null,
    intervalMs: POLL_INTERVAL_MS,
    cachedValue: readCachedResult(cacheKey, getEventStatisticsContract.output),
    fetchValue: () => callFunction(getEventStatisticsContract, { eventId }),
  });
  const { isLive, value } = result;
  useEffect(() => {
    if (isLive) runInBackground(`Caching ${cacheKey}`, writeCachedResult(cacheKey, value));
  }, [cacheKey, isLive, value]);
  return result;
}
