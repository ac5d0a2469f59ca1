import { z } from 'zod';

import { createIssue } from '../fields';
import { integerTextSchema } from '../integerText';
import { addMilliseconds, DAY_MS } from '../time/durations';
import {
  convertToInstant,
  convertToLocalDateTime,
  localDateTimeSchema,
  timeZoneSchema,
} from '../time/timeZones';
import { hasRequiredEvent, raffleFieldsSchema } from './contracts';
import type { Raffle } from './raffle';

const { eventId, maxEntriesPerMember, winnerCount } = raffleFieldsSchema.shape;

/** Turns what an admin types into the fields of `saveRaffle`. */
export const raffleFormSchema = raffleFieldsSchema
  .extend({
    eventId: eventId.unwrap(),
    closesAt: localDateTimeSchema,
    timeZone: timeZoneSchema,
    maxEntriesPerMember: integerTextSchema.pipe(maxEntriesPerMember),
    winnerCount: integerTextSchema.pipe(winnerCount),
  })
  .refine(hasRequiredEvent, createIssue('raffle_event_required', 'eventId'))
  .transform(({ timeZone, ...fields }, context) => {
    const closesAt = convertToInstant(fields.closesAt, timeZone);
    if (closesAt !== null) return { ...fields, closesAt: closesAt.toISOString() };
    context.addIssue(createIssue('skipped_local_time', 'closesAt'));
    return z.NEVER;
  });

export type RaffleFormValues = z.input<typeof raffleFormSchema>;
export type RaffleFormOutput = z.output<typeof raffleFormSchema>;

export function createBlankRaffleForm(now: Date, timeZone: string): RaffleFormValues {
  const { date } = convertToLocalDateTime(addMilliseconds(now, 7 * DAY_MS), timeZone);
  return {
    kind: 'standalone',
    eventId: null,
    title: '',
    prize: '',
    closesAt: { date, time: '20:00' },
    timeZone,
    maxEntriesPerMember: '1',
    winnerCount: '1',
    vipOnly: false,
  };
}

export function convertRaffleToForm(raffle: Raffle, timeZone: string): RaffleFormValues {
  return {
    kind: raffle.kind,
    eventId: raffle.eventId,
    title: raffle.title,
    prize: raffle.prize,
    closesAt: convertToLocalDateTime(raffle.closesAt, timeZone),
    timeZone,
    maxEntriesPerMember: String(raffle.maxEntriesPerMember),
    winnerCount: String(raffle.winnerCount),
    vipOnly: raffle.vipOnly,
  };
}
