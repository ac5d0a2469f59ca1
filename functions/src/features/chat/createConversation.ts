import { randomUUID } from 'node:crypto';

import type { createConversationContract } from '@domain/chat/contracts';
import { conversationCollection, type Conversation } from '@domain/chat/conversation';
import type { Handler } from '@server/lib/callable';
import { deriveDocumentId } from '@server/lib/crypto';
import { getReference } from '@server/lib/firestore';
import { enforceRateLimit } from '@server/lib/rateLimiter';
import { createRefusal } from '@server/lib/refusal';

import { addParticipants, INVITATION_RATE_LIMIT } from './participants';

export function getPrivateConversationId(pairIds: readonly string[]): string {
  return deriveDocumentId('private', ...[...pairIds].sort());
}

/** A repeat returns the same conversation. For a private one, it also brings back a member who left. */
export const createConversation: Handler<typeof createConversationContract> = async (
  context,
  { kind, memberIds, name, requestId },
) => {
  const { firestore, caller, getCurrentTime } = context;
  if (memberIds.every((id) => id === caller.id)) {
    throw createRefusal('invalid_input', `memberIds holds only the caller ${caller.id}.`);
  }
  await enforceRateLimit(context, INVITATION_RATE_LIMIT, caller.id);

  const isGroup = kind === 'group';
  const pairIds = isGroup ? [] : [caller.id, ...memberIds];
  const conversationId = isGroup
    ? deriveDocumentId('group', caller.id, requestId ?? randomUUID())
    : getPrivateConversationId(pairIds);

  await firestore.runTransaction(async (transaction) => {
    const reference = getReference(firestore, conversationCollection, conversationId);
    const storedConversation = (await transaction.get(reference)).data();
    if (isGroup && storedConversation !== undefined) return;
    const now = getCurrentTime();
    const conversation: Conversation = storedConversation ?? {
      id: conversationId,
      kind,
      name: isGroup ? name : null,
      createdBy: caller.id,
      createdAt: now,
      participantIds: [],
      pairIds,
      lastMessage: null,
      lastActivityAt: now,
    };
    await addParticipants(context, transaction, conversation, [caller.id, ...memberIds]);
  });
  return { conversationId };
};
