import { useEffect } from 'react';

import { useIsOffline } from '@/lib/connection';
import { useIsAuthenticated, useMember } from '@/lib/session/sessionStore';
import { useStoredValue } from '@/lib/storage/storedValue';

import { getOutbox, outboxEntries } from '../store/outboxStore';

const RETRY_INTERVAL_MS = 10_000;

/** Sends queued messages after a launch, sign-in or reconnection, whichever screen is open. */
export function OutboxSync(): null {
  const memberId = useMember().id;
  const isAuthenticated = useIsAuthenticated();
  const isOffline = useIsOffline();
  const shouldFlush = useStoredValue(outboxEntries).length > 0 && isAuthenticated && !isOffline;
  useEffect(() => {
    if (!shouldFlush) return undefined;
    const outbox = getOutbox(memberId);
    outbox.flushEntries();
    const timer = setInterval(() => outbox.flushEntries(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [memberId, shouldFlush]);
  return null;
}
