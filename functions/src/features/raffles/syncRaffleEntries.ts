import { mapLimit } from 'async';

import { splitIntoChunks } from '@domain/arrays';
import type { StoredDocument } from '@domain/collection';
import { buildEntriesByResultQuery, buildStaleRafflesQuery } from '@domain/raffles/queries';
import { raffleCollection, type Raffle } from '@domain/raffles/raffle';
import { drawEntrySchema, raffleEntryCollection, type RaffleEntry } from '@domain/raffles/raffleEntry';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference, readAllPages } from '@server/lib/firestore';
import { readProjections } from '@server/lib/projections';

import { readRaffle } from './raffleDocuments';
import { notifyWinners } from './winners';

const WRITE_BATCH_SIZE = 500;
const WRITE_CONCURRENCY = 4;

/**
 * Copies the raffle's text to its pending entries.
 * After the draw, it also notifies the winners and marks the pending entries lost.
 */
export async function syncEntries(dependencies: Dependencies, raffle: Raffle): Promise<void> {
  const { firestore } = dependencies;
  const { title, prize, status } = raffle;
  if (status === 'drawn') await notifyWinners(dependencies, raffle);

  const changes: Partial<RaffleEntry> =
    status === 'drawn' ? { title, prize, result: 'lost' } : { title, prize };
  const query = buildEntriesByResultQuery(raffle.id, 'pending');
  const entries = await readProjections(firestore, query, drawEntrySchema.pick({ id: true }));
  await mapLimit(
    splitIntoChunks(entries, WRITE_BATCH_SIZE),
    WRITE_CONCURRENCY,
    async (chunk: StoredDocument[]) => {
      const batch = firestore.batch();
      for (const { id } of chunk) batch.update(getReference(firestore, raffleEntryCollection, id), changes);
      await batch.commit();
    },
  );

  await firestore.runTransaction(async (transaction) => {
    // An edit or the draw can have committed during the batches.
    const current = await readRaffle(firestore, transaction, raffle.id);
    const hasStaleEntries = current.title !== title || current.prize !== prize || current.status !== status;
    transaction.update(getReference(firestore, raffleCollection, raffle.id), { hasStaleEntries });
  });
}

/** Propagates edits, and finishes draws that were interrupted after their winners had been stored. */
export async function syncRaffleEntries(dependencies: Dependencies): Promise<void> {
  for (const raffle of await readAllPages(dependencies.firestore, buildStaleRafflesQuery())) {
    await syncEntries(dependencies, raffle);
  }
}
