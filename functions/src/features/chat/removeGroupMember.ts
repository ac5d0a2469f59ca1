import type { removeGroupMemberContract } from '@domain/chat/contracts';
import type { Handler } from '@server/lib/callable';

import { readOwnedGroup } from './conversationAccess';
import { removeParticipant } from './participants';

export const removeGroupMember: Handler<typeof removeGroupMemberContract> = async (
  context,
  { conversationId, memberId },
) => {
  await context.firestore.runTransaction(async (transaction) => {
    const group = await readOwnedGroup(context, transaction, conversationId);
    removeParticipant(context.firestore, transaction, group, memberId);
  });
  return {};
};
