import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@domain/time/durations';

/** The time rounded down to `resolutionMs`. A query takes a coarse one, because each change resubscribes it. */
export function useCurrentTime(resolutionMs = MINUTE_MS): Date {
  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(onTick, Math.min(resolutionMs, MINUTE_MS) / 4);
      const subscription = AppState.addEventListener('change', onTick);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    },
    [resolutionMs],
  );
  const epochMs = useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / resolutionMs) * resolutionMs,
  );
  return useMemo(() => new Date(epochMs), [epochMs]);
}
