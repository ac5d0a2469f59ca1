import { asyncify, cargo, type QueueObject } from 'async';
import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError, type CallableOptions } from 'firebase-functions/https';

import { eventCollection } from '@domain/events/event';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import { loadLedger, type LedgerScope } from './loadLedger';
import type { SeatLedger } from './SeatLedger';
import { offerFreeSeats } from './waitlistOffers';

/** An order of four tickets writes about 25 KB with its index entries, and a commit is limited to 10 MiB. */
const MAX_BATCH_SIZE = 300;
/** Twice the SDK's default, because one exhausted transaction fails a whole batch. */
const MAX_TRANSACTION_ATTEMPT_COUNT = 10;

/** The default concurrency of 80 would spread a burst over dozens of instances that contend for one event. */
export const SEAT_FUNCTION_OPTIONS = {
  concurrency: 1000,
  cpu: 1,
  memory: '1GiB',
  maxInstances: 3,
} satisfies CallableOptions;

interface SeatRequest {
  dependencies: Dependencies;
  scope: LedgerScope;
  /** Returns the function that reports the result once the transaction has committed. */
  applyDecision: (ledger: SeatLedger) => () => void;
  reject: (error: unknown) => void;
}

const queuesByDatabase = new WeakMap<Firestore, Map<string, QueueObject<SeatRequest>>>();

function decideRequest(ledger: SeatLedger, { applyDecision, reject }: SeatRequest): () => void {
  try {
    return applyDecision(ledger);
  } catch (error) {
    // Any other error may have left a change half made, so it aborts the transaction.
    if (!(error instanceof HttpsError)) throw error;
    return () => reject(error);
  }
}

async function processBatch(eventId: string, requests: [SeatRequest, ...SeatRequest[]]): Promise<void> {
  const [{ dependencies }] = requests;
  const eventReference = getReference(dependencies.firestore, eventCollection, eventId);
  const resultCallbacks = await dependencies.firestore.runTransaction(
    async (transaction) => {
      const event = (await transaction.get(eventReference)).data();
      if (event === undefined) throw createRefusal('event_not_found', `Event ${eventId} does not exist.`);
      const ledger = await loadLedger(
        dependencies,
        transaction,
        event,
        requests.map(({ scope }) => scope),
      );
      const callbacks = requests.map((request) => decideRequest(ledger, request));
      await offerFreeSeats(ledger, transaction);
      ledger.writeChanges(transaction);
      return callbacks;
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPT_COUNT },
  );
  for (const reportResult of resultCallbacks) reportResult();
}

function getEventQueue(firestore: Firestore, eventId: string): QueueObject<SeatRequest> {
  const queues = queuesByDatabase.get(firestore) ?? new Map<string, QueueObject<SeatRequest>>();
  let queue = queues.get(eventId);
  if (queue === undefined) {
    queue = cargo<SeatRequest>(asyncify(processBatch.bind(null, eventId)), MAX_BATCH_SIZE);
    queue.drain(() => queues.delete(eventId));
    queuesByDatabase.set(firestore, queues.set(eventId, queue));
  }
  return queue;
}

/**
 * Queues a change to an event's seats, and resolves to the result of `decideChange` after the commit.
 * Requests are decided in arrival order, one transaction per batch. The queue only reduces contention:
 * the transaction alone keeps the seats correct across instances.
 *
 * Preconditions: `decideChange` has no effect outside the ledger, because a retried transaction calls it
 * again; and it throws a refusal before making the refused change, because the ledger has no rollback.
 */
export function changeSeats<Result>(
  dependencies: Dependencies,
  eventId: string,
  scope: LedgerScope,
  decideChange: (ledger: SeatLedger) => Result,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const applyDecision: SeatRequest['applyDecision'] = (ledger) => {
      const result = decideChange(ledger);
      return () => resolve(result);
    };
    getEventQueue(dependencies.firestore, eventId)
      .pushAsync({ dependencies, scope, applyDecision, reject })
      .catch(reject);
  });
}
