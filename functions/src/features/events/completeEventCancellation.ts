import { eventCancellationCollection } from '@domain/ticketing/eventCancellation';
import {
  buildConfirmedTicketsQuery,
  buildEventCancellationsQuery,
  buildOpenOrdersQuery,
} from '@domain/ticketing/queries';
import { isTicketConfirmed } from '@domain/tickets/ticket';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference, iteratePages, readAllPages } from '@server/lib/firestore';

import { failOrder, queueRefund, sendRefunds } from '../orders';
import { changeSeats, type SeatLedger } from '../seats';

function voidOrders(ledger: SeatLedger, orderIds: string[]): void {
  const openOrders = ledger.orders.listDocuments(
    ({ id, status, refundStatus }) => orderIds.includes(id) && status !== 'failed' && refundStatus === null,
  );
  for (const order of openOrders) {
    if (order.status === 'created') failOrder(ledger, order, 'event_cancelled');
    else queueRefund(ledger, order, 'event_cancelled');
  }
  // A buyer who has not paid yet, or has transferred her tickets, is not among the holders.
  ledger.addNotice(
    { type: 'event_cancelled' },
    openOrders
      .map(({ memberId }) => memberId)
      .filter((memberId) => ledger.storedHolderStates.get(memberId) !== true),
  );
}

function cancelTickets({ tickets }: SeatLedger, ticketIds: string[]): void {
  for (const ticket of tickets.listDocuments(({ id }) => ticketIds.includes(id))) {
    if (isTicketConfirmed(ticket)) tickets.setDocument({ ...ticket, status: 'cancelled' });
  }
}

/** Each batch commits by itself and leaves its query's results, so a new run continues an interrupted one. */
export async function completeEventCancellation(dependencies: Dependencies, eventId: string): Promise<void> {
  const { firestore } = dependencies;
  const reference = getReference(firestore, eventCancellationCollection, eventId);
  if (!(await reference.get()).exists) return;

  for await (const orders of iteratePages(firestore, buildOpenOrdersQuery(eventId))) {
    const orderIds = orders.map(({ id }) => id);
    await changeSeats(dependencies, eventId, { orderIds }, (ledger) => voidOrders(ledger, orderIds));
    await sendRefunds(dependencies, orderIds);
  }
  for await (const tickets of iteratePages(firestore, buildConfirmedTicketsQuery(eventId))) {
    const ticketIds = tickets.map(({ id }) => id);
    await changeSeats(dependencies, eventId, { ticketIds }, (ledger) => cancelTickets(ledger, ticketIds));
  }
  await reference.delete();
}

export async function resumeEventCancellations(dependencies: Dependencies): Promise<void> {
  for (const { id } of await readAllPages(dependencies.firestore, buildEventCancellationsQuery())) {
    await completeEventCancellation(dependencies, id);
  }
}
