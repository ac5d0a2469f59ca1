import { describe, expect, it } from 'vitest';

import { buildMember } from '@dev/seed/factories';
import { writeMembers } from '@dev/seed/seeder';
import {
  addGroupMembersContract,
  createConversationContract,
  deleteMessageContract,
  leaveConversationContract,
  markConversationReadContract,
  setConversationMutedContract,
} from '@domain/chat/contracts';
import { MAX_GROUP_SIZE } from '@domain/chat/conversation';
import { mediaCollection } from '@domain/media/media';
import { blockMemberContract } from '@domain/moderation/contracts';
import { createChatServer } from '@test/server/chatServer';
import { expectRefusal } from '@test/server/expectRefusal';

import { eraseChatData, exportChatData } from './memberData';

describe('distributeMessage', () => {
  it('updates the preview and unread counts and pushes once, however often it is delivered', async () => {
    const { defne, conversationId, ...server } = await createChatServer();
    const message = await server.sendMessage(defne, { body: 'Meet at\nthe pier?' });
    await server.runTrigger(message);

    expect(await server.readConversation()).toMatchObject({
      lastMessage: { id: message.id, text: 'Meet at the pier?' },
      lastActivityAt: message.createdAt,
    });
    expect(await server.readUnreadCounts()).toEqual({ defne: 0, elif: 1, nil: 1 });
    const expectedPush = { title: 'Gala table', body: 'Defne: Meet at the pier?', data: { conversationId } };
    expect(server.sentPushes).toMatchObject([expectedPush, expectedPush]);
  });

  it('never replaces the preview with an older message', async () => {
    const { defne, ...server } = await createChatServer();
    const olderMessage = await server.storeMessage(defne);
    const newerMessage = await server.sendMessage(defne);
    await server.runTrigger(olderMessage);
    expect((await server.readConversation()).lastMessage.id).toBe(newerMessage.id);
    expect(await server.readUnreadCounts()).toEqual({ defne: 0, elif: 2, nil: 2 });
  });

  it('counts concurrent messages once each', async () => {
    const { defne, elif, ...server } = await createChatServer();
    const messages = [await server.storeMessage(defne), await server.storeMessage(elif)];
    await Promise.all(messages.map(server.runTrigger));
    expect((await server.readConversation()).lastMessage.id).toBe(messages[1].id);
    expect(await server.readUnreadCounts()).toEqual({ defne: 1, elif: 1, nil: 2 });
  });

  it('sends no push to a muted, blocking or suspended member', async () => {
    const { defne, elif, nil, conversationId, ...server } = await createChatServer();
    await Promise.all(['Olivia', 'Ece'].map((name) => server.addMemberWithDevice(name)));
    await server.callFunction(addGroupMembersContract, defne, {
      conversationId,
      memberIds: ['olivia', 'ece'],
    });
    await server.addMemberWithDevice('Olivia', { status: 'suspended' });
    await server.callFunction(setConversationMutedContract, elif, { conversationId, muted: true });
    await server.callFunction(blockMemberContract, nil, { memberId: defne.id });

    await server.sendMessage(defne);

    expect(server.sentPushes.map(({ data }) => data.recipientId)).toEqual(['ece']);
    expect(await server.readUnreadCounts()).toMatchObject({ elif: 1, nil: 0 });
  });

  it('writes a push in the recipient’s language, and hides the text if she chose that', async () => {
    const { defne, ...server } = await createChatServer();
    await server.addMemberWithDevice('Elif', {
      locale: 'tr',
      notificationSettings: { showsMessageText: false },
    });
    const privateKey = await server.callFunction(createConversationContract, defne, {
      kind: 'private',
      memberIds: ['elif'],
    });
    await server.sendMessage(defne, { ...privateKey, body: 'A secret' });
    expect(server.sentPushes).toMatchObject([{ title: 'Defne', body: 'Yeni mesaj' }]);
  });

  it('updates the conversation when the push service fails', async () => {
    const { defne, ...server } = await createChatServer();
    server.dependencies.pushService.send = () => Promise.reject(new Error('The push service is down.'));
    await server.sendMessage(defne);
    expect(await server.readUnreadCounts()).toEqual({ defne: 0, elif: 1, nil: 1 });
  });

  it('cancels the expiry of an image, and still distributes a message whose image is gone', async () => {
    const { defne, ...server } = await createChatServer();
    await server.sendMessage(defne, { body: '', imageUrl: await server.uploadImage(defne) });
    await server.sendMessage(defne, { imageUrl: 'media://expired' });
    expect(await server.readCollection(mediaCollection)).toMatchObject([{ expiresAt: null }]);
    expect(server.sentPushes[0].body).toBe('Defne: Photo');
    expect(await server.readUnreadCounts()).toMatchObject({ elif: 2 });
  });

  it('reaches every member of a full group, which admits no more', async () => {
    const { defne, conversationId, ...server } = await createChatServer();
    const [excessMember, ...members] = Array.from({ length: MAX_GROUP_SIZE - 2 }, () => buildMember());
    await writeMembers(server.firestore, [excessMember, ...members]);
    const addMembers = (addedMembers) =>
      server.callFunction(addGroupMembersContract, defne, {
        conversationId,
        memberIds: addedMembers.map(({ id }) => id),
      });
    await addMembers(members);
    await expectRefusal(addMembers([excessMember]), 'group_full');

    await server.sendMessage(defne);

    expect(Object.values(await server.readUnreadCounts()).filter((count) => count === 1)).toHaveLength(
      MAX_GROUP_SIZE - 1,
    );
  });
});

describe('markConversationRead', () => {
  it('leaves a newer message unread, and never moves back', async () => {
    const { defne, elif, conversationId, ...server } = await createChatServer();
    const messages = [
      await server.sendMessage(defne),
      await server.sendMessage(defne),
      await server.sendMessage(defne),
    ];
    for (const { id } of [messages[1], messages[0]])
      await server.callFunction(markConversationReadContract, elif, { conversationId, messageId: id });
    await server.runTrigger(messages[1]);
    expect(await server.readUnreadCounts()).toEqual({ defne: 0, elif: 1, nil: 3 });
  });

  it('prevents the count and the push when it precedes the trigger', async () => {
    const { defne, elif, conversationId, ...server } = await createChatServer();
    const message = await server.storeMessage(defne);
    await server.callFunction(markConversationReadContract, elif, { conversationId, messageId: message.id });
    await server.runTrigger(message);
    expect(await server.readUnreadCounts()).toEqual({ defne: 0, elif: 0, nil: 1 });
    expect(server.sentPushes.map(({ data }) => data.recipientId)).toEqual(['nil']);
  });
});

describe('deleteMessage', () => {
  it('leaves a tombstone, and removes the image, preview text and unread count', async () => {
    const { defne, conversationId, ...server } = await createChatServer();
    const { id, clientMessageId } = await server.sendMessage(defne, {
      imageUrl: await server.uploadImage(defne),
    });
    await server.callFunction(deleteMessageContract, defne, { conversationId, messageId: id });
    await server.callFunction(deleteMessageContract, defne, { conversationId, messageId: id });

    expect(await server.readMessages()).toMatchObject([
      { id, clientMessageId, body: '', imageUrl: null, deletedAt: expect.any(Date) },
    ]);
    expect((await server.readConversation()).lastMessage).toMatchObject({ text: '', isDeleted: true });
    expect(await server.readUnreadCounts()).toEqual({ defne: 0, elif: 0, nil: 0 });
    expect(await server.readCollection(mediaCollection)).toEqual([]);
  });

  it('prevents the push when it precedes the trigger', async () => {
    const { defne, conversationId, ...server } = await createChatServer();
    const message = await server.storeMessage(defne);
    await server.callFunction(deleteMessageContract, defne, { conversationId, messageId: message.id });
    await server.runTrigger(message);
    expect(server.sentPushes).toEqual([]);
    expect((await server.readConversation()).lastMessage.isDeleted).toBe(true);
  });

  it('refuses another member’s message, an unknown message and an admin outside the group', async () => {
    const { defne, elif, conversationId, ...server } = await createChatServer();
    const admin = await server.addMember({ role: 'admin' });
    const { id } = await server.sendMessage(elif);
    const deleteAs = (caller, messageId) =>
      server.callFunction(deleteMessageContract, caller, { conversationId, messageId });
    await expectRefusal(deleteAs(defne, id), 'owner_required');
    await expectRefusal(deleteAs(elif, 'unknown'), 'message_not_found');
    await expectRefusal(deleteAs(admin, id), 'conversation_not_found');
  });
});

describe('member data', () => {
  it('exports and erases her messages, also in a conversation that she has left', async () => {
    const { defne, elif, conversationId, ...server } = await createChatServer();
    const privateKey = await server.callFunction(createConversationContract, elif, {
      kind: 'private',
      memberIds: ['nil'],
    });
    await server.sendMessage(defne, { body: 'From Defne' });
    await server.sendMessage(elif, { body: 'In the group' });
    await server.sendMessage(elif, { ...privateKey, body: 'In private' });
    await server.callFunction(leaveConversationContract, elif, { conversationId });

    expect(await exportChatData(server.dependencies, elif)).toMatchObject({
      conversations: [{ id: privateKey.conversationId, muted: false }],
      messages: [{ body: 'In the group' }, { body: 'In private' }],
    });

    await eraseChatData(server.dependencies, elif);
    await eraseChatData(server.dependencies, elif);
    expect(await exportChatData(server.dependencies, elif)).toEqual({ conversations: [], messages: [] });
    expect((await server.readMessages()).map(({ body }) => body).sort()).toEqual(['', 'From Defne']);
    expect(await server.readConversation(privateKey.conversationId)).toMatchObject({
      participantIds: ['nil'],
      lastMessage: { text: '', isDeleted: true },
    });
  });
});
