import { z } from 'zod';

import { defineCallable } from '../callable';
import {
  createIssue,
  createLineSchema,
  createParagraphSchema,
  emptySchema,
  idSchema,
  isoInstantSchema,
  makeNullable,
  mediaUrlSchema,
  requestIdSchema,
} from '../fields';
import { currencySchema, MAX_PRICE_MINOR } from '../money';
import { DAY_MS } from '../time/durations';
import { timeZoneSchema } from '../time/timeZones';
import { MAX_EVENT_DURATION_DAYS } from './event';

export const MAX_EVENT_CAPACITY = 10_000;

/** The rules of each field, shared by the callable and the admin form. */
export const eventFieldsSchema = z.object({
  title: createLineSchema(120),
  description: createParagraphSchema(5000, 0),
  startsAt: isoInstantSchema,
  endsAt: isoInstantSchema,
  timeZone: timeZoneSchema,
  venueName: createLineSchema(120),
  address: createLineSchema(250),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  coverUrl: makeNullable(mediaUrlSchema),
  priceMinor: z.number().int().min(0).max(MAX_PRICE_MINOR),
  currency: currencySchema,
  capacity: z.number().int().min(1).max(MAX_EVENT_CAPACITY),
  vipOnly: z.boolean(),
});

export function findScheduleViolation(
  startsAt: Date,
  endsAt: Date,
): 'end_before_start' | 'event_too_long' | null {
  const durationMs = Number(endsAt) - Number(startsAt);
  if (durationMs <= 0) return 'end_before_start';
  return durationMs > MAX_EVENT_DURATION_DAYS * DAY_MS ? 'event_too_long' : null;
}

export const saveEventContract = defineCallable({
  name: 'saveEvent',
  access: 'admin',
  input: eventFieldsSchema
    .extend({
      eventId: makeNullable(idSchema),
      /** Becomes the id of a new event, so that a retry edits it instead of creating another. */
      requestId: makeNullable(requestIdSchema),
      status: z.enum(['draft', 'published']),
    })
    .superRefine(({ startsAt, endsAt }, context) => {
      const violation = findScheduleViolation(startsAt, endsAt);
      if (violation !== null) context.addIssue(createIssue(violation, 'endsAt'));
    }),
  output: z.object({ eventId: idSchema }),
});

export const deleteEventDraftContract = defineCallable({
  name: 'deleteEventDraft',
  access: 'admin',
  input: z.object({ eventId: idSchema }),
  output: emptySchema,
});
