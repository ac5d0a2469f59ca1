import { z } from 'zod';

import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsOffline } from '@/lib/connection';
import { defineMemberCache } from '@/lib/storage/memberStorage';
import { useStoredValue } from '@/lib/storage/storedValue';
import { eventSchema, hasEventEnded, type ClubEvent } from '@domain/events/event';

/** Kept apart from the result cache, which could evict the one event that the door needs offline. */
export const doorEvents = defineMemberCache('doorEvents', z.array(eventSchema), []);

/** The events that are under way or start within a day. Offline, a wrong device clock must not hide one. */
export function useDoorEvents(): ClubEvent[] {
  const now = useCurrentTime();
  const isOffline = useIsOffline();
  return useStoredValue(doorEvents).filter((event) => isOffline || !hasEventEnded(event, now));
}
