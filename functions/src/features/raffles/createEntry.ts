import type { Raffle } from '@domain/raffles/raffle';
import type { RaffleEntry } from '@domain/raffles/raffleEntry';
import { deriveDocumentId } from '@server/lib/crypto';

/** The id derives from `entryNumber`, so two requests can never both store a member's nth entry. */
export function createEntry(
  raffle: Raffle,
  fields: Pick<RaffleEntry, 'memberId' | 'entryNumber' | 'requestId' | 'createdAt'>,
): RaffleEntry {
  return {
    ...fields,
    id: deriveDocumentId(raffle.id, fields.memberId, String(fields.entryNumber)),
    raffleId: raffle.id,
    raffleKind: raffle.kind,
    title: raffle.title,
    prize: raffle.prize,
    isLatest: true,
    result: 'pending',
  };
}
