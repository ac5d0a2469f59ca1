import { z } from 'zod';

import { defineCallable } from '@domain/callable';
import { emptySchema, idSchema } from '@domain/fields';
import { ticketCollection } from '@domain/tickets/ticket';
import { implementCallable, type Handler } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

/** Has `guest` access, so that no read of the caller is added to its one read and one write. */
export const runBaselineTransactionContract = defineCallable({
  name: 'runBaselineTransaction',
  access: 'guest',
  input: z.object({ ticketId: idSchema }),
  output: emptySchema,
});

const runBaselineTransaction: Handler<typeof runBaselineTransactionContract> = async (
  { firestore, getCurrentTime },
  { ticketId },
) => {
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.collection(ticketCollection.path).doc(ticketId));
    transaction.update(snapshot.ref, { updatedAt: getCurrentTime() });
  });
  return {};
};

/** The baseline of the `checkInLatency` benchmark. */
export const transactionBaselineFeature: ServerFeature = {
  callables: [implementCallable(runBaselineTransactionContract, runBaselineTransaction)],
};
