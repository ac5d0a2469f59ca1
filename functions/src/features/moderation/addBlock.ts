import type { Transaction } from 'firebase-admin/firestore';

import { blockCollection, getBlockId, MAX_BLOCK_COUNT } from '@domain/moderation/block';
import { buildOwnBlocksQuery } from '@domain/moderation/queries';
import type { CallerContext } from '@server/lib/callable';
import { createQuery, getReference } from '@server/lib/firestore';

/**
 * Returns whether the caller now blocks `blockedMemberId`: false means that her block list is full.
 * Precondition: `transaction` has no writes yet.
 */
export async function addBlock(
  { firestore, caller, getCurrentTime }: CallerContext,
  transaction: Transaction,
  blockedMemberId: string,
): Promise<boolean> {
  const id = getBlockId(caller.id, blockedMemberId);
  const { docs: blocks } = await transaction.get(createQuery(firestore, buildOwnBlocksQuery(caller.id)));
  if (blocks.some((block) => block.id === id)) return true;
  if (blocks.length >= MAX_BLOCK_COUNT) return false;
  transaction.set(getReference(firestore, blockCollection, id), {
    id,
    memberId: caller.id,
    blockedMemberId,
    createdAt: getCurrentTime(),
  });
  return true;
}
