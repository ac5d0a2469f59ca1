import { eventCollection, isFreeEvent, type ClubEvent } from '@domain/events/event';
import type { Member } from '@domain/members/member';
import { eventNoticeCollection, type EventNotice } from '@domain/ticketing/notice';
import { orderCollection, type Order } from '@domain/ticketing/order';
import { waitlistEntryCollection, type WaitlistEntry } from '@domain/ticketing/waitlistEntry';
import {
  getHolderCollection,
  isTicketConfirmed,
  ticketCollection,
  type Ticket,
} from '@domain/tickets/ticket';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time/durations';
import { getReminderId } from '@server/features/notices';
import { readDocumentsById } from '@server/lib/firestore';

import { TEST_LOGINS } from '../testLogins';
import { SAMPLE_EVENTS } from './events';
import { buildTicket } from './factories';
import { SAMPLE_MEMBERS } from './members';
import { buildOrder } from './orderFactory';
import { writeDocuments, type Seeder } from './seeder';

const TICKET_STATUSES = { paid: 'valid', refunded: 'refunded', failed: 'cancelled' } as const;
const SALES_DURATION_MS = 21 * DAY_MS;
const BOOKING_INTERVAL_MS = 5 * HOUR_MS + 17 * MINUTE_MS;

interface SampleBooking extends Pick<Member, 'id' | 'firstName'> {
  guestNames?: string[];
  status?: keyof typeof TICKET_STATUSES;
}

const { standard, vip } = TEST_LOGINS;
const { gala, breakfast, ceramics, privateView, yoga, bookClub } = SAMPLE_EVENTS;

/** An empty name is an unnamed guest. */
const GALA_GUEST_NAMES: Record<string, string[]> = {
  'cagla-sen': ['Derya'],
  'melis-akin': ['Bahar', 'Sevgi', 'Tuğçe'],
  'pinar-ates': [''],
  'gizem-polat': ['Aslı', 'Duygu'],
  'nazli-ergin': ['Handan'],
  'freya-lund': ['Astrid'],
  'priya-nair': ['Anjali', ''],
};

const SAMPLE_BOOKINGS: Record<string, SampleBooking[]> = {
  [gala.id]: [
    ...SAMPLE_MEMBERS.map((member) => ({ ...member, guestNames: GALA_GUEST_NAMES[member.id] })),
    { ...TEST_LOGINS.suspended, status: 'refunded' },
    { ...vip, status: 'failed' },
    vip,
    { ...standard, guestNames: ['Zeynep'] },
  ],
  [breakfast.id]: [standard, ...SAMPLE_MEMBERS.slice(20)],
  [ceramics.id]: SAMPLE_MEMBERS.slice(0, 11),
  [privateView.id]: [vip],
  [yoga.id]: [vip, ...SAMPLE_MEMBERS.slice(8, 17)],
  [bookClub.id]: [standard, ...SAMPLE_MEMBERS.slice(0, 20)],
};

const SAMPLE_WAITLISTS: Record<string, Pick<Member, 'id'>[]> = { [yoga.id]: SAMPLE_MEMBERS.slice(2, 4) };

/** An order and its first ticket have an id such as `bosphorus-gala-defne`; guests' tickets append `-2`, `-3`. */
function buildBooking(
  event: ClubEvent,
  booking: SampleBooking,
  bookingIndex: number,
): { orders: Order[]; tickets: Ticket[] } {
  const { id: memberId, firstName, guestNames = [], status = 'paid' } = booking;
  const id = status === 'paid' ? `${event.id}-${memberId}` : `${event.id}-${memberId}-${status}`;
  const createdAt = addMilliseconds(event.startsAt, bookingIndex * BOOKING_INTERVAL_MS - SALES_DURATION_MS);
  const quantity = guestNames.length + 1;
  const tickets = [firstName, ...guestNames].map((holderName, index) =>
    buildTicket({
      id: index === 0 ? id : `${id}-${index + 1}`,
      eventId: event.id,
      memberId,
      holderName,
      isGuest: index > 0,
      status: TICKET_STATUSES[status],
      issuedAt: status === 'failed' ? null : createdAt,
      // A door that cached an earlier seed fetches only the tickets that changed since.
      updatedAt: new Date(),
      ...(!isFreeEvent(event) && {
        kind: 'paid',
        orderId: id,
        orderPosition: index + 1,
        orderQuantity: quantity,
      }),
      ...(event.id === bookClub.id &&
        memberId === standard.id && { status: 'checked_in', checkedInAt: event.startsAt }),
    }),
  );
  if (isFreeEvent(event)) return { orders: [], tickets };
  const order = buildOrder({
    id,
    eventId: event.id,
    memberId,
    quantity,
    ticketIds: tickets.map((ticket) => ticket.id),
    amountMinor: quantity * event.priceMinor,
    currency: event.currency,
    status,
    failureReason: status === 'failed' ? 'declined' : null,
    createdAt,
  });
  return { orders: [order], tickets };
}

function buildWaitlist(eventId: string, now: Date): WaitlistEntry[] {
  return (SAMPLE_WAITLISTS[eventId] ?? []).map(({ id: memberId }, index) => ({
    id: `${eventId}-${memberId}`,
    eventId,
    memberId,
    status: 'waiting',
    offerExpiresAt: null,
    sequenceNumber: index,
    createdAt: addMilliseconds(now, index * HOUR_MS - DAY_MS),
  }));
}

/** Without this record, the scheduler would remind tonight's guests at an arbitrary moment of a test run. */
function buildSentReminders(event: ClubEvent): EventNotice[] {
  if (event.id !== gala.id) return [];
  const content = { type: 'reminder' } as const;
  return [
    {
      id: getReminderId(event),
      eventId: event.id,
      content,
      recipientIds: null,
      isSent: true,
      expiresAt: event.endsAt,
    },
  ];
}

export const seedTickets: Seeder = async ({ firestore, getCurrentTime }) => {
  const events = await readDocumentsById(firestore, eventCollection, Object.keys(SAMPLE_BOOKINGS));
  const writes = [...events.values()].flatMap((event) => {
    const bookings = (SAMPLE_BOOKINGS[event.id] ?? []).map((booking, index) =>
      buildBooking(event, booking, index),
    );
    const tickets = bookings.flatMap((booking) => booking.tickets);
    const confirmedTickets = tickets.filter(isTicketConfirmed);
    const holders = [...new Set(confirmedTickets.map(({ memberId }) => memberId))].map((id) => ({ id }));
    const waitlist = buildWaitlist(event.id, getCurrentTime());
    return [
      writeDocuments(firestore, ticketCollection, tickets),
      writeDocuments(
        firestore,
        orderCollection,
        bookings.flatMap(({ orders }) => orders),
      ),
      writeDocuments(firestore, getHolderCollection(event.id), holders),
      writeDocuments(firestore, waitlistEntryCollection, waitlist),
      writeDocuments(firestore, eventNoticeCollection, buildSentReminders(event)),
      writeDocuments(firestore, eventCollection, [
        { ...event, confirmedSeatCount: confirmedTickets.length, waitingCount: waitlist.length },
      ]),
    ];
  });
  await Promise.all(writes);
};
