import { conversationCollection, createMessagePreview } from '@domain/chat/conversation';
import { getMessageCollection } from '@domain/chat/message';
import { getParticipantCollection, removeUnreadMessages } from '@domain/chat/participant';
import { buildUnreadParticipantsQuery } from '@domain/chat/queries';
import type { Dependencies } from '@server/lib/dependencies';
import { createQuery, getReference, parseSnapshot, readDocumentsById } from '@server/lib/firestore';

import { prepareImageDeletion } from './messageImages';

/** Replaces messages with tombstones, also in the preview and the unread counts. Ignores unknown ids. */
export async function removeMessages(
  dependencies: Dependencies,
  conversationId: string,
  messageIds: readonly string[],
): Promise<void> {
  const { firestore, getCurrentTime } = dependencies;
  const messageCollection = getMessageCollection(conversationId);
  const conversationReference = getReference(firestore, conversationCollection, conversationId);

  await firestore.runTransaction(async (transaction) => {
    const messages = await readDocumentsById(firestore, messageCollection, messageIds, transaction);
    const conversation = (await transaction.get(conversationReference)).data();
    const participants = parseSnapshot(
      await transaction.get(createQuery(firestore, buildUnreadParticipantsQuery(conversationId))),
    );
    const deleteImages = await prepareImageDeletion(dependencies, transaction, [...messages.values()]);

    deleteImages();
    for (const message of messages.values()) {
      const deletedAt = message.deletedAt ?? getCurrentTime();
      const tombstoneFields = { body: '', imageUrl: null, deletedAt };
      transaction.update(getReference(firestore, messageCollection, message.id), tombstoneFields);
      if (conversation?.lastMessage?.id === message.id) {
        const lastMessage = createMessagePreview({ ...message, ...tombstoneFields });
        transaction.update(conversationReference, { lastMessage });
      }
    }
    for (const participant of participants) {
      const updatedParticipant = removeUnreadMessages(participant, messageIds);
      if (updatedParticipant.unreadCount === participant.unreadCount) continue;
      const reference = getReference(firestore, getParticipantCollection(conversationId), participant.id);
      transaction.set(reference, updatedParticipant);
    }
  });
}

export function removeMessage(
  dependencies: Dependencies,
  conversationId: string,
  messageId: string,
): Promise<void> {
  return removeMessages(dependencies, conversationId, [messageId]);
}
