import { buildOverdueRafflesQuery } from '@domain/raffles/queries';
import { getRaffleStatus, raffleCollection, type Raffle } from '@domain/raffles/raffle';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference, readAllPages } from '@server/lib/firestore';

import { readRaffle } from './raffleDocuments';

/** Each entry's transaction reads the raffle, so no entry can commit once the stored status is `closed`. */
export function closeRaffleIfOverdue(
  { firestore, getCurrentTime }: Dependencies,
  raffleId: string,
): Promise<Raffle> {
  return firestore.runTransaction(async (transaction) => {
    const raffle = await readRaffle(firestore, transaction, raffleId);
    const status = getRaffleStatus(raffle, getCurrentTime());
    if (status !== raffle.status)
      transaction.update(getReference(firestore, raffleCollection, raffleId), { status });
    return { ...raffle, status };
  });
}

export async function closeRaffles(dependencies: Dependencies): Promise<void> {
  const query = buildOverdueRafflesQuery(dependencies.getCurrentTime());
  for (const { id } of await readAllPages(dependencies.firestore, query))
    await closeRaffleIfOverdue(dependencies, id);
}
