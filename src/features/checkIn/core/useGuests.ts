import { useDeferredValue, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useDeviceStorage } from '@/lib/storage/deviceStorage';
import { useStoredValue } from '@/lib/storage/storedValue';
import type { Guest } from '@domain/checkIn/guest';
import { decodeGuest, type GuestRow } from '@domain/checkIn/guestRow';
import { applyAction, getActionTicketId } from '@domain/checkIn/unsyncedAction';

import { readGuestShards } from '../store/guestListStore';
import { unsyncedActions } from '../store/unsyncedActions';

const decodedGuests = new WeakMap<GuestRow, Guest>();

/** An unchanged row gives the same object, which keeps its cached search key. */
function getGuest(row: GuestRow): Guest {
  const guest = decodedGuests.get(row) ?? decodeGuest(row);
  decodedGuests.set(row, guest);
  return guest;
}

/** The stored list, with this device's unsynced check-ins and undos applied. */
export function useGuests(eventId: string): Guest[] {
  // Deferred, so that a verdict is painted before any pass over the whole list.
  const shards = useDeferredValue(useDeviceStorage(useShallow(() => readGuestShards(eventId))));
  const actions = useDeferredValue(useStoredValue(unsyncedActions));
  const storedGuests = useMemo(() => shards.flat().map(getGuest), [shards]);
  const indexesById = useMemo(
    () => new Map<string | null, number>(storedGuests.map(({ id }, index) => [id, index])),
    [storedGuests],
  );
  return useMemo(() => {
    const guests = storedGuests.slice();
    for (const action of actions) {
      const index = indexesById.get(getActionTicketId(action)) ?? -1;
      const guest = guests[index];
      if (guest !== undefined && action.eventId === eventId) guests[index] = applyAction(guest, action);
    }
    return guests;
  }, [eventId, storedGuests, indexesById, actions]);
}
