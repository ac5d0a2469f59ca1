import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { drawRaffleContract } from '@domain/raffles/contracts';
import { countEntries, selectWinningEntries } from '@domain/raffles/draw';
import { raffleCollection, type Draw, type Raffle } from '@domain/raffles/raffle';
import { raffleEntryCollection } from '@domain/raffles/raffleEntry';
import { recordAuditEntry } from '@server/lib/auditLog';
import type { CallerContext, Handler } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import { closeRaffleIfOverdue } from './closeRaffles';
import { findIneligibleMemberIds, listMemberIds, partitionEntries } from './drawEligibility';
import { readRaffle } from './raffleDocuments';
import { syncEntries } from './syncRaffleEntries';
import { readWinnerIds } from './winners';

interface DrawState {
  /** The stored raffle. */
  raffle: Raffle;
  /** The members whom earlier attempts selected and found ineligible. */
  ineligibleMemberIds: string[];
}

/**
 * Commits all winners in one transaction.
 * It commits nothing when the raffle changed while the entries were read, or when a winner is ineligible.
 */
async function attemptDraw(
  context: CallerContext,
  { raffle: closedRaffle, ineligibleMemberIds }: DrawState,
): Promise<DrawState> {
  const { firestore, caller, getCurrentTime } = context;
  const { eligibleEntries, excludedEntries } = await partitionEntries(
    context,
    closedRaffle,
    ineligibleMemberIds,
  );
  const winningEntries = selectWinningEntries(eligibleEntries, closedRaffle.winnerCount, randomInt);

  return firestore.runTransaction(async (transaction) => {
    const raffle = await readRaffle(firestore, transaction, closedRaffle.id);
    if (!isDeepStrictEqual(raffle, closedRaffle)) return { raffle, ineligibleMemberIds };
    const rejectedIds = await findIneligibleMemberIds(
      context,
      transaction,
      raffle,
      listMemberIds(winningEntries),
    );
    if (rejectedIds.length > 0)
      return { raffle, ineligibleMemberIds: [...ineligibleMemberIds, ...rejectedIds] };

    const draw: Draw = {
      drawnBy: caller.id,
      drawnAt: getCurrentTime(),
      entryCount: countEntries(eligibleEntries),
      excludedEntryCount: countEntries(excludedEntries),
      winnerCount: winningEntries.length,
    };
    const drawnRaffle: Raffle = { ...raffle, status: 'drawn', draw, hasStaleEntries: true };
    const { title, prize } = raffle;
    transaction.set(getReference(firestore, raffleCollection, raffle.id), drawnRaffle);
    for (const { id } of winningEntries) {
      transaction.update(getReference(firestore, raffleEntryCollection, id), { title, prize, result: 'won' });
    }
    recordAuditEntry(context, transaction, {
      action: 'raffle_drawn',
      targetId: raffle.id,
      targetLabel: title,
    });
    return { raffle: drawnRaffle, ineligibleMemberIds };
  });
}

export const drawRaffle: Handler<typeof drawRaffleContract> = async (context, { raffleId }) => {
  let state: DrawState = { raffle: await closeRaffleIfOverdue(context, raffleId), ineligibleMemberIds: [] };
  while (state.raffle.status === 'closed') state = await attemptDraw(context, state);
  const { raffle } = state;
  if (raffle.status === 'open') {
    throw createRefusal(
      'raffle_still_open',
      `Raffle ${raffleId} is open until ${raffle.closesAt.toISOString()}.`,
    );
  }
  if (raffle.hasStaleEntries) await syncEntries(context, raffle);
  return { winnerIds: await readWinnerIds(context.firestore, raffleId) };
};
