import { blockCollection, getBlockId } from '@domain/moderation/block';
import type { unblockMemberContract } from '@domain/moderation/contracts';
import type { Handler } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';

export const unblockMember: Handler<typeof unblockMemberContract> = async (
  { firestore, caller },
  { memberId },
) => {
  await getReference(firestore, blockCollection, getBlockId(caller.id, memberId)).delete();
  return {};
};
