import type { refundOrderContract } from '@domain/ticketing/contracts';
import type { Order } from '@domain/ticketing/order';
import { isTicketConfirmed } from '@domain/tickets/ticket';
import { recordAuditEntry } from '@server/lib/auditLog';
import type { Handler } from '@server/lib/callable';
import { createRefusal } from '@server/lib/refusal';

import type { SeatLedger } from '../seats';
import { changeOrder, readOrder, requireOrder } from './changeOrder';
import { queueRefund } from './orderTransitions';
import { sendRefunds } from './refundQueue';

function announceRefund(ledger: SeatLedger, order: Order): void {
  const { memberId, amountMinor, currency } = order;
  const holderIds = ledger
    .listOrderTickets(order)
    .filter(isTicketConfirmed)
    .map((ticket) => ticket.memberId);
  ledger.addNotice({ type: 'order_refunded', amountMinor, currency }, [memberId]);
  ledger.addNotice(
    { type: 'ticket_revoked' },
    holderIds.filter((holderId) => holderId !== memberId),
  );
}

export const refundOrder: Handler<typeof refundOrderContract> = async (context, { orderId }) => {
  await changeOrder(context, requireOrder(orderId, await readOrder(context, orderId)), (ledger, order) => {
    if (order.refundStatus === 'failing')
      ledger.orders.setDocument({ ...order, nextRefundAttemptAt: ledger.now });
    if (order.refundStatus !== null) return;
    if (order.status !== 'paid')
      throw createRefusal('order_not_paid', `Order ${orderId} has status ${order.status}.`);
    announceRefund(ledger, order);
    queueRefund(ledger, order, 'admin_request');
    ledger.addWrite((transaction) =>
      recordAuditEntry(context, transaction, {
        action: 'order_refunded',
        targetId: orderId,
        targetLabel: ledger.event.title,
      }),
    );
  });
  await sendRefunds(context, [orderId]);
  return {};
};
