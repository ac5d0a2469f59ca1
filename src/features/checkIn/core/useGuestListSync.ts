import { usePolledValue } from '@/hooks/usePolledValue';
import type { LoadState } from '@/hooks/useRemoteValue';
import { useMember } from '@/lib/session/sessionStore';
import { useDeviceStorage } from '@/lib/storage/deviceStorage';
import type { ClubEvent } from '@domain/events/event';
import { SECOND_MS } from '@domain/time/durations';

import { syncGuestList } from '../services/syncGuestList';
import { findGuestListInfo } from '../store/guestListStore';

const DOOR_SYNC_INTERVAL_MS = 5 * SECOND_MS;

/** Keeps the stored list up to date while online. It polls, because a listener on tickets would deliver tokens. */
export function useGuestListSync(event: ClubEvent, intervalMs = DOOR_SYNC_INTERVAL_MS): LoadState {
  const memberId = useMember().id;
  const isStored = useDeviceStorage(() => findGuestListInfo(event.id) !== undefined);
  return usePolledValue({
    valueKey: `${event.id}/${event.endsAt.getTime()}`,
    intervalMs,
    cachedValue: isStored || undefined,
    fetchValue: () => syncGuestList(event, memberId).then(() => true),
  });
}
