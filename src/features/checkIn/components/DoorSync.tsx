import { useEffect, type ReactNode } from 'react';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRemoteValue } from '@/hooks/useRemoteValue';
import { subscribeToQuery } from '@/lib/backend/documents';
import { useIsOffline } from '@/lib/connection';
import { runInBackground } from '@/lib/logging';
import { useIsAuthenticated, useMember } from '@/lib/session/sessionStore';
import { useDeviceStorage } from '@/lib/storage/deviceStorage';
import { selectPrefetchedEvents } from '@domain/checkIn/guestListRetention';
import { buildDoorEventsQuery } from '@domain/checkIn/queries';
import type { ClubEvent } from '@domain/events/event';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@domain/time/durations';

import { useGuestListSync } from '../core/useGuestListSync';
import { syncActions } from '../services/syncActions';
import { evictGuestLists } from '../services/syncGuestList';
import { doorEvents, useDoorEvents } from '../store/doorEvents';
import { unsyncedActions } from '../store/unsyncedActions';

const ACTION_RETRY_INTERVAL_MS = 10 * SECOND_MS;

function GuestListPrefetch({ event }: { event: ClubEvent }): null {
  useGuestListSync(event, MINUTE_MS);
  return null;
}

function GuestListsSync(): ReactNode {
  const hour = useCurrentTime(HOUR_MS);
  useRemoteValue({
    valueKey: hour.toISOString(),
    subscribeToValue: (_onValue, onError) =>
      subscribeToQuery(
        buildDoorEventsQuery(hour),
        (events) => {
          runInBackground('Storing the door events', doorEvents.setValue(events));
          // Eviction follows the device's clock, so it runs only while a list can be downloaded again.
          runInBackground('Evicting guest lists', evictGuestLists());
        },
        onError,
      ),
  });
  return selectPrefetchedEvents(useDoorEvents()).map((event) => (
    <GuestListPrefetch key={event.id} event={event} />
  ));
}

function ActionSync({ memberId }: { memberId: string }): null {
  const isOffline = useIsOffline();
  const hasActions = useDeviceStorage(() => unsyncedActions.getValue().length > 0);
  useEffect(() => {
    if (isOffline || !hasActions) return undefined;
    const startSync = (): void => runInBackground('Syncing the door actions', syncActions(memberId));
    const timer = setInterval(startSync, ACTION_RETRY_INTERVAL_MS);
    startSync();
    return () => clearInterval(timer);
  }, [memberId, isOffline, hasActions]);
  return null;
}

/** On an admin's device, prefetches today's guest lists and sends stored scans, whichever screen is open. */
export function DoorSync(): ReactNode {
  const { id, role } = useMember();
  if (!useIsAuthenticated() || role !== 'admin') return null;
  return (
    <>
      <ActionSync memberId={id} />
      <GuestListsSync />
    </>
  );
}
