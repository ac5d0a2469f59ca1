import { conversationCollection, createMessagePreview } from '@domain/chat/conversation';
import { getMessageCollection, type Message } from '@domain/chat/message';
import { addUnreadMessage, createParticipant, getParticipantCollection } from '@domain/chat/participant';
import { buildEventLink } from '@domain/links/eventLinks';
import { buildMediaUrl, mediaCollection, mediaContentCollection } from '@domain/media/media';
import { addMilliseconds, MINUTE_MS } from '@domain/time/durations';
import { getPrivateConversationId } from '@server/features/chat';
import type { Dependencies } from '@server/lib/dependencies';

import { buildConversation, buildMessage } from './chatFactories';
import { renderSamplePhoto } from './chatImage';
import { createConversationScripts, type ConversationScript } from './chatScripts';
import { SAMPLE_EVENTS } from './events';
import { writeDocuments, type Seeder } from './seeder';

async function seedImage({ firestore }: Dependencies, message: Message): Promise<void> {
  const { id, senderId: ownerId, conversationId, createdAt } = message;
  await Promise.all([
    writeDocuments(firestore, mediaCollection, [
      { id, ownerId, purpose: 'chat', conversationId, createdAt, expiresAt: null },
    ]),
    writeDocuments(firestore, mediaContentCollection, [
      { id, mimeType: 'image/png', bytes: renderSamplePhoto(), expiresAt: null },
    ]),
  ]);
}

async function seedConversation(dependencies: Dependencies, script: ConversationScript): Promise<void> {
  const { firestore, getCurrentTime } = dependencies;
  const { participantIds, id = getPrivateConversationId(participantIds) } = script.conversation;
  const messages = script.messages.map(([senderId, ageMinutes, body, hasImage], index) => {
    const messageId = `${id}-${index + 1}`;
    const createdAt = addMilliseconds(getCurrentTime(), -ageMinutes * MINUTE_MS);
    const imageUrl = hasImage ? buildMediaUrl(messageId) : null;
    return buildMessage({ id: messageId, conversationId: id, senderId, body, imageUrl, createdAt });
  });
  const lastMessage = messages.map(createMessagePreview).at(-1);
  const conversation = buildConversation({ ...script.conversation, id, lastMessage });
  const participants = participantIds.map((memberId) => {
    const lastReadMessage = messages.at(-1 - (script.unreadCounts?.[memberId] ?? 0));
    const participant = createParticipant(id, memberId, (lastReadMessage ?? conversation).createdAt);
    return messages.reduce(addUnreadMessage, {
      ...participant,
      muted: script.mutedIds?.includes(memberId) ?? false,
    });
  });

  await Promise.all([
    writeDocuments(firestore, conversationCollection, [conversation]),
    writeDocuments(firestore, getParticipantCollection(id), participants),
    writeDocuments(firestore, getMessageCollection(id), messages),
    ...messages
      .filter(({ imageUrl }) => imageUrl !== null)
      .map((message) => seedImage(dependencies, message)),
  ]);
}

export const seedChat: Seeder = async (dependencies) => {
  const galaLink = buildEventLink(dependencies.settings.linkOrigin, SAMPLE_EVENTS.gala.id);
  await Promise.all(
    createConversationScripts(galaLink).map((script) => seedConversation(dependencies, script)),
  );
};
