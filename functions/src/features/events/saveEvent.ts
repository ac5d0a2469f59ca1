import type { Transaction } from 'firebase-admin/firestore';

import type { saveEventContract } from '@domain/events/contracts';
import { formatCoordinates } from '@domain/events/coordinates';
import {
  eventCollection,
  eventSchema,
  hasEventEnded,
  isFreeEvent,
  type ClubEvent,
} from '@domain/events/event';
import { createSearchTokens } from '@domain/search';
import { recordAuditEntry } from '@server/lib/auditLog';
import type { Handler, HandlerInput } from '@server/lib/callable';
import type { Dependencies } from '@server/lib/dependencies';
import { getCollection } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import { attachMedia } from '../media';
import { holdOfferedSeat, loadLedger, offerFreeSeats, type SeatLedger } from '../seats';

type EventFields = Omit<HandlerInput<typeof saveEventContract>, 'eventId' | 'requestId'>;

function assertEditAllowed(event: ClubEvent, fields: EventFields): void {
  if (event.status === 'cancelled') throw createRefusal('event_cancelled', `Event ${event.id} is cancelled.`);
  const takenSeatCount = event.confirmedSeatCount + event.heldSeatCount;
  if (takenSeatCount === 0) return;
  const summary = `event ${event.id} has ${takenSeatCount} confirmed or held seats`;
  if (fields.capacity < takenSeatCount) {
    throw createRefusal('capacity_below_sales', `capacity ${fields.capacity} is too low: ${summary}.`, {
      minimum: takenSeatCount,
    });
  }
  // One currency per event keeps its revenue a single sum.
  const hasCurrencyChanged = !isFreeEvent(event) && fields.currency !== event.currency;
  if (isFreeEvent(fields) !== isFreeEvent(event) || hasCurrencyChanged) {
    throw createRefusal('pricing_locked', `The currency and free or paid kind are fixed: ${summary}.`);
  }
  if (fields.status === 'draft')
    throw createRefusal('publication_locked', `status cannot be draft: ${summary}.`);
}

/** A mistyped date would end an upcoming event, and so void its tickets with no refund. */
function assertEndAllowed(storedEvent: ClubEvent | undefined, fields: EventFields, now: Date): void {
  const hasStarted = storedEvent?.status === 'published' && storedEvent.startsAt <= now;
  if (fields.status === 'published' && !hasStarted && fields.endsAt <= now) {
    throw createRefusal('event_in_past', `endsAt ${fields.endsAt.toISOString()} is in the past.`);
  }
}

function announceChanges(ledger: SeatLedger, previousEvent: ClubEvent): void {
  const { event, now } = ledger;
  if (event.confirmedSeatCount === 0 || hasEventEnded(event, now)) return;
  const hasTimeChanged =
    event.startsAt.getTime() !== previousEvent.startsAt.getTime() ||
    event.endsAt.getTime() !== previousEvent.endsAt.getTime();
  const hasVenueChanged =
    event.venueName !== previousEvent.venueName ||
    event.address !== previousEvent.address ||
    formatCoordinates(event) !== formatCoordinates(previousEvent);
  if (hasTimeChanged) event.timeChangedAt = now;
  if (hasVenueChanged) event.venueChangedAt = now;
  if (hasTimeChanged) ledger.addNotice({ type: hasVenueChanged ? 'time_and_venue_changed' : 'time_changed' });
  else if (hasVenueChanged) ledger.addNotice({ type: 'venue_changed' });
}

/** Returns the ledger to write. A raised capacity goes to the waitlist in the same transaction. */
async function editEvent(
  dependencies: Dependencies,
  transaction: Transaction,
  storedEvent: ClubEvent,
  fields: EventFields,
): Promise<SeatLedger> {
  assertEditAllowed(storedEvent, fields);
  // An earlier start shortens the open offers.
  const scope = { includesWaitlist: fields.startsAt < storedEvent.startsAt };
  const ledger = await loadLedger(dependencies, transaction, storedEvent, [scope]);
  Object.assign(ledger.event, fields);
  for (const entry of ledger.waitlistEntries.listDocuments()) {
    if (entry.offerExpiresAt !== null) holdOfferedSeat(ledger, entry, entry.offerExpiresAt);
  }
  announceChanges(ledger, storedEvent);
  await offerFreeSeats(ledger, transaction);
  return ledger;
}

export const saveEvent: Handler<typeof saveEventContract> = async (
  context,
  { eventId, requestId, ...input },
) => {
  const events = getCollection(context.firestore, eventCollection);
  const reference = events.doc(eventId ?? requestId ?? events.doc().id);
  const fields = { ...input, searchTokens: createSearchTokens(input.title, input.venueName, input.address) };

  await context.firestore.runTransaction(async (transaction) => {
    const storedEvent = (await transaction.get(reference)).data();
    if (storedEvent === undefined && eventId !== null) {
      throw createRefusal('event_not_found', `Event ${eventId} does not exist.`);
    }
    const ledger = storedEvent && (await editEvent(context, transaction, storedEvent, fields));
    assertEndAllowed(storedEvent, fields, context.getCurrentTime());
    const writeCover = await attachMedia(context, transaction, {
      ownerId: context.caller.id,
      purpose: 'cover',
      url: fields.coverUrl,
      previousUrl: storedEvent?.coverUrl ?? null,
    });

    writeCover();
    if (ledger === undefined)
      transaction.create(reference, eventSchema.parse({ ...fields, id: reference.id }));
    else ledger.writeChanges(transaction);
    recordAuditEntry(context, transaction, {
      action: 'event_saved',
      targetId: reference.id,
      targetLabel: fields.title,
    });
  });
  return { eventId: reference.id };
};
