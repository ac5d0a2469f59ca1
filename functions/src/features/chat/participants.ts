import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { conversationCollection, MAX_GROUP_SIZE, type Conversation } from '@domain/chat/conversation';
import { createParticipant, getParticipantCollection } from '@domain/chat/participant';
import { memberCollection } from '@domain/members/member';
import { blockCollection, getBlockId } from '@domain/moderation/block';
import { HOUR_MS } from '@domain/time/durations';
import type { CallerContext } from '@server/lib/callable';
import { getReference, readDocumentsById } from '@server/lib/firestore';
import type { RateLimit } from '@server/lib/rateLimiter';
import { createRefusal } from '@server/lib/refusal';

/** Counts requests that put other members into a conversation. */
export const INVITATION_RATE_LIMIT: RateLimit = { name: 'chatInvitation', maxCount: 60, windowMs: HOUR_MS };

async function assertInvitable(
  { firestore, caller }: CallerContext,
  transaction: Transaction,
  inviteeIds: string[],
): Promise<void> {
  const blockIds = inviteeIds.flatMap((id) => [getBlockId(caller.id, id), getBlockId(id, caller.id)]);
  const [invitees, blocks] = await Promise.all([
    readDocumentsById(firestore, memberCollection, inviteeIds, transaction),
    readDocumentsById(firestore, blockCollection, blockIds),
  ]);
  for (const inviteeId of inviteeIds) {
    if (blocks.has(getBlockId(caller.id, inviteeId))) {
      throw createRefusal('chat_member_blocked', `Member ${caller.id} has blocked member ${inviteeId}.`);
    }
    // One refusal for both causes, so that it does not disclose a block.
    if (invitees.get(inviteeId)?.status !== 'active' || blocks.has(getBlockId(inviteeId, caller.id))) {
      throw createRefusal('chat_member_unavailable', `Member ${inviteeId} cannot join the conversation.`);
    }
  }
}

/** Stores `conversation` with those of `memberIds` who are not in it yet. Writes nothing if there are none. */
export async function addParticipants(
  context: CallerContext,
  transaction: Transaction,
  conversation: Conversation,
  memberIds: readonly string[],
): Promise<void> {
  const { firestore, caller, getCurrentTime } = context;
  const addedIds = [...new Set(memberIds)].filter((id) => !conversation.participantIds.includes(id));
  if (addedIds.length === 0) return;
  const participantIds = [...conversation.participantIds, ...addedIds];
  if (participantIds.length > MAX_GROUP_SIZE) {
    throw createRefusal('group_full', `${participantIds.length} participants exceed ${MAX_GROUP_SIZE}.`, {
      maximum: MAX_GROUP_SIZE,
    });
  }
  const inviteeIds = addedIds.filter((id) => id !== caller.id);
  await assertInvitable(context, transaction, inviteeIds);

  const now = getCurrentTime();
  transaction.set(getReference(firestore, conversationCollection, conversation.id), {
    ...conversation,
    participantIds,
    lastActivityAt: now,
  });
  for (const memberId of addedIds) {
    transaction.set(
      getReference(firestore, getParticipantCollection(conversation.id), memberId),
      createParticipant(conversation.id, memberId, now),
    );
  }
}

/** Precondition: `conversation` was read in the same `transaction`. */
export function removeParticipant(
  firestore: Firestore,
  transaction: Transaction,
  conversation: Conversation,
  memberId: string,
): void {
  if (!conversation.participantIds.includes(memberId)) return;
  transaction.update(getReference(firestore, conversationCollection, conversation.id), {
    participantIds: conversation.participantIds.filter((id) => id !== memberId),
  });
  transaction.delete(getReference(firestore, getParticipantCollection(conversation.id), memberId));
}

/** Does nothing if the conversation does not exist or `memberId` is not in it. */
export function endParticipation(
  firestore: Firestore,
  conversationId: string,
  memberId: string,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const reference = getReference(firestore, conversationCollection, conversationId);
    const conversation = (await transaction.get(reference)).data();
    if (conversation !== undefined) removeParticipant(firestore, transaction, conversation, memberId);
  });
}
