import { useState } from 'react';

import { useIsOffline } from '@/lib/connection';
import { useIsAuthenticated } from '@/lib/session/sessionStore';

import { useIsAppActive } from './useIsAppActive';
import { useRemoteValue, type RemoteValue } from './useRemoteValue';

interface PolledSource<Value> {
  /** Identifies the value and all that `fetchValue` depends on. `null` pauses polling. */
  valueKey: string | null;
  /** From the end of one request to the start of the next. */
  intervalMs: number;
  cachedValue: Value | undefined;
  fetchValue: () => Promise<Value>;
}

/** Keeps a value that no listener can deliver up to date, while the app is online and in the foreground. */
export function usePolledValue<Value>({
  valueKey,
  intervalMs,
  cachedValue,
  fetchValue,
}: PolledSource<Value>): RemoteValue<Value> {
  const isAuthenticated = useIsAuthenticated();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();
  const [hasLastPollFailed, setHasLastPollFailed] = useState(false);
  const result = useRemoteValue<Value>({
    valueKey: isAuthenticated && isAppActive && !isOffline ? valueKey : null,
    cachedValue,
    subscribeToValue(onValue, onError) {
      let isStopped = false;
      let timer: ReturnType<typeof setTimeout> | undefined;
      async function pollValue(): Promise<void> {
        const [outcome] = await Promise.allSettled([fetchValue()]);
        if (isStopped) return;
        setHasLastPollFailed(outcome.status === 'rejected');
        if (outcome.status === 'rejected') onError(outcome.reason);
        else onValue(outcome.value);
        timer = setTimeout(() => void pollValue(), intervalMs);
      }
      void pollValue();
      return () => {
        isStopped = true;
        clearTimeout(timer);
      };
    },
  });
  return { ...result, errorMessage: hasLastPollFailed ? result.errorMessage : null };
}
