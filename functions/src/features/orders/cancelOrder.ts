import type { cancelOrderContract } from '@domain/ticketing/contracts';
import type { Handler } from '@server/lib/callable';
import { createRefusal } from '@server/lib/refusal';

import { changeOrder, readOrder, requireOrder } from './changeOrder';
import { failOrder } from './orderTransitions';

export const cancelOrder: Handler<typeof cancelOrderContract> = async (context, { orderId }) => {
  const storedOrder = await readOrder(context, orderId);
  const ownOrder = requireOrder(
    orderId,
    storedOrder?.memberId === context.caller.id ? storedOrder : undefined,
  );
  await changeOrder(context, ownOrder, (ledger, order) => {
    if (order.status === 'created') failOrder(ledger, order, 'cancelled');
    // Recording her cancellation of an order that has just failed makes a late payment a refund.
    else if (order.status === 'failed') ledger.orders.setDocument({ ...order, failureReason: 'cancelled' });
    else throw createRefusal('order_already_paid', `Order ${orderId} has status ${order.status}.`);
  });
  return {};
};
