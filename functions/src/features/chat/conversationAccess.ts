import type { Transaction } from 'firebase-admin/firestore';

import { conversationCollection, getGroupOwnerId, type Conversation } from '@domain/chat/conversation';
import { getMessageCollection, type Message } from '@domain/chat/message';
import { getParticipantCollection, type Participant } from '@domain/chat/participant';
import type { CallerContext } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

/** An outsider cannot tell an existing conversation from an unknown one. */
function createOutsiderRefusal({ caller }: CallerContext, conversationId: string): Error {
  return createRefusal(
    'conversation_not_found',
    `Member ${caller.id} is not a participant of conversation ${conversationId}.`,
  );
}

export async function readOwnedGroup(
  context: CallerContext,
  transaction: Transaction,
  conversationId: string,
): Promise<Conversation> {
  const { firestore, caller } = context;
  const reference = getReference(firestore, conversationCollection, conversationId);
  const conversation = (await transaction.get(reference)).data();
  if (!conversation?.participantIds.includes(caller.id)) throw createOutsiderRefusal(context, conversationId);
  if (getGroupOwnerId(conversation) !== caller.id) {
    throw createRefusal(
      'owner_required',
      `Conversation ${conversationId} is not a group owned by ${caller.id}.`,
    );
  }
  return conversation;
}

export async function updateCallerParticipant(
  context: CallerContext,
  conversationId: string,
  computeParticipant: (participant: Participant) => Participant,
): Promise<void> {
  const { firestore, caller } = context;
  const reference = getReference(firestore, getParticipantCollection(conversationId), caller.id);
  await firestore.runTransaction(async (transaction) => {
    const participant = (await transaction.get(reference)).data();
    if (participant === undefined) throw createOutsiderRefusal(context, conversationId);
    transaction.set(reference, computeParticipant(participant));
  });
}

export async function readVisibleMessage(
  context: CallerContext,
  conversationId: string,
  messageId: string,
): Promise<Message> {
  const { firestore, caller } = context;
  const [participantSnapshot, messageSnapshot] = await Promise.all([
    getReference(firestore, getParticipantCollection(conversationId), caller.id).get(),
    getReference(firestore, getMessageCollection(conversationId), messageId).get(),
  ]);
  if (!participantSnapshot.exists) throw createOutsiderRefusal(context, conversationId);
  const message = messageSnapshot.data();
  if (message === undefined) throw createRefusal('message_not_found', `Message ${messageId} does not exist.`);
  return message;
}
