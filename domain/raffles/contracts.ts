import { z } from 'zod';

import { defineCallable } from '../callable';
import {
  countSchema,
  createIssue,
  createLineSchema,
  createParagraphSchema,
  emptySchema,
  idSchema,
  isoInstantSchema,
  makeNullable,
  requestIdSchema,
} from '../fields';
import { raffleKindSchema, type Raffle } from './raffle';

export const MAX_ENTRIES_PER_MEMBER = 100;
export const MAX_WINNER_COUNT = 100;
/** A draw reads every entrant's member document and writes every entry. */
export const DRAW_TIMEOUT_SECONDS = 540;

/** The rules of each field, shared by the callable and the admin form. */
export const raffleFieldsSchema = z.object({
  kind: raffleKindSchema,
  eventId: makeNullable(idSchema),
  title: createLineSchema(120),
  prize: createParagraphSchema(500),
  closesAt: isoInstantSchema,
  maxEntriesPerMember: z.number().int().min(1).max(MAX_ENTRIES_PER_MEMBER),
  winnerCount: z.number().int().min(1).max(MAX_WINNER_COUNT),
  vipOnly: z.boolean(),
});

export function hasRequiredEvent({ kind, eventId }: Pick<Raffle, 'kind' | 'eventId'>): boolean {
  return kind !== 'event' || eventId !== null;
}

const raffleReferenceSchema = z.object({ raffleId: idSchema });

export const saveRaffleContract = defineCallable({
  name: 'saveRaffle',
  access: 'admin',
  input: raffleFieldsSchema
    .partial({ winnerCount: true })
    .extend({
      raffleId: makeNullable(idSchema),
      /** Becomes the id of a new raffle, so that a retry edits it instead of creating another. */
      requestId: makeNullable(requestIdSchema),
    })
    .refine(hasRequiredEvent, createIssue('raffle_event_required', 'eventId'))
    .overwrite((input) => (input.kind === 'event' ? input : { ...input, eventId: null })),
  output: raffleReferenceSchema,
});

/** Only before the first entry. A repeat changes nothing. */
export const deleteRaffleContract = defineCallable({
  name: 'deleteRaffle',
  access: 'admin',
  input: raffleReferenceSchema,
  output: emptySchema,
});

export const enterRaffleContract = defineCallable({
  name: 'enterRaffle',
  access: 'member',
  input: raffleReferenceSchema.extend({ requestId: requestIdSchema }),
  output: emptySchema,
});

export const countRaffleEntriesContract = defineCallable({
  name: 'countRaffleEntries',
  access: 'admin',
  input: raffleReferenceSchema,
  output: z.object({ entryCount: countSchema, memberCount: countSchema }),
});

/** A repeat returns the result of the first draw. */
export const drawRaffleContract = defineCallable({
  name: 'drawRaffle',
  access: 'admin',
  input: raffleReferenceSchema,
  output: z.object({ winnerIds: z.array(idSchema) }),
});
