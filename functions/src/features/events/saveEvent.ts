import type { saveEventContract } from '@domain/events/contracts';
import { formatCoordinates } from '@domain/events/coordinates';
import { eventCollection, isFreeEvent, type ClubEvent } from '@domain/events/event';
import { createSearchTokens } from '@domain/search';
import { recordAuditEntry } from '@server/lib/auditLog';
import type { Handler, HandlerInput } from '@server/lib/callable';
import { getCollection } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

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

function markChanges(
  event: ClubEvent | undefined,
  fields: EventFields,
  now: Date,
): Pick<ClubEvent, 'timeChangedAt' | 'venueChangedAt'> {
  if (event === undefined || event.confirmedSeatCount === 0)
    return { timeChangedAt: null, venueChangedAt: null };
  const hasTimeChanged =
    event.startsAt.getTime() !== fields.startsAt.getTime() ||
    event.endsAt.getTime() !== fields.endsAt.getTime();
  const hasVenueChanged =
    event.venueName !== fields.venueName ||
    event.address !== fields.address ||
    formatCoordinates(event) !== formatCoordinates(fields);
  return {
    timeChangedAt: hasTimeChanged ? now : event.timeChangedAt,
    venueChangedAt: hasVenueChanged ? now : event.venueChangedAt,
  };
}

export const saveEvent: Handler<typeof saveEventContract> = async (
  context,
  { eventId, requestId, ...fields },
) => {
  const events = getCollection(context.firestore, eventCollection);
  const reference = events.doc(eventId ?? requestId ?? events.doc().id);

  await context.firestore.runTransaction(async (transaction) => {
    const now = context.getCurrentTime();
    const storedEvent = (await transaction.get(reference)).data();
    if (storedEvent !== undefined) assertEditAllowed(storedEvent, fields);
    else if (eventId !== null) throw createRefusal('event_not_found', `Event ${eventId} does not exist.`);
    if (fields.status === 'published' && storedEvent?.status !== 'published' && fields.endsAt <= now) {
      throw createRefusal('event_in_past', `endsAt ${fields.endsAt.toISOString()} is in the past.`);
    }

    transaction.set(reference, {
      id: reference.id,
      confirmedSeatCount: 0,
      heldSeatCount: 0,
      waitingCount: 0,
      ...storedEvent,
      ...fields,
      ...markChanges(storedEvent, fields, now),
      searchTokens: createSearchTokens(fields.title, fields.venueName, fields.address),
    });
    recordAuditEntry(context, transaction, {
      action: 'event_saved',
      targetId: reference.id,
      targetLabel: fields.title,
    });
  });
  return { eventId: reference.id };
};
