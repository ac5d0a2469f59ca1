import type { getGuestListChangesContract } from '@domain/checkIn/contracts';
import type { GuestRow } from '@domain/checkIn/guestRow';
import {
  buildChangedTicketsQuery,
  buildHolderTicketsQuery,
  buildSuspensionChangesQuery,
} from '@domain/checkIn/queries';
import type { Handler } from '@server/lib/callable';
import { iteratePages, readAllPages } from '@server/lib/firestore';

import { createSyncCursor, readGuestRows } from './guestRows';

/** Returns the tickets that changed, and those whose holder was suspended or reinstated. */
export const getGuestListChanges: Handler<typeof getGuestListChangesContract> = async (
  { firestore, getCurrentTime },
  { eventId, changedSince },
) => {
  const syncCursor = createSyncCursor(getCurrentTime());
  const auditEntries = await readAllPages(firestore, buildSuspensionChangesQuery(changedSince));
  const memberIds = [...new Set(auditEntries.map(({ targetId }) => targetId))];
  const specs = [
    buildChangedTicketsQuery(eventId, changedSince),
    ...memberIds.map((memberId) => buildHolderTicketsQuery(eventId, memberId)),
  ];
  const guestRows: GuestRow[] = [];
  for (const spec of specs) {
    for await (const tickets of iteratePages(firestore, spec)) {
      guestRows.push(...(await readGuestRows(firestore, tickets)));
    }
  }
  return { guestRows, syncCursor };
};
