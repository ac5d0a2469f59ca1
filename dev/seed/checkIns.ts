import { buildGuestTicketsQuery } from '@domain/checkIn/queries';
import { SCAN_RETENTION_MS, scanCollection, scanSchema, type Scan } from '@domain/checkIn/scan';
import { eventCollection, type ClubEvent } from '@domain/events/event';
import { ticketCollection, type Ticket } from '@domain/tickets/ticket';
import { addMilliseconds, MINUTE_MS } from '@domain/time/durations';
import type { Dependencies } from '@server/lib/dependencies';
import { readAllPages, readDocumentsById } from '@server/lib/firestore';

import { TEST_LOGINS } from '../testLogins';
import { SAMPLE_EVENTS } from './events';
import { SAMPLE_MEMBERS } from './members';
import { writeDocuments, type Seeder } from './seeder';

const ARRIVAL_WINDOW_MS = 60 * MINUTE_MS;

/** Three in five sample members. The test logins' tickets stay as they are, so that they can be scanned. */
const ARRIVED_MEMBER_NAMES = new Map(
  SAMPLE_MEMBERS.filter((_, index) => [0, 3, 4].includes(index % 5)).map(({ id, firstName }) => [
    id,
    firstName,
  ]),
);

function buildScan(ticket: Ticket, scannedAt: Date, overrides: Partial<Scan> = {}): Scan {
  return scanSchema.parse({
    id: `${ticket.id}-${overrides.category ?? 'admitted'}`,
    eventId: ticket.eventId,
    actorId: TEST_LOGINS.admin.id,
    ticketId: ticket.id,
    reference: ticket.reference,
    holderId: ticket.memberId,
    holderName: ticket.holderName,
    hostName: ticket.isGuest ? ARRIVED_MEMBER_NAMES.get(ticket.memberId) : null,
    outcome: 'checked_in',
    category: 'admitted',
    checkedInAt: ticket.checkedInAt,
    scannedAt,
    expiresAt: addMilliseconds(scannedAt, SCAN_RETENTION_MS),
    ...overrides,
  });
}

async function seedArrivals({ firestore, getCurrentTime }: Dependencies, event: ClubEvent): Promise<void> {
  const now = getCurrentTime();
  const windowEnd = new Date(Math.min(now.getTime(), event.startsAt.getTime() + ARRIVAL_WINDOW_MS / 2));
  const arrivedTickets = (await readAllPages(firestore, buildGuestTicketsQuery(event.id)))
    .filter(({ status, memberId }) => status === 'valid' && ARRIVED_MEMBER_NAMES.has(memberId))
    .map((ticket, index, { length }) => {
      // The arcsine spaces the arrivals so that they peak in the middle of the window.
      const windowFraction = 0.5 + Math.asin((2 * index + 1) / length - 1) / Math.PI;
      const checkedInAt = addMilliseconds(windowEnd, -windowFraction * ARRIVAL_WINDOW_MS);
      return {
        ...ticket,
        status: 'checked_in' as const,
        checkedInAt,
        checkInScanId: `${ticket.id}-admitted`,
        updatedAt: now,
      };
    });
  const scans = arrivedTickets.flatMap((ticket, index) => {
    const admission = buildScan(ticket, ticket.checkedInAt);
    if (index !== 1 && index !== 3) return [admission];
    const repeat = buildScan(ticket, addMilliseconds(ticket.checkedInAt, 4 * MINUTE_MS), {
      outcome: 'already_checked_in',
      category: index === 1 ? 'refused' : 'conflict',
      isOffline: index === 3,
    });
    return [admission, repeat];
  });
  await Promise.all([
    writeDocuments(firestore, ticketCollection, arrivedTickets),
    writeDocuments(firestore, scanCollection, scans),
  ]);
}

export const seedCheckIns: Seeder = async (dependencies) => {
  const eventIds = [SAMPLE_EVENTS.gala.id, SAMPLE_EVENTS.bookClub.id];
  const events = await readDocumentsById(dependencies.firestore, eventCollection, eventIds);
  await Promise.all([...events.values()].map((event) => seedArrivals(dependencies, event)));
};
