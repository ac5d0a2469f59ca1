import type { countRaffleEntriesContract } from '@domain/raffles/contracts';
import { buildLatestEntriesQuery, buildRaffleEntriesQuery } from '@domain/raffles/queries';
import type { Handler } from '@server/lib/callable';
import { countDocuments } from '@server/lib/firestore';

export const countRaffleEntries: Handler<typeof countRaffleEntriesContract> = async (
  { firestore },
  { raffleId },
) => {
  const [entryCount, memberCount] = await Promise.all([
    countDocuments(firestore, buildRaffleEntriesQuery(raffleId)),
    countDocuments(firestore, buildLatestEntriesQuery(raffleId)),
  ]);
  return { entryCount, memberCount };
};
