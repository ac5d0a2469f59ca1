import { z } from 'zod';

import { defineCollection } from '../collection';
import { countSchema, idSchema, instantSchema, makeNullable } from '../fields';

/** In display order. */
export const RAFFLE_KINDS = ['welcome', 'standalone', 'event'] as const;
export const raffleKindSchema = z.enum(RAFFLE_KINDS);

export const RAFFLE_STATUSES = ['open', 'closed', 'drawn'] as const;
export type RaffleStatus = (typeof RAFFLE_STATUSES)[number];

/** It names no winner, because every member can read a raffle. */
const drawSchema = z.object({
  drawnBy: idSchema,
  drawnAt: instantSchema,
  /** The entries that were eligible at the draw. */
  entryCount: countSchema,
  excludedEntryCount: countSchema,
  /** Below the raffle's `winnerCount` when fewer members were eligible. */
  winnerCount: countSchema,
});
export type Draw = z.infer<typeof drawSchema>;

/** It has no entry counter, so that simultaneous entries never contend for it. */
export const raffleSchema = z.object({
  id: idSchema,
  kind: raffleKindSchema,
  /** Set exactly when `kind` is `event`. */
  eventId: makeNullable(idSchema),
  title: z.string(),
  prize: z.string(),
  closesAt: instantSchema,
  maxEntriesPerMember: z.number().int(),
  winnerCount: z.number().int().default(1),
  vipOnly: z.boolean(),
  status: z.enum(RAFFLE_STATUSES),
  draw: makeNullable(drawSchema),
  /** True from an edit or the draw until every entry has its new text or result. */
  hasStaleEntries: z.boolean().default(false),
});
export type Raffle = z.infer<typeof raffleSchema>;
export const raffleCollection = defineCollection('raffles', raffleSchema);

/** `closesAt` decides, because the stored status only follows at the next scheduled job. */
export function getRaffleStatus(raffle: Raffle, now: Date): RaffleStatus {
  return raffle.status === 'open' && raffle.closesAt <= now ? 'closed' : raffle.status;
}
