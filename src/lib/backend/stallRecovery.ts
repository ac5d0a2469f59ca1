import { runInBackground } from '../logging';
import type { Backend, SnapshotObserver, Unsubscribe } from './backend';

const STALL_TIMEOUT_MS = 10_000;

/**
 * After a failed request, Firestore's transport retries for most of a minute and still reports itself online.
 * A reset when a listener stays unanswered either reconnects or reveals the outage.
 */
export function addStallRecovery(backend: Backend): Backend {
  let lastResetMs = -Infinity;

  function resetConnection(): void {
    if (performance.now() - lastResetMs < STALL_TIMEOUT_MS) return;
    lastResetMs = performance.now();
    runInBackground('Resetting a stalled connection', backend.resetConnection());
  }

  function monitorListener<Value>(
    observer: SnapshotObserver<Value>,
    startListener: (observer: SnapshotObserver<Value>) => Unsubscribe,
  ): Unsubscribe {
    const timer = setTimeout(resetConnection, STALL_TIMEOUT_MS);
    const unsubscribe = startListener({
      onSnapshot(value, isFromCache) {
        if (!isFromCache) clearTimeout(timer);
        observer.onSnapshot(value, isFromCache);
      },
      onError(error) {
        clearTimeout(timer);
        observer.onError(error);
      },
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  return {
    ...backend,
    subscribeToQuery: (spec, observer) =>
      monitorListener(observer, (monitoredObserver) => backend.subscribeToQuery(spec, monitoredObserver)),
    subscribeToDocument: (path, observer) =>
      monitorListener(observer, (monitoredObserver) => backend.subscribeToDocument(path, monitoredObserver)),
  };
}
