import { z } from 'zod';

import { defineCollection } from '../collection';
import type { ClubEvent } from '../events/event';
import { idSchema, instantSchema, makeNullable } from '../fields';
import { DAY_MS } from '../time/durations';
import { scanOutcomeSchema, type ScanOutcome } from './scanOutcome';

export const SCAN_RETENTION_MS = 365 * DAY_MS;

/** One entry of the scan log. Its id is the request's `scanId`. */
export const scanSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  /** The admin who scanned. */
  actorId: idSchema,
  /** The ticket that the request named, which need not exist. */
  ticketId: makeNullable(idSchema),
  reference: makeNullable(z.string()),
  /** Set only when the request proved the ticket's current token, or was a manual check-in. */
  holderId: makeNullable(idSchema),
  holderName: makeNullable(z.string()),
  hostName: makeNullable(z.string()),
  outcome: scanOutcomeSchema,
  /** `conflict`: an offline door admitted a ticket that the server refuses. */
  category: z.enum(['admitted', 'refused', 'conflict', 'undone']),
  /** The ticket's check-in time at this scan. */
  checkedInAt: makeNullable(instantSchema),
  isManual: z.boolean().default(false),
  isOffline: z.boolean().default(false),
  scannedAt: instantSchema,
  expiresAt: instantSchema,
});
export type Scan = z.infer<typeof scanSchema>;
export const scanCollection = defineCollection('scans', scanSchema);

export function categorizeScan(outcome: ScanOutcome, wasAdmittedOffline: boolean): Scan['category'] {
  if (outcome === 'checked_in') return 'admitted';
  return wasAdmittedOffline ? 'conflict' : 'refused';
}

/**
 * Keeps a device's `scannedAt` unless its clock is evidently wrong: in the future, or more than a day before
 * both the event's start and `now`. The replacement is `now`, or the event's end if that has passed.
 */
export function boundScanTime(
  scannedAt: Date,
  event: Pick<ClubEvent, 'startsAt' | 'endsAt'>,
  now: Date,
): Date {
  const earliestMs = Math.min(event.startsAt.getTime(), now.getTime()) - DAY_MS;
  if (scannedAt.getTime() >= earliestMs && scannedAt <= now) return scannedAt;
  return now < event.endsAt ? now : event.endsAt;
}
