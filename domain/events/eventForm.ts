import { z } from 'zod';

import { createIssue } from '../fields';
import { integerTextSchema } from '../integerText';
import type { Locale } from '../locale';
import { CURRENCIES, formatPriceInput, MAX_PRICE_MINOR, parsePrice } from '../money';
import type { RefusalReason } from '../refusals';
import { addMilliseconds, DAY_MS } from '../time/durations';
import {
  convertToInstant,
  convertToLocalDateTime,
  isLocalDateTime,
  localDateTimeSchema,
  parseAsUtc,
  shiftLocalDateTime,
} from '../time/timeZones';
import { eventFieldsSchema, findScheduleViolation } from './contracts';
import { formatCoordinates, isShortMapLink, parseCoordinates } from './coordinates';
import { isFreeEvent, type ClubEvent } from './event';

const { title, description, timeZone, venueName, address, coverUrl, capacity, vipOnly } =
  eventFieldsSchema.shape;

const locationSchema = z
  .string()
  .trim()
  .min(1)
  .transform((text, context) => {
    const coordinates = parseCoordinates(text);
    if (coordinates === null)
      context.addIssue(createIssue(isShortMapLink(text) ? 'short_map_link' : 'invalid_coordinates'));
    return coordinates ?? z.NEVER;
  });

/** Turns what an admin types into the fields of `saveEvent`. */
export const eventFormSchema = z
  .object({
    title,
    description,
    timeZone,
    venueName,
    address,
    vipOnly,
    coverUrl: coverUrl.unwrap(),
    start: localDateTimeSchema,
    end: localDateTimeSchema,
    location: locationSchema,
    price: z.string().trim(),
    currency: z.enum(CURRENCIES),
    capacity: integerTextSchema.pipe(capacity),
  })
  .transform(({ start, end, location, price, ...fields }, context) => {
    function rejectField(reason: RefusalReason, fieldName: string): never {
      context.addIssue(createIssue(reason, fieldName));
      return z.NEVER;
    }
    const startsAt = convertToInstant(start, fields.timeZone);
    if (startsAt === null) return rejectField('skipped_local_time', 'start');
    const endsAt = convertToInstant(end, fields.timeZone);
    if (endsAt === null) return rejectField('skipped_local_time', 'end');
    const scheduleViolation = findScheduleViolation(startsAt, endsAt);
    if (scheduleViolation !== null) return rejectField(scheduleViolation, 'end');
    const priceMinor = price === '' ? 0 : parsePrice(price, fields.currency);
    if (priceMinor === null) return rejectField('invalid_price', 'price');
    if (priceMinor > MAX_PRICE_MINOR) return rejectField('price_too_high', 'price');
    return {
      ...fields,
      ...location,
      priceMinor,
      startsAt: startsAt.toISOString(),
      endsAt: endsAt.toISOString(),
    };
  });

export type EventFormValues = z.input<typeof eventFormSchema>;
export type EventFormOutput = z.output<typeof eventFormSchema>;

export function createBlankEventForm(now: Date, deviceTimeZone: string): EventFormValues {
  const { date } = convertToLocalDateTime(addMilliseconds(now, 7 * DAY_MS), deviceTimeZone);
  return {
    title: '',
    description: '',
    coverUrl: null,
    start: { date, time: '19:00' },
    end: { date, time: '22:00' },
    timeZone: deviceTimeZone,
    venueName: '',
    address: '',
    location: '',
    price: '',
    currency: deviceTimeZone === 'Europe/London' ? 'GBP' : 'TRY',
    capacity: '',
    vipOnly: false,
  };
}

export function convertEventToForm(event: ClubEvent, locale: Locale): EventFormValues {
  return {
    title: event.title,
    description: event.description,
    coverUrl: event.coverUrl,
    start: convertToLocalDateTime(event.startsAt, event.timeZone),
    end: convertToLocalDateTime(event.endsAt, event.timeZone),
    timeZone: event.timeZone,
    venueName: event.venueName,
    address: event.address,
    location: formatCoordinates(event),
    price: isFreeEvent(event) ? '' : formatPriceInput(event.priceMinor, event.currency, locale),
    currency: event.currency,
    capacity: String(event.capacity),
    vipOnly: event.vipOnly,
  };
}

/** A copy on the next future occurrence of the same weekday, at the same wall-clock time. */
export function duplicateEventForm(event: ClubEvent, locale: Locale, now: Date): EventFormValues {
  const weekMs = 7 * DAY_MS;
  const shiftMs = Math.max(1, Math.ceil((now.getTime() - event.startsAt.getTime()) / weekMs)) * weekMs;
  const { start, end, ...values } = convertEventToForm(event, locale);
  return { ...values, start: shiftLocalDateTime(start, shiftMs), end: shiftLocalDateTime(end, shiftMs) };
}

/** The wall-clock duration in milliseconds, or `null` unless `start` and `end` are a valid schedule. */
export function measureFormDuration({ start, end }: EventFormValues): number | null {
  if (!isLocalDateTime(start) || !isLocalDateTime(end)) return null;
  const [startMs, endMs] = [parseAsUtc(start), parseAsUtc(end)];
  return findScheduleViolation(new Date(startMs), new Date(endMs)) === null ? endMs - startMs : null;
}
