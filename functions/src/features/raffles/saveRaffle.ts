import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { eventCollection } from '@domain/events/event';
import type { saveRaffleContract } from '@domain/raffles/contracts';
import { buildRaffleEntriesQuery } from '@domain/raffles/queries';
import { raffleCollection, type Raffle } from '@domain/raffles/raffle';
import { recordAuditEntry } from '@server/lib/auditLog';
import type { Handler, HandlerInput } from '@server/lib/callable';
import { getCollection, getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import { assertNotDrawn, hasMatch } from './raffleDocuments';

type RaffleFields = Omit<HandlerInput<typeof saveRaffleContract>, 'raffleId' | 'requestId'>;

async function assertEventLinkable(
  firestore: Firestore,
  transaction: Transaction,
  eventId: string,
): Promise<void> {
  const event = (await transaction.get(getReference(firestore, eventCollection, eventId))).data();
  if (event === undefined) throw createRefusal('event_not_found', `Event ${eventId} does not exist.`);
  if (event.status === 'cancelled') throw createRefusal('event_cancelled', `Event ${eventId} is cancelled.`);
}

async function assertEditAllowed(
  firestore: Firestore,
  transaction: Transaction,
  raffle: Raffle,
  fields: RaffleFields,
): Promise<void> {
  assertNotDrawn(raffle);
  const hasChangedTerms =
    fields.kind !== raffle.kind ||
    fields.eventId !== raffle.eventId ||
    fields.vipOnly !== raffle.vipOnly ||
    fields.maxEntriesPerMember < raffle.maxEntriesPerMember;
  if (hasChangedTerms && (await hasMatch(firestore, transaction, buildRaffleEntriesQuery(raffle.id)))) {
    throw createRefusal(
      'raffle_terms_locked',
      `Raffle ${raffle.id} has entries: kind, eventId and vipOnly are fixed, and maxEntriesPerMember cannot decrease.`,
    );
  }
}

function createRaffle(id: string, { winnerCount = 1, ...fields }: RaffleFields, now: Date): Raffle {
  if (fields.closesAt <= now) {
    throw createRefusal('raffle_closes_in_past', `closesAt ${fields.closesAt.toISOString()} is in the past.`);
  }
  return { ...fields, id, winnerCount, status: 'open', draw: null, hasStaleEntries: false };
}

/** A past `closesAt` closes the raffle, but is not stored: it could predate accepted entries. */
function applyEdit(raffle: Raffle, fields: RaffleFields, now: Date): Raffle {
  const isOpen = fields.closesAt > now;
  const actualClosingTime = raffle.closesAt < now ? raffle.closesAt : now;
  return {
    ...raffle,
    ...fields,
    status: isOpen ? 'open' : 'closed',
    closesAt: isOpen ? fields.closesAt : actualClosingTime,
    hasStaleEntries: raffle.hasStaleEntries || fields.title !== raffle.title || fields.prize !== raffle.prize,
  };
}

export const saveRaffle: Handler<typeof saveRaffleContract> = async (
  context,
  { raffleId, requestId, ...fields },
) => {
  const { firestore, getCurrentTime } = context;
  const raffles = getCollection(firestore, raffleCollection);
  const reference = raffles.doc(raffleId ?? requestId ?? raffles.doc().id);

  await firestore.runTransaction(async (transaction) => {
    const storedRaffle = (await transaction.get(reference)).data();
    if (storedRaffle !== undefined) await assertEditAllowed(firestore, transaction, storedRaffle, fields);
    else if (raffleId !== null) throw createRefusal('raffle_not_found', `Raffle ${raffleId} does not exist.`);
    if (fields.eventId !== null && fields.eventId !== storedRaffle?.eventId) {
      await assertEventLinkable(firestore, transaction, fields.eventId);
    }

    const now = getCurrentTime();
    const raffle = storedRaffle
      ? applyEdit(storedRaffle, fields, now)
      : createRaffle(reference.id, fields, now);
    transaction.set(reference, raffle);
    recordAuditEntry(context, transaction, {
      action: 'raffle_saved',
      targetId: raffle.id,
      targetLabel: raffle.title,
    });
  });
  return { raffleId: reference.id };
};
