import { z } from 'zod';

import { defineCollection } from '../collection';
import type { ClubEvent } from '../events/event';
import { idSchema, instantSchema, makeNullable } from '../fields';
import { HOUR_MS } from '../time/durations';

export const WAITLIST_OFFER_DURATION_MS = 12 * HOUR_MS;
/** Lets one transaction offer seats to, or remove, every waiting member. */
export const MAX_WAITLIST_LENGTH = 2000;

/** Deleted when the member leaves, takes a seat or lets her offer expire. */
const waitlistEntrySchema = z.object({
  id: idSchema,
  memberId: idSchema,
  eventId: idSchema,
  /** `offered`: one seat is held for her until `offerExpiresAt`. */
  status: z.enum(['waiting', 'offered']),
  offerExpiresAt: makeNullable(instantSchema),
  /** Orders an event's entries by arrival. Values are increasing but not consecutive. */
  sequenceNumber: z.number().int(),
  createdAt: instantSchema,
});
export type WaitlistEntry = z.infer<typeof waitlistEntrySchema>;
export const waitlistEntryCollection = defineCollection('waitlistEntries', waitlistEntrySchema);

export function isWaitlistOpen(event: ClubEvent, now: Date): boolean {
  return event.status === 'published' && now < event.startsAt;
}

export function isOfferOpen(entry: WaitlistEntry, now: Date): boolean {
  return entry.offerExpiresAt !== null && entry.offerExpiresAt > now;
}
