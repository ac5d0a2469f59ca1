import { z } from 'zod';

import { createIssue } from '../fields';
import { DAY_MS } from './durations';
import { getDateFormatter } from './formatterCache';

/** A wall-clock reading without a zone. */
export interface LocalDateTime {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:mm` */
  time: string;
}

function isTimeZone(name: string): boolean {
  try {
    getDateFormatter('en-US', { timeZone: name });
    // Node accepts offsets such as `+03:00`, which Hermes does not.
    return /^[A-Z]/.test(name);
  } catch (error) {
    if (error instanceof RangeError) return false;
    throw error;
  }
}

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, createIssue('invalid_time_zone'));

export function isLocalDateTime(value: LocalDateTime): boolean {
  return /^20\d\d-\d\d-\d\d$/.test(value.date) && !Number.isNaN(parseAsUtc(value));
}

export const localDateTimeSchema = z
  .object({ date: z.string(), time: z.string() })
  .refine(isLocalDateTime, createIssue('invalid_date_time'));

export function convertToLocalDateTime(instant: Date, timeZone: string): LocalDateTime {
  // Reading digits from `format` behaves the same on V8 and on both Hermes platforms.
  const text = getDateFormatter('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).format(instant);
  const [day = '', month = '', year = '', hour = '', minute = ''] = text.split(/\D+/);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function parseAsUtc({ date, time }: LocalDateTime): number {
  return Date.parse(`${date}T${time}:00Z`);
}

/** Adds wall-clock time, which no daylight-saving change affects. */
export function shiftLocalDateTime(value: LocalDateTime, durationMs: number): LocalDateTime {
  return convertToLocalDateTime(new Date(parseAsUtc(value) + durationMs), 'UTC');
}

/** Returns `null` for a time that a daylight-saving change skips, and the earlier instant for a repeated one. */
export function convertToInstant(localDateTime: LocalDateTime, timeZone: string): Date | null {
  const wallClockMs = parseAsUtc(localDateTime);
  const readWallClock = (epochMs: number): number =>
    parseAsUtc(convertToLocalDateTime(new Date(epochMs), timeZone));
  const epochMs = [wallClockMs - DAY_MS, wallClockMs + DAY_MS]
    .map((probeMs) => wallClockMs - (readWallClock(probeMs) - probeMs))
    .find((candidateMs) => readWallClock(candidateMs) === wallClockMs);
  return epochMs === undefined ? null : new Date(epochMs);
}

/** Calendar days from `start` to `end` in `timeZone`: 0 on the same day, 1 on the next. */
export function countCalendarDays(start: Date, end: Date, timeZone: string): number {
  const getMidnight = (instant: Date): number => Date.parse(convertToLocalDateTime(instant, timeZone).date);
  return (getMidnight(end) - getMidnight(start)) / DAY_MS;
}
