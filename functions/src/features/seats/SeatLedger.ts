import { isDeepStrictEqual } from 'node:util';

import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { eventCollection, type ClubEvent } from '@domain/events/event';
import type { Member } from '@domain/members/member';
import type { NoticeContent } from '@domain/ticketing/notice';
import { getSeatHoldCollection, orderCollection, type Order, type SeatHold } from '@domain/ticketing/order';
import { waitlistEntryCollection, type WaitlistEntry } from '@domain/ticketing/waitlistEntry';
import {
  getHolderCollection,
  isTicketConfirmed,
  ticketCollection,
  type Ticket,
} from '@domain/tickets/ticket';
import { getCollection, getReference } from '@server/lib/firestore';

import { writeNotice } from '../notices';
import { TrackedDocuments } from './TrackedDocuments';

/**
 * One event's seats within one transaction. Every seat change is made here, in memory, and the event's
 * counters, `holders` and `seatHolds` follow from the changed tickets, orders and waitlist entries.
 * A lookup finds only the documents of the `LedgerScope` that was loaded.
 */
export class SeatLedger {
  readonly event: ClubEvent;
  /** A deleted account has no entry. */
  readonly members = new Map<string, Member>();
  /** For each member whose bookings are loaded, whether her `holders` document exists. */
  readonly storedHolderStates = new Map<string, boolean>();
  readonly seatHolds: TrackedDocuments<SeatHold>;
  readonly orders = new TrackedDocuments(orderCollection, ({ id, memberId, status }, increment) => {
    if (status !== 'created') return;
    if (increment === 1) this.seatHolds.setDocument({ id: memberId, orderId: id });
    else this.seatHolds.deleteDocument(memberId);
  });
  readonly tickets = new TrackedDocuments(ticketCollection, (ticket, increment) => {
    if (isTicketConfirmed(ticket)) this.event.confirmedSeatCount += increment;
    if (ticket.status === 'pending_payment') this.event.heldSeatCount += increment;
  });
  readonly waitlistEntries = new TrackedDocuments(waitlistEntryCollection, ({ status }, increment) => {
    this.event[status === 'offered' ? 'heldSeatCount' : 'waitingCount'] += increment;
  });
  private readonly additionalWrites: ((transaction: Transaction) => void)[] = [];

  constructor(
    readonly firestore: Firestore,
    private readonly storedEvent: ClubEvent,
    readonly now: Date,
  ) {
    this.event = { ...storedEvent };
    this.seatHolds = new TrackedDocuments(getSeatHoldCollection(storedEvent.id));
  }

  /** The confirmed ticket that admits the member herself rather than a guest. */
  findOwnTicket(memberId: string): Ticket | undefined {
    return this.tickets.listDocuments(
      (ticket) => ticket.memberId === memberId && !ticket.isGuest && isTicketConfirmed(ticket),
    )[0];
  }

  listOrderTickets({ ticketIds }: Order): Ticket[] {
    return ticketIds.flatMap((ticketId) => this.tickets.getDocument(ticketId) ?? []);
  }

  findUnpaidOrder(memberId: string): Order | undefined {
    const seatHold = this.seatHolds.getDocument(memberId);
    return seatHold && this.orders.getDocument(seatHold.orderId);
  }

  findWaitlistEntry(memberId: string): WaitlistEntry | undefined {
    return this.waitlistEntries.listDocuments((entry) => entry.memberId === memberId)[0];
  }

  /** Releases the seat of her offer, if she has one. */
  removeFromWaitlist(memberId: string): void {
    const entry = this.findWaitlistEntry(memberId);
    if (entry !== undefined) this.waitlistEntries.deleteDocument(entry.id);
  }

  /** Defers a write to the commit, because Firestore allows no read after a write. */
  addWrite(write: (transaction: Transaction) => void): void {
    this.additionalWrites.push(write);
  }

  /** Without `recipientIds`, the notice goes to every ticket holder. */
  addNotice(content: NoticeContent, recipientIds?: string[]): void {
    if (recipientIds?.length === 0) return;
    const notice = { eventId: this.event.id, content, recipientIds };
    this.addWrite((transaction) => writeNotice(this.firestore, transaction, notice, this.now));
  }

  writeChanges(transaction: Transaction): void {
    const { firestore, event } = this;
    if (!isDeepStrictEqual(event, this.storedEvent)) {
      transaction.set(getReference(firestore, eventCollection, event.id), event);
    }
    this.orders.writeChanges(firestore, transaction);
    this.seatHolds.writeChanges(firestore, transaction);
    this.tickets.writeChanges(firestore, transaction, { updatedAt: this.now });
    this.waitlistEntries.writeChanges(firestore, transaction);
    this.writeHolders(transaction);
    for (const write of this.additionalWrites) write(transaction);
  }

  private writeHolders(transaction: Transaction): void {
    // Whoever held a ticket at the cancellation keeps access to the event and receives its notices.
    if (this.event.status === 'cancelled') return;
    const holders = getCollection(this.firestore, getHolderCollection(this.event.id));
    const holderIds = new Set(this.tickets.listDocuments(isTicketConfirmed).map(({ memberId }) => memberId));
    for (const [memberId, wasHolder] of this.storedHolderStates) {
      if (holderIds.has(memberId) === wasHolder) continue;
      if (wasHolder) transaction.delete(holders.doc(memberId));
      else transaction.set(holders.doc(memberId), { id: memberId });
    }
  }
}
