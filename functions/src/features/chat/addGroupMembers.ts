import type { addGroupMembersContract } from '@domain/chat/contracts';
import type { Handler } from '@server/lib/callable';
import { enforceRateLimit } from '@server/lib/rateLimiter';

import { readOwnedGroup } from './conversationAccess';
import { addParticipants, INVITATION_RATE_LIMIT } from './participants';

export const addGroupMembers: Handler<typeof addGroupMembersContract> = async (
  context,
  { conversationId, memberIds },
) => {
  await enforceRateLimit(context, INVITATION_RATE_LIMIT, context.caller.id);
  await context.firestore.runTransaction(async (transaction) => {
    const group = await readOwnedGroup(context, transaction, conversationId);
    await addParticipants(context, transaction, group, memberIds);
  });
  return {};
};
