import { hasEventEnded, type ClubEvent } from './event';

const LOW_SEAT_THRESHOLD = 10;

/** The figure that members see. It ignores holds, which may still be released. */
export function countRemainingSeats(event: ClubEvent): number {
  return Math.max(0, event.capacity - event.confirmedSeatCount);
}

/** Seats that are neither confirmed nor held. */
export function countAvailableSeats(event: ClubEvent): number {
  return Math.max(0, countRemainingSeats(event) - event.heldSeatCount);
}

export function hasFewSeats(event: ClubEvent): boolean {
  return countRemainingSeats(event) <= LOW_SEAT_THRESHOLD;
}

/** `reserved`: seats remain, but holds or the waitlist have a claim on all of them. */
type Availability = 'draft' | 'cancelled' | 'ended' | 'sold_out' | 'reserved' | 'available';

export function getAvailability(event: ClubEvent, now: Date): Availability {
  if (event.status !== 'published') return event.status;
  if (hasEventEnded(event, now)) return 'ended';
  if (countRemainingSeats(event) === 0) return 'sold_out';
  return countAvailableSeats(event) > event.waitingCount ? 'available' : 'reserved';
}
