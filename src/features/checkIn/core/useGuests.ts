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
  const shards = useDeferredValue(useDeviceStorage(useShallow(() => readGuestShards(eventId))));
  const actions = useDeferredValue(useStoredValue(unsyncedActions));
  // Both inputs are deferred, so that a verdict is painted before this pass over the whole list.
  return useMemo(() => {
    const guests = new Map<string | null, Guest>(shards.flat().map((row) => [row[0], getGuest(row)]));
    for (const action of actions) {
      const guest = action.eventId === eventId ? guests.get(getActionTicketId(action)) : undefined;
      if (guest !== undefined) guests.set(guest.id, applyAction(guest, action));
    }
    return [...guests.values()];
  }, [eventId, shards, actions]);
}
