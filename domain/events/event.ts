import { z } from 'zod';

import { defineCollection } from '../collection';
import { countSchema, idSchema, instantSchema, makeNullable, mediaUrlSchema } from '../fields';
import { currencySchema } from '../money';
import { searchTokensSchema } from '../search';
import { timeZoneSchema } from '../time/timeZones';

/** Also bounds how far back the query for upcoming events has to look. */
export const MAX_EVENT_DURATION_DAYS = 31;

export const eventSchema = z.object({
  id: idSchema,
  title: z.string(),
  description: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  timeZone: timeZoneSchema,
  venueName: z.string(),
  address: z.string(),
  lat: z.number(),
  lng: z.number(),
  coverUrl: makeNullable(mediaUrlSchema),
  priceMinor: z.number().int(),
  currency: currencySchema,
  capacity: z.number().int(),
  vipOnly: z.boolean(),
  status: z.enum(['draft', 'published', 'cancelled']),
  /** Tickets that are `valid` or `checked_in`. */
  confirmedSeatCount: countSchema,
  /** Seats of unpaid orders and open waitlist offers. */
  heldSeatCount: countSchema,
  /** Members on the waitlist who have no offer yet. */
  waitingCount: countSchema,
  /** When the time last changed while the event had ticket holders. */
  timeChangedAt: makeNullable(instantSchema),
  /** When the venue last changed while the event had ticket holders. */
  venueChangedAt: makeNullable(instantSchema),
  searchTokens: searchTokensSchema,
});
/** Not named `Event`, which is a global type. */
export type ClubEvent = z.infer<typeof eventSchema>;
export const eventCollection = defineCollection('events', eventSchema);

export function isFreeEvent(event: Pick<ClubEvent, 'priceMinor'>): boolean {
  return event.priceMinor === 0;
}

export function hasEventEnded(event: ClubEvent, now: Date): boolean {
  return event.endsAt <= now;
}
