import { randomUUID } from 'node:crypto';

import { raffleSchema, type Raffle } from '@domain/raffles/raffle';
import type { RaffleEntry } from '@domain/raffles/raffleEntry';
import { addMilliseconds, DAY_MS } from '@domain/time/durations';
import { createEntry } from '@server/features/raffles/createEntry';

/** An open standalone raffle with one entry per member unless `overrides` say otherwise. */
export function buildRaffle(overrides: Partial<Raffle> = {}): Raffle {
  return raffleSchema.parse({
    id: randomUUID(),
    kind: 'standalone',
    title: 'Theatre Night',
    prize: 'Two stalls seats for the opening night.',
    closesAt: addMilliseconds(new Date(), 3 * DAY_MS),
    maxEntriesPerMember: 1,
    vipOnly: false,
    status: 'open',
    ...overrides,
  });
}

/** All entries of one member in `raffle`. */
export function buildEntries(
  raffle: Raffle,
  memberId: string,
  entryCount = 1,
  createdAt = new Date(),
): RaffleEntry[] {
  return Array.from({ length: entryCount }, (_, index) => ({
    ...createEntry(raffle, { memberId, entryNumber: index + 1, requestId: randomUUID(), createdAt }),
    isLatest: index + 1 === entryCount,
  }));
}
