import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { QuerySpec, StoredDocument } from '@domain/collection';
import { raffleCollection, type Raffle } from '@domain/raffles/raffle';
import { buildConfirmedTicketsOfMembersQuery } from '@domain/ticketing/queries';
import { createQuery, getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

export async function readRaffle(
  firestore: Firestore,
  transaction: Transaction,
  raffleId: string,
): Promise<Raffle> {
  const raffle = (await transaction.get(getReference(firestore, raffleCollection, raffleId))).data();
  if (raffle === undefined) throw createRefusal('raffle_not_found', `Raffle ${raffleId} does not exist.`);
  return raffle;
}

export function assertNotDrawn({ id, status }: Raffle): void {
  if (status === 'drawn') throw createRefusal('raffle_drawn', `Raffle ${id} has been drawn.`);
}

export async function hasMatch<Model extends StoredDocument>(
  firestore: Firestore,
  transaction: Transaction,
  spec: QuerySpec<Model>,
): Promise<boolean> {
  return !(await transaction.get(createQuery(firestore, { ...spec, limit: 1 }))).empty;
}

export async function hasQualifyingTicket(
  firestore: Firestore,
  transaction: Transaction,
  { eventId }: Raffle,
  memberId: string,
): Promise<boolean> {
  return (
    eventId !== null &&
    hasMatch(firestore, transaction, buildConfirmedTicketsOfMembersQuery(eventId, [memberId]))
  );
}
