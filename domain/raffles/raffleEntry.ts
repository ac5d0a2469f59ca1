import { z } from 'zod';

import { defineCollection } from '../collection';
import { idSchema, instantSchema, makeNullable } from '../fields';
import { raffleKindSchema } from './raffle';

const raffleEntrySchema = z.object({
  id: idSchema,
  raffleId: idSchema,
  memberId: idSchema,
  /** One-based position among the member's entries in this raffle. */
  entryNumber: z.number().int(),
  /** A member's latest entry summarises her participation: its number is her entry count, and only it can win. */
  isLatest: z.boolean(),
  /** `null` for the automatic welcome entry. */
  requestId: makeNullable(z.string()),
  result: z.enum(['pending', 'won', 'lost']),
  raffleKind: raffleKindSchema,
  /** Copied from the raffle, which a member cannot read once her VIP has lapsed. */
  title: z.string(),
  prize: z.string(),
  createdAt: instantSchema,
});
export type RaffleEntry = z.infer<typeof raffleEntrySchema>;
export const raffleEntryCollection = defineCollection('raffleEntries', raffleEntrySchema);

/** What a draw reads of an entry. */
export const drawEntrySchema = raffleEntrySchema.pick({ id: true, memberId: true, entryNumber: true });
export type DrawEntry = z.infer<typeof drawEntrySchema>;
