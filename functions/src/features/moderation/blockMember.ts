import { profileCollection } from '@domain/members/member';
import { MAX_BLOCK_COUNT } from '@domain/moderation/block';
import type { blockMemberContract } from '@domain/moderation/contracts';
import type { Handler } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import { addBlock } from './addBlock';

export const blockMember: Handler<typeof blockMemberContract> = async (context, { memberId }) => {
  const { firestore, caller } = context;
  if (memberId === caller.id) throw createRefusal('self_block', `memberId ${memberId} is the caller.`);
  await firestore.runTransaction(async (transaction) => {
    const { exists } = await transaction.get(getReference(firestore, profileCollection, memberId));
    if (!exists) throw createRefusal('member_not_found', `Member ${memberId} has no profile.`);
    if (!(await addBlock(context, transaction, memberId))) {
      throw createRefusal('block_limit_reached', `Member ${caller.id} has ${MAX_BLOCK_COUNT} blocks.`, {
        maximum: MAX_BLOCK_COUNT,
      });
    }
  });
  return {};
};
