import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@domain/arrays';
import type { QuerySpec, StoredDocument } from '@domain/collection';
import type { ClubEvent } from '@domain/events/event';
import { memberCollection } from '@domain/members/member';
import {
  buildConfirmedTicketsOfMembersQuery,
  buildEventWaitlistQuery,
  buildWaitlistEntriesOfMembersQuery,
  MAX_DISJUNCTION_COUNT,
} from '@domain/ticketing/queries';
import { CONFIRMED_TICKET_STATUSES, getHolderCollection } from '@domain/tickets/ticket';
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

async function loadOrders(
  { firestore, orders, tickets }: SeatLedger,
  transaction: Transaction,
  orderIds: string[],
): Promise<void> {
  const loadedOrders = await orders.loadDocuments(firestore, transaction, orderIds);
  const ticketIds = loadedOrders.flatMap((order) => order.ticketIds);
  await tickets.loadDocuments(firestore, transaction, ticketIds);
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
  // A cancelled event issues no ticket and keeps its holders, so no decision depends on her other tickets.
  if (event.status === 'cancelled') return;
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
  if (ledger.event.heldSeatCount === 0) return;
  const seatHolds = await ledger.seatHolds.loadDocuments(ledger.firestore, transaction, memberIds);
  const orderIds = seatHolds.map(({ orderId }) => orderId);
  await loadOrders(ledger, transaction, orderIds);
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
  await Promise.all([
    loadOrders(ledger, transaction, orderIds),
    ledger.tickets.loadDocuments(firestore, transaction, ticketIds),
  ]);

  const bookings = [...ledger.orders.listDocuments(), ...ledger.tickets.listDocuments()];
  const ownerIds = bookings.map(({ memberId }) => memberId);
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
