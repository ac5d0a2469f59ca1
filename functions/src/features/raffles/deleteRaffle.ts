import type { deleteRaffleContract } from '@domain/raffles/contracts';
import { buildRaffleEntriesQuery } from '@domain/raffles/queries';
import { raffleCollection } from '@domain/raffles/raffle';
import { recordAuditEntry } from '@server/lib/auditLog';
import type { Handler } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import { assertNotDrawn, hasMatch } from './raffleDocuments';

/** Each entry's transaction reads the raffle, so an entry and the deletion never both commit. */
export const deleteRaffle: Handler<typeof deleteRaffleContract> = async (context, { raffleId }) => {
  const { firestore } = context;
  const reference = getReference(firestore, raffleCollection, raffleId);
  await firestore.runTransaction(async (transaction) => {
    const raffle = (await transaction.get(reference)).data();
    if (raffle === undefined) return;
    assertNotDrawn(raffle);
    if (await hasMatch(firestore, transaction, buildRaffleEntriesQuery(raffleId))) {
      throw createRefusal('raffle_has_entries', `Raffle ${raffleId} has entries.`);
    }
    transaction.delete(reference);
    recordAuditEntry(context, transaction, {
      action: 'raffle_deleted',
      targetId: raffleId,
      targetLabel: raffle.title,
    });
  });
  return {};
};
