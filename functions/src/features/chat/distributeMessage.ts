import type { Firestore } from 'firebase-admin/firestore';

import { splitIntoChunks } from '@domain/arrays';
import { messageKeySchema } from '@domain/chat/contracts';
import { conversationCollection, createMessagePreview, type Conversation } from '@domain/chat/conversation';
import { compareMessages, getMessageCollection, type Message } from '@domain/chat/message';
import { composeMessageNotification } from '@domain/chat/notificationText';
import { addUnreadMessage, getParticipantCollection, type Participant } from '@domain/chat/participant';
import { profileCollection } from '@domain/members/member';
import { blockCollection, getBlockId } from '@domain/moderation/block';
import { deliverNotification } from '@server/features/notifications';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference, readDocumentsById } from '@server/lib/firestore';

import { retainMessageImage } from './messageImages';

/** Small parallel transactions, so that one member marking a thread read delays few others. */
const RECIPIENT_BATCH_SIZE = 25;

/** Returns `null` if the conversation has been purged. */
function updatePreview(
  firestore: Firestore,
  conversationId: string,
  messageId: string,
): Promise<{ conversation: Conversation; message: Message } | null> {
  const conversationReference = getReference(firestore, conversationCollection, conversationId);
  return firestore.runTransaction(async (transaction) => {
    const [messageSnapshot, conversationSnapshot] = await Promise.all([
      transaction.get(getReference(firestore, getMessageCollection(conversationId), messageId)),
      transaction.get(conversationReference),
    ]);
    const message = messageSnapshot.data();
    const conversation = conversationSnapshot.data();
    if (message === undefined || conversation === undefined) return null;
    if (conversation.lastMessage === null || compareMessages(message, conversation.lastMessage) > 0) {
      transaction.update(conversationReference, {
        lastMessage: createMessagePreview(message),
        lastActivityAt: message.createdAt,
      });
    }
    return { conversation, message };
  });
}

async function listRecipientIds(
  firestore: Firestore,
  { participantIds }: Conversation,
  senderId: string,
): Promise<string[]> {
  const otherIds = participantIds.filter((id) => id !== senderId);
  const blockIds = otherIds.map((id) => getBlockId(id, senderId));
  const blocks = await readDocumentsById(firestore, blockCollection, blockIds);
  return otherIds.filter((id) => !blocks.has(getBlockId(id, senderId)));
}

/** Returns the recipients who have not read `message` yet. */
function markUnread(firestore: Firestore, message: Message, recipientIds: string[]): Promise<Participant[]> {
  const participantCollection = getParticipantCollection(message.conversationId);
  return firestore.runTransaction(async (transaction) => {
    // Reading the message again orders this transaction against its deletion.
    const [messageSnapshot, participants] = await Promise.all([
      transaction.get(getReference(firestore, getMessageCollection(message.conversationId), message.id)),
      readDocumentsById(firestore, participantCollection, recipientIds, transaction),
    ]);
    if (messageSnapshot.data()?.deletedAt !== null) return [];
    const recipients = [...participants.values()].filter(({ lastReadAt }) => lastReadAt < message.createdAt);
    for (const recipient of recipients) {
      const reference = getReference(firestore, participantCollection, recipient.id);
      transaction.set(reference, addUnreadMessage(recipient, message));
    }
    return recipients;
  });
}

/** Updates the preview and unread counts, and sends pushes. Every step is idempotent and order-independent. */
export async function distributeMessage(
  dependencies: Dependencies,
  params: Record<string, string>,
): Promise<void> {
  const { firestore } = dependencies;
  const { conversationId, messageId } = messageKeySchema.parse(params);
  const documents = await updatePreview(firestore, conversationId, messageId);
  if (documents === null) return;
  const { conversation, message } = documents;

  const [recipientIds, senderSnapshot] = await Promise.all([
    listRecipientIds(firestore, conversation, message.senderId),
    getReference(firestore, profileCollection, message.senderId).get(),
    retainMessageImage(dependencies, message),
  ]);
  const recipientBatches = await Promise.all(
    splitIntoChunks(recipientIds, RECIPIENT_BATCH_SIZE).map((ids) => markUnread(firestore, message, ids)),
  );
  const senderName = senderSnapshot.data()?.firstName;
  if (senderName === undefined) return;

  await deliverNotification(dependencies, {
    idempotencyKey: `message/${conversation.id}/${message.id}`,
    recipientIds: recipientBatches.flat().flatMap(({ memberId, muted }) => (muted ? [] : [memberId])),
    category: 'chat',
    destination: { type: 'conversation', conversationId: conversation.id },
    composeText: (locale, recipient) =>
      composeMessageNotification({ ...documents, senderName }, locale, recipient),
  });
}
