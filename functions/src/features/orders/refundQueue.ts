import { mapLimit } from 'async';
import * as logger from 'firebase-functions/logger';

import { orderCollection, type Order } from '@domain/ticketing/order';
import { buildDueRefundsQuery } from '@domain/ticketing/queries';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@domain/time/durations';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference, iteratePages, readDocumentsById } from '@server/lib/firestore';

const REFUND_CONCURRENCY = 10;
const INITIAL_RETRY_DELAY_MS = 2 * MINUTE_MS;
/** There is no attempt limit: a refund stays owed until the processor accepts it. */
const MAX_RETRY_DELAY_MS = 6 * HOUR_MS;

/** Applies the fields that `selectFields` returns for each order, and returns the orders that had any. */
function updateOrders(
  { firestore, getCurrentTime }: Dependencies,
  orderIds: string[],
  selectFields: (order: Order, now: Date) => Partial<Order> | null,
): Promise<Order[]> {
  return firestore.runTransaction(async (transaction) => {
    const orders = await readDocumentsById(firestore, orderCollection, orderIds, transaction);
    const now = getCurrentTime();
    return [...orders.values()].flatMap((order) => {
      const fields = selectFields(order, now);
      if (fields === null) return [];
      transaction.update(getReference(firestore, orderCollection, order.id), fields);
      return [{ ...order, ...fields }];
    });
  });
}

/** The next attempt time is written before this attempt starts, so it is both the lease and the backoff. */
function createLease({ nextRefundAttemptAt, refundAttemptCount }: Order, now: Date): Partial<Order> | null {
  if (nextRefundAttemptAt === null || nextRefundAttemptAt > now) return null;
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** refundAttemptCount, MAX_RETRY_DELAY_MS);
  return { refundAttemptCount: refundAttemptCount + 1, nextRefundAttemptAt: addMilliseconds(now, delayMs) };
}

/** Returns whether the processor accepted the refund. */
async function requestRefund({ paymentProcessor }: Dependencies, order: Order): Promise<boolean> {
  const { id, processorRef, amountMinor, currency } = order;
  try {
    if (paymentProcessor === null || processorRef === null)
      throw new Error('paymentProcessor or processorRef is null.');
    await paymentProcessor.refundPayment({
      processorRef,
      amountMinor,
      currency,
      idempotencyKey: `refund-${id}`,
    });
    return true;
  } catch (error) {
    logger.error(`The refund of order ${id} failed at attempt ${order.refundAttemptCount}.`, error);
    return false;
  }
}

/** Sends the refunds that are due among `orderIds`. A processor failure does not reject: `retryRefunds` repeats it. */
export async function sendRefunds(dependencies: Dependencies, orderIds: string[]): Promise<void> {
  const leasedOrders = await updateOrders(dependencies, orderIds, createLease);
  const refundedIds = new Set<string>();
  await mapLimit(leasedOrders, REFUND_CONCURRENCY, async (order: Order) => {
    if (await requestRefund(dependencies, order)) refundedIds.add(order.id);
  });
  await updateOrders(
    dependencies,
    leasedOrders.map(({ id }) => id),
    ({ id, refundStatus }, now) => {
      if (refundStatus === 'done') return null;
      if (!refundedIds.has(id)) return { refundStatus: 'failing' };
      return { status: 'refunded', refundStatus: 'done', refundedAt: now, nextRefundAttemptAt: null };
    },
  );
}

export async function retryRefunds(dependencies: Dependencies): Promise<void> {
  const query = buildDueRefundsQuery(dependencies.getCurrentTime());
  for await (const orders of iteratePages(dependencies.firestore, query)) {
    await sendRefunds(
      dependencies,
      orders.map(({ id }) => id),
    );
  }
}
