import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@domain/arrays';
import type { QuerySpec, StoredDocument } from '@domain/collection';
import type { ClubEvent } from '@domain/events/event';
import { memberCollection } from '@domain/members/member';
import { orderCollection } from '@domain/ticketing/order';
import {
  buildConfirmedTicketsOfMembersQuery,
  buildEventWaitlistQuery,
  buildTicketsOfOrdersQuery,
  buildUnpaidOrdersOfMembersQuery,
  buildWaitlistEntriesOfMembersQuery,
  MAX_DISJUNCTION_COUNT,
} from '@domain/ticketing/queries';
import { CONFIRMED_TICKET_STATUSES, getHolderCollection, ticketCollection } from '@domain/tickets/ticket';
import type { Dependencies } from '@server/lib/dependencies';
import { createQuery, parseSnapshot, readDocumentsById } from '@server/lib/firestore';

import { SeatLedger } from './SeatLedger';

/** What a decision needs to have loaded. Precondition: the orders and tickets belong to the ledger's event. */
export interface LedgerScope {
  /** Each member, with her bookings: confirmed tickets, unpaid order and waitlist entry. */
  memberIds?: string[];
  /** Each order, with its tickets and the bookings of its buyer and their holders. */
  orderIds?: string[];
  /** Each ticket, with the bookings of its holder. */
  ticketIds?: string[];
  includesWaitlist?: boolean;
}

async function queryByIds<Model extends StoredDocument>(
  firestore: Firestore,
  transaction: Transaction,
  ids: string[],
  buildQuery: (idChunk: string[]) => QuerySpec<Model>,
  chunkSize = MAX_DISJUNCTION_COUNT,
): Promise<Model[]> {
  const queries = splitIntoChunks(ids, chunkSize).map((idChunk) =>
    createQuery(firestore, buildQuery(idChunk)),
  );
  return (await Promise.all(queries.map((query) => transaction.get(query)))).flatMap(parseSnapshot);
}

async function loadOrderTickets(
  ledger: SeatLedger,
  transaction: Transaction,
  orderIds: string[],
): Promise<void> {
  ledger.tickets.addStoredDocuments(
    await queryByIds(ledger.firestore, transaction, orderIds, buildTicketsOfOrdersQuery),
  );
}

/** Queries only for members with a `holders` document, so a burst of first bookings runs no ticket query. */
async function loadConfirmedTickets(
  ledger: SeatLedger,
  transaction: Transaction,
  memberIds: string[],
): Promise<void> {
  const { firestore, event } = ledger;
  const candidateIds = event.confirmedSeatCount > 0 ? memberIds : [];
  const holders = await readDocumentsById(
    firestore,
    getHolderCollection(event.id),
    candidateIds,
    transaction,
  );
  for (const memberId of memberIds) ledger.storedHolderStates.set(memberId, holders.has(memberId));
  ledger.tickets.addStoredDocuments(
    await queryByIds(
      firestore,
      transaction,
      [...holders.keys()],
      (holderIds) => buildConfirmedTicketsOfMembersQuery(event.id, holderIds),
      MAX_DISJUNCTION_COUNT / CONFIRMED_TICKET_STATUSES.length,
    ),
  );
}

async function loadUnpaidOrders(
  ledger: SeatLedger,
  transaction: Transaction,
  memberIds: string[],
): Promise<void> {
  const { firestore, event } = ledger;
  if (event.heldSeatCount === 0) return;
  const orders = await queryByIds(firestore, transaction, memberIds, (buyerIds) =>
    buildUnpaidOrdersOfMembersQuery(event.id, buyerIds),
  );
  const newOrderIds = orders.map(({ id }) => id).filter((id) => ledger.orders.getDocument(id) === undefined);
  ledger.orders.addStoredDocuments(orders);
  await loadOrderTickets(ledger, transaction, newOrderIds);
}

async function loadWaitlistEntries(
  { firestore, event, waitlistEntries }: SeatLedger,
  transaction: Transaction,
  memberIds: string[] | 'all',
): Promise<void> {
  if (event.heldSeatCount + event.waitingCount === 0) return;
  waitlistEntries.addStoredDocuments(
    memberIds === 'all'
      ? parseSnapshot(await transaction.get(createQuery(firestore, buildEventWaitlistQuery(event.id))))
      : await queryByIds(firestore, transaction, memberIds, (ids) =>
          buildWaitlistEntriesOfMembersQuery(event.id, ids),
        ),
  );
}

export async function loadMembers(
  ledger: SeatLedger,
  transaction: Transaction,
  memberIds: string[],
): Promise<void> {
  const members = await readDocumentsById(ledger.firestore, memberCollection, memberIds, transaction);
  for (const [memberId, member] of members) ledger.members.set(memberId, member);
}

/** Loads the union of `scopes`. Precondition: `event` was read in `transaction`, which has no writes yet. */
export async function loadLedger(
  { firestore, getCurrentTime }: Dependencies,
  transaction: Transaction,
  event: ClubEvent,
  scopes: readonly LedgerScope[],
): Promise<SeatLedger> {
  const ledger = new SeatLedger(firestore, event, getCurrentTime());
  const orderIds = scopes.flatMap((scope) => scope.orderIds ?? []);
  const ticketIds = scopes.flatMap((scope) => scope.ticketIds ?? []);
  const [orders, tickets] = await Promise.all([
    readDocumentsById(firestore, orderCollection, orderIds, transaction),
    readDocumentsById(firestore, ticketCollection, ticketIds, transaction),
  ]);
  ledger.orders.addStoredDocuments(orders.values());
  ledger.tickets.addStoredDocuments(tickets.values());
  await loadOrderTickets(ledger, transaction, [...orders.keys()]);

  const ownerIds = [...orders.values(), ...ledger.tickets.listDocuments()].map(({ memberId }) => memberId);
  const memberIds = [...new Set([...scopes.flatMap((scope) => scope.memberIds ?? []), ...ownerIds])];
  await Promise.all([
    loadMembers(ledger, transaction, memberIds),
    loadConfirmedTickets(ledger, transaction, memberIds),
    loadUnpaidOrders(ledger, transaction, memberIds),
    loadWaitlistEntries(
      ledger,
      transaction,
      scopes.some((scope) => scope.includesWaitlist) ? 'all' : memberIds,
    ),
  ]);
  return ledger;
}
