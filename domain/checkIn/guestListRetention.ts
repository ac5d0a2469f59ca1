import { z } from 'zod';

import type { ClubEvent } from '../events/event';
import { instantSchema } from '../fields';
import { HOUR_MS, MINUTE_MS } from '../time/durations';

/** About 2.4 MB, all of which is read at start-up. */
export const MAX_STORED_ROW_COUNT = 12_000;
/** A door can stay open after the announced end. */
const END_GRACE_PERIOD_MS = 6 * HOUR_MS;
/** A list that synced this recently is in use, and would be downloaded again at once. */
const IN_USE_PERIOD_MS = 5 * MINUTE_MS;

/** Describes a guest list on a device. */
export const guestListInfoSchema = z.object({
  eventId: z.string(),
  eventEndsAt: instantSchema,
  rowCount: z.number(),
  syncCursor: z.string(),
  /** The last complete download, by the device's clock. */
  downloadedAt: instantSchema,
  /** The last download or update, by the device's clock. */
  syncedAt: instantSchema,
});
export type GuestListInfo = z.infer<typeof guestListInfoSchema>;

/** The lists of ended events, and the least recently synced lists above `MAX_STORED_ROW_COUNT`. */
export function selectEvictedLists(lists: readonly GuestListInfo[], now: Date): GuestListInfo[] {
  let retainedRowCount = 0;
  return [...lists]
    .sort((left, right) => right.syncedAt.getTime() - left.syncedAt.getTime())
    .filter(({ eventEndsAt, rowCount, syncedAt }) => {
      const isInUse = now.getTime() - syncedAt.getTime() < IN_USE_PERIOD_MS;
      const hasEnded = now.getTime() - eventEndsAt.getTime() > END_GRACE_PERIOD_MS;
      const isEvicted = !isInUse && (hasEnded || retainedRowCount + rowCount > MAX_STORED_ROW_COUNT);
      if (!isEvicted) retainedRowCount += rowCount;
      return isEvicted;
    });
}

/** The first of `events` whose lists fit in `MAX_STORED_ROW_COUNT` together. */
export function selectPrefetchedEvents(events: readonly ClubEvent[]): ClubEvent[] {
  let rowCount = 0;
  return events.filter(({ confirmedSeatCount }) => (rowCount += confirmedSeatCount) <= MAX_STORED_ROW_COUNT);
}
