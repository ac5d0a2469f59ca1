import type { getGuestListPageContract } from '@domain/checkIn/contracts';
import { buildGuestTicketsQuery } from '@domain/checkIn/queries';
import type { Handler } from '@server/lib/callable';
import { createQuery, parseSnapshot } from '@server/lib/firestore';

import { createSyncCursor, readGuestRows } from './guestRows';

export const getGuestListPage: Handler<typeof getGuestListPageContract> = async (
  { firestore, getCurrentTime },
  { eventId, afterTicketId },
) => {
  const syncCursor = createSyncCursor(getCurrentTime());
  const spec = {
    ...buildGuestTicketsQuery(eventId),
    ...(afterTicketId !== null && { startAfter: [afterTicketId] }),
  };
  const snapshot = await createQuery(firestore, spec).get();
  return {
    guestRows: await readGuestRows(firestore, parseSnapshot(snapshot)),
    lastTicketId: snapshot.docs[spec.limit - 1]?.id ?? null,
    syncCursor,
  };
};
