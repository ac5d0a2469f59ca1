import { orderCollection, type Order } from '@domain/ticketing/order';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import { changeSeats, type SeatLedger } from '../seats';

export async function readOrder({ firestore }: Dependencies, orderId: string): Promise<Order | undefined> {
  return (await getReference(firestore, orderCollection, orderId).get()).data();
}

export function requireOrder(orderId: string, order: Order | undefined): Order {
  if (order === undefined) throw createRefusal('order_not_found', `Order ${orderId} was not found.`);
  return order;
}

/** `changeSeats` for one order. `decideChange` receives the order as the transaction read it. */
export function changeOrder<Result>(
  dependencies: Dependencies,
  { id, eventId }: Order,
  decideChange: (ledger: SeatLedger, order: Order) => Result,
): Promise<Result> {
  return changeSeats(dependencies, eventId, { orderIds: [id] }, (ledger) =>
    decideChange(ledger, requireOrder(id, ledger.orders.getDocument(id))),
  );
}
