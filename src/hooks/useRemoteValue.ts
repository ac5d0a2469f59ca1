import { useEffect, useEffectEvent, useState } from 'react';

import type { Unsubscribe } from '@/lib/backend/backend';
import { retryConnection, useIsOffline } from '@/lib/connection';
import { describeError } from '@/lib/errors';
import { logError } from '@/lib/logging';

export interface LoadState {
  /** `offline` and `error` mean that there is nothing to show. A cached value is `ready`. */
  status: 'loading' | 'ready' | 'offline' | 'error';
  errorMessage: string | null;
  retryLoad: () => void;
}

export interface RemoteValue<Value> extends LoadState {
  value: Value | undefined;
  /** Whether `value` came from the server rather than the device cache. */
  isLive: boolean;
}

interface RemoteSource<Value> {
  /** Identifies the value: a change discards the current one. `null` pauses loading. */
  valueKey: string | null;
  /** A change resubscribes, and keeps the current value until the next arrives. */
  subscriptionKey?: string;
  cachedValue?: Value;
  subscribeToValue: (onValue: (value: Value) => void, onError: (error: unknown) => void) => Unsubscribe;
}

/** The loading, retry and offline behaviour that queries, documents and callable results share. */
export function useRemoteValue<Value>({
  valueKey,
  subscriptionKey,
  cachedValue,
  subscribeToValue,
}: RemoteSource<Value>): RemoteValue<Value> {
  const isOffline = useIsOffline();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [result, setResult] = useState<{ valueKey: string; value: Value } | null>(null);
  const [failure, setFailure] = useState<{ attemptKey: string; error: unknown } | null>(null);
  const attemptKey = JSON.stringify([valueKey, subscriptionKey, attemptIndex]);
  const hasFailed = failure?.attemptKey === attemptKey;

  const [wasOffline, setWasOffline] = useState(isOffline);
  if (wasOffline !== isOffline) {
    setWasOffline(isOffline);
    if (!isOffline && hasFailed) setAttemptIndex(attemptIndex + 1);
  }

  const startSubscription = useEffectEvent(subscribeToValue);
  useEffect(() => {
    if (valueKey === null) return undefined;
    return startSubscription(
      (value) => setResult({ valueKey, value }),
      (error) => {
        logError('Loading remote data', error);
        setFailure({ attemptKey, error });
      },
    );
  }, [valueKey, attemptKey]);

  const isLive = result !== null && result.valueKey === valueKey;
  const value = isLive ? result.value : cachedValue;
  const emptyStatus = hasFailed ? 'error' : 'loading';
  return {
    value,
    isLive,
    status: value !== undefined ? 'ready' : isOffline ? 'offline' : emptyStatus,
    errorMessage: hasFailed ? describeError(failure.error) : null,
    retryLoad() {
      if (isOffline) retryConnection();
      setAttemptIndex((index) => index + 1);
    },
  };
}
