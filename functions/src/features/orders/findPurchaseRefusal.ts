import type { HttpsError } from 'firebase-functions/https';

import { isFreeEvent } from '@domain/events/event';
import type { Order } from '@domain/ticketing/order';
import { createRefusal } from '@server/lib/refusal';

import { findCapacityRefusal, findSaleRefusal, findUnpaidOrderRefusal, type SeatLedger } from '../seats';

type Purchase = Pick<Order, 'memberId' | 'quantity' | 'amountMinor' | 'currency'>;

function findPriceRefusal(
  { event }: SeatLedger,
  { quantity, amountMinor, currency }: Purchase,
): HttpsError | null {
  if (isFreeEvent(event)) return createRefusal('event_not_paid', `Event ${event.id} is free.`);
  const totalMinor = event.priceMinor * quantity;
  if (amountMinor === totalMinor && currency === event.currency) return null;
  return createRefusal(
    'price_changed',
    `The total is ${totalMinor} ${event.currency}, not ${amountMinor} ${currency}.`,
  );
}

/** The rules for a new order, which also decide whether a late payment gets its tickets. */
export function findPurchaseRefusal(ledger: SeatLedger, purchase: Purchase): HttpsError | null {
  return (
    findSaleRefusal(ledger, purchase.memberId) ??
    findPriceRefusal(ledger, purchase) ??
    findUnpaidOrderRefusal(ledger, purchase.memberId) ??
    findCapacityRefusal(ledger, purchase.memberId, purchase.quantity)
  );
}
