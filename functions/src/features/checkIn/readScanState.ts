import type { DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { createGuest, type Guest } from '@domain/checkIn/guest';
import { scanCollection, scanSchema, type Scan } from '@domain/checkIn/scan';
import { eventCollection, eventSchema, type ClubEvent } from '@domain/events/event';
import { memberCollection, memberSchema } from '@domain/members/member';
import { ticketCollection, ticketSchema, type Ticket } from '@domain/tickets/ticket';
import type { DeferredCallerContext } from '@server/lib/callable';
import { getReference, parseDocument } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

interface TicketState {
  ticket: Ticket;
  guest: Guest;
  /** The precondition of a write to the ticket. */
  updateTime: Timestamp | undefined;
}

export interface ScanState {
  event: ClubEvent;
  /** The log entry of an earlier request with the same `scanId`. */
  loggedScan: Scan | undefined;
  ticketState: TicketState | undefined;
}

function parseOptionalDocument<Model>(
  schema: z.ZodType<Model>,
  snapshot: DocumentSnapshot | undefined,
): Model | undefined {
  return snapshot?.exists ? parseDocument(schema, snapshot) : undefined;
}

/** Authorises the caller and reads all that decides a scan in two round trips; the second is for the holder. */
export async function readScanState(
  { firestore, callerId, authorizeCaller }: DeferredCallerContext,
  { eventId, scanId, ticketId }: { eventId: string; scanId: string; ticketId: string | null },
): Promise<ScanState> {
  const [callerSnapshot, eventSnapshot, scanSnapshot, ticketSnapshot] = await firestore.getAll(
    firestore.doc(`${memberCollection.path}/${callerId}`),
    firestore.doc(`${eventCollection.path}/${eventId}`),
    firestore.doc(`${scanCollection.path}/${scanId}`),
    ...(ticketId === null ? [] : [firestore.doc(`${ticketCollection.path}/${ticketId}`)]),
  );
  authorizeCaller(parseOptionalDocument(memberSchema, callerSnapshot));
  const event = parseOptionalDocument(eventSchema, eventSnapshot);
  if (event === undefined) throw createRefusal('event_not_found', `Event ${eventId} does not exist.`);

  const loggedScan = parseOptionalDocument(scanSchema, scanSnapshot);
  const ticket = parseOptionalDocument(ticketSchema, ticketSnapshot);
  if (ticket === undefined) return { event, loggedScan, ticketState: undefined };
  const holder = (await getReference(firestore, memberCollection, ticket.memberId).get()).data();
  const guest = createGuest(ticket, holder);
  return { event, loggedScan, ticketState: { ticket, guest, updateTime: ticketSnapshot?.updateTime } };
}
