import type { Firestore } from 'firebase-admin/firestore';

import { eventCollection, hasEventEnded } from '@domain/events/event';
import type { Member } from '@domain/members/member';
import { DELETED_MEMBER_ID, type Order } from '@domain/ticketing/order';
import {
  buildMemberOrdersQuery,
  buildMemberTicketsQuery,
  buildMemberWaitlistQuery,
  buildTransferredTicketsQuery,
} from '@domain/ticketing/queries';
import type { WaitlistEntry } from '@domain/ticketing/waitlistEntry';
import { getHolderCollection, type Ticket } from '@domain/tickets/ticket';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference, readAllPages, readDocumentsById } from '@server/lib/firestore';
import { updateAllPages } from '@server/lib/updateAllPages';

import { failOrder, queueRefund, sendRefunds } from '../orders';
import { changeSeats, type SeatLedger } from '../seats';

function readBookings(firestore: Firestore, memberId: string): Promise<[Ticket[], Order[], WaitlistEntry[]]> {
  return Promise.all([
    readAllPages(firestore, buildMemberTicketsQuery(memberId)),
    readAllPages(firestore, buildMemberOrdersQuery(memberId)),
    readAllPages(firestore, buildMemberWaitlistQuery(memberId)),
  ]);
}

/** A refund covers a whole order, so it must not void a ticket that was used or given to another member. */
function isRefundDue(ledger: SeatLedger, order: Order): boolean {
  return (
    order.status === 'paid' &&
    order.refundStatus === null &&
    ledger.now < ledger.event.startsAt &&
    ledger
      .listOrderTickets(order)
      .every(({ memberId, status }) => memberId === order.memberId && status === 'valid')
  );
}

function releaseSeats(ledger: SeatLedger, memberId: string): void {
  for (const order of ledger.orders.listDocuments((candidate) => candidate.memberId === memberId)) {
    if (order.status === 'created') failOrder(ledger, order, 'cancelled');
    else if (isRefundDue(ledger, order)) queueRefund(ledger, order, 'account_deleted');
  }
  ledger.removeFromWaitlist(memberId);
  // A past event keeps its attendance figures.
  if (hasEventEnded(ledger.event, ledger.now)) return;
  for (const ticket of ledger.tickets.listDocuments((candidate) => candidate.memberId === memberId)) {
    if (ticket.status === 'valid') ledger.tickets.setDocument({ ...ticket, status: 'cancelled' });
  }
}

/** Leaves out QR tokens and checkout URLs, which would let whoever obtains the file use them. */
export async function exportMemberData(
  { firestore }: Dependencies,
  member: Member,
): Promise<Record<string, unknown>> {
  const bookings = await readBookings(firestore, member.id);
  const events = await readDocumentsById(
    firestore,
    eventCollection,
    bookings.flat().map(({ eventId }) => eventId),
  );
  const addEventTitle = (booking: { eventId: string }): object => ({
    ...booking,
    eventTitle: events.get(booking.eventId)?.title ?? null,
  });
  const [tickets, orders, waitlistEntries] = bookings;
  return {
    tickets: tickets.map(({ qrToken, revokedQrTokens, transferredBy, ...ticket }) => addEventTitle(ticket)),
    orders: orders.map(({ checkoutUrl, ...order }) => addEventTitle(order)),
    waitlistEntries: waitlistEntries.map(addEventTitle),
  };
}

/** Releases her seats, then keeps her tickets and orders as anonymous records. */
export async function eraseMemberData(dependencies: Dependencies, { id: memberId }: Member): Promise<void> {
  const { firestore, getCurrentTime } = dependencies;
  const bookings = await readBookings(firestore, memberId);
  const [tickets, orders] = bookings;
  for (const eventId of new Set(bookings.flat().map((booking) => booking.eventId))) {
    const selectIds = (documents: (Ticket | Order)[]): string[] =>
      documents.filter((document) => document.eventId === eventId).map(({ id }) => id);
    const scope = { memberIds: [memberId], orderIds: selectIds(orders), ticketIds: selectIds(tickets) };
    await changeSeats(dependencies, eventId, scope, (ledger) => releaseSeats(ledger, memberId));
    await getReference(firestore, getHolderCollection(eventId), memberId).delete();
  }
  await sendRefunds(
    dependencies,
    orders.map(({ id }) => id),
  );

  const updatedAt = getCurrentTime();
  await updateAllPages(firestore, buildMemberOrdersQuery(memberId), {
    memberId: DELETED_MEMBER_ID,
    checkoutUrl: null,
  });
  await updateAllPages(firestore, buildMemberTicketsQuery(memberId), {
    memberId: DELETED_MEMBER_ID,
    holderName: '',
    updatedAt,
  });
  await updateAllPages(firestore, buildTransferredTicketsQuery(memberId), { transferredBy: null, updatedAt });
}
