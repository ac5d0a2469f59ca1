import { randomUUID } from 'node:crypto';

import { ORDER_HOLD_DURATION_MS, orderSchema, type Order } from '@domain/ticketing/order';
import { addMilliseconds } from '@domain/time/durations';

/** A paid order of one ticket unless `overrides` say otherwise. It creates no tickets. */
export function buildOrder(overrides: Pick<Order, 'eventId' | 'memberId'> & Partial<Order>): Order {
  const { id = randomUUID(), createdAt = new Date(), status = 'paid' } = overrides;
  return orderSchema.parse({
    id,
    quantity: 1,
    amountMinor: 125_000,
    currency: 'TRY',
    processorRef: `fake-${id}`,
    status,
    createdAt,
    expiresAt: addMilliseconds(createdAt, ORDER_HOLD_DURATION_MS),
    paidAt: status === 'paid' || status === 'refunded' ? createdAt : null,
    ...(status === 'refunded' && {
      refundStatus: 'done',
      refundReason: 'admin_request',
      refundedAt: createdAt,
    }),
    ...overrides,
  });
}
