import type { getWaitlistPositionContract } from '@domain/ticketing/contracts';
import {
  buildPrecedingWaitlistEntriesQuery,
  buildWaitlistEntriesOfMembersQuery,
} from '@domain/ticketing/queries';
import type { Handler } from '@server/lib/callable';
import { countDocuments, readAllPages } from '@server/lib/firestore';

export const getWaitlistPosition: Handler<typeof getWaitlistPositionContract> = async (
  { firestore, caller },
  { eventId },
) => {
  const [entry] = await readAllPages(firestore, buildWaitlistEntriesOfMembersQuery(eventId, [caller.id]));
  if (entry?.status !== 'waiting') return { position: null };
  const precedingCount = await countDocuments(
    firestore,
    buildPrecedingWaitlistEntriesQuery(eventId, entry.sequenceNumber),
  );
  return { position: precedingCount + 1 };
};
