import type { Firestore } from 'firebase-admin/firestore';

import { eventCollection, type ClubEvent } from '@domain/events/event';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

export async function readEvent(firestore: Firestore, eventId: string): Promise<ClubEvent> {
  const event = (await getReference(firestore, eventCollection, eventId).get()).data();
  if (event === undefined) throw createRefusal('event_not_found', `Event ${eventId} does not exist.`);
  return event;
}
