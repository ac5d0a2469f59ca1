import { buildMessage } from '@dev/seed/chatFactories';
import { createConversationContract } from '@domain/chat/contracts';
import { conversationCollection } from '@domain/chat/conversation';
import { getMessageCollection, type Message } from '@domain/chat/message';
import { getParticipantCollection } from '@domain/chat/participant';
import { uploadMediaContract } from '@domain/media/contracts';
import type { Member } from '@domain/members/member';
import { deviceTokenCollection, type PushPayload } from '@domain/notifications/push';
import { distributeMessage } from '@server/features/chat/distributeMessage';

import { createTestServer } from './testServer';

/** A test server with a recording push service, and a group that Defne owns with Elif and Nil. */
export async function createChatServer() {
  const sentPushes: PushPayload[] = [];
  const server = createTestServer({
    pushService: {
      async send(_memberId, payload) {
        sentPushes.push(payload);
        return { invalidTokens: [] };
      },
    },
  });

  async function addMemberWithDevice(firstName: string, overrides: Partial<Member> = {}) {
    const id = firstName.toLowerCase();
    await server.addDocuments(deviceTokenCollection, [
      { id, memberId: id, token: id, platform: 'ios', updatedAt: new Date() },
    ]);
    return server.addMember({ id, firstName, ...overrides });
  }

  const [defne, elif, nil] = await Promise.all(
    ['Defne', 'Elif', 'Nil'].map((name) => addMemberWithDevice(name)),
  );
  const { conversationId } = await server.callFunction(createConversationContract, defne, {
    kind: 'group',
    name: 'Gala table',
    memberIds: [elif.id, nil.id],
  });

  /** Writes a message as the app does, without running the trigger. */
  async function storeMessage(sender: Member, overrides: Partial<Message> = {}) {
    server.advanceClock(1);
    const createdAt = server.dependencies.getCurrentTime();
    const message = buildMessage({ conversationId, senderId: sender.id, createdAt, ...overrides });
    await server.addDocuments(getMessageCollection(message.conversationId), [message]);
    return message;
  }

  const runTrigger = (message: Message) =>
    distributeMessage(server.dependencies, { conversationId: message.conversationId, messageId: message.id });

  return {
    ...server,
    defne,
    elif,
    nil,
    conversationId,
    sentPushes,
    addMemberWithDevice,
    storeMessage,
    runTrigger,
    async sendMessage(sender: Member, overrides?: Partial<Message>) {
      const message = await storeMessage(sender, overrides);
      await runTrigger(message);
      return message;
    },
    async uploadImage(owner: Member) {
      const input = {
        requestId: crypto.randomUUID(),
        path: `conversations/${conversationId}`,
        base64: '/9j/4AAQ',
      };
      return (await server.callFunction(uploadMediaContract, owner, input)).url;
    },
    readConversation: (id = conversationId) => server.readDocument(conversationCollection, id),
    readMessages: (id = conversationId) => server.readCollection(getMessageCollection(id)),
    async readUnreadCounts(id = conversationId) {
      const participants = await server.readCollection(getParticipantCollection(id));
      return Object.fromEntries(participants.map(({ memberId, unreadCount }) => [memberId, unreadCount]));
    },
  };
}
