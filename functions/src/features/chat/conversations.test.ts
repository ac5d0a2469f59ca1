import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildMessage } from '@dev/seed/chatFactories';
import {
  addGroupMembersContract,
  createConversationContract,
  leaveConversationContract,
  removeGroupMemberContract,
  renameGroupContract,
  setConversationMutedContract,
} from '@domain/chat/contracts';
import { isReadOnly } from '@domain/chat/conversation';
import { getMessageCollection } from '@domain/chat/message';
import { mediaCollection } from '@domain/media/media';
import { blockMemberContract } from '@domain/moderation/contracts';
import { createChatServer } from '@test/server/chatServer';
import { expectRefusal } from '@test/server/expectRefusal';

function startPrivateConversation(server, caller, peer) {
  return server.callFunction(createConversationContract, caller, { kind: 'private', memberIds: [peer.id] });
}

describe('createConversation', () => {
  it('creates one private conversation when both members start it at once', async () => {
    const { defne, elif, ...server } = await createChatServer();
    const [first, second] = await Promise.all([
      startPrivateConversation(server, defne, elif),
      startPrivateConversation(server, elif, defne),
    ]);
    expect(second).toEqual(first);
    expect((await server.readConversation(first.conversationId)).participantIds.sort()).toEqual([
      'defne',
      'elif',
    ]);
    expect(await server.readUnreadCounts(first.conversationId)).toEqual({ defne: 0, elif: 0 });
  });

  it('brings a member back into a private conversation without resetting the other’s state', async () => {
    const { defne, elif, ...server } = await createChatServer();
    const privateKey = await startPrivateConversation(server, defne, elif);
    await server.sendMessage(defne, privateKey);
    await server.callFunction(leaveConversationContract, defne, privateKey);
    expect(await startPrivateConversation(server, defne, elif)).toEqual(privateKey);
    expect(await server.readUnreadCounts(privateKey.conversationId)).toEqual({ defne: 0, elif: 1 });
  });

  it('creates one group per caller and requestId, with a clean name and no repeated member', async () => {
    const { defne, elif, ...server } = await createChatServer();
    const input = {
      kind: 'group',
      name: '  Kitap\n Kulübü ',
      memberIds: ['nil', 'defne', 'nil'],
      requestId: randomUUID(),
    };
    const groupKey = await server.callFunction(createConversationContract, defne, input);
    expect(await server.callFunction(createConversationContract, defne, input)).toEqual(groupKey);
    expect(await server.callFunction(createConversationContract, elif, input)).not.toEqual(groupKey);
    expect(await server.readConversation(groupKey.conversationId)).toMatchObject({
      name: 'Kitap Kulübü',
      participantIds: ['defne', 'nil'],
    });
  });

  it('refuses malformed requests', async () => {
    const { defne, ...server } = await createChatServer();
    for (const input of [
      { kind: 'private', memberIds: ['defne'] },
      { kind: 'private', memberIds: ['elif', 'nil'] },
      { kind: 'group', memberIds: ['elif'] },
      { kind: 'group', memberIds: ['elif'], name: ' ' },
      { kind: 'group', memberIds: ['elif'], name: 'a'.repeat(61) },
      { kind: 'group', memberIds: [], name: 'Empty' },
    ]) {
      await expectRefusal(server.callFunction(createConversationContract, defne, input), 'invalid_input');
    }
  });

  it('gives one refusal for an unknown, inactive or blocking member', async () => {
    const { defne, elif, ...server } = await createChatServer();
    await server.callFunction(blockMemberContract, elif, { memberId: defne.id });
    const inactiveMembers = await Promise.all(
      ['pending', 'suspended'].map((status) => server.addMember({ status })),
    );
    for (const peer of [{ id: 'unknown' }, ...inactiveMembers, elif])
      await expectRefusal(startPrivateConversation(server, defne, peer), 'chat_member_unavailable');
    await expectRefusal(startPrivateConversation(server, elif, defne), 'chat_member_blocked');
  });
});

describe('group management', () => {
  it('lets only the owner rename, add and remove', async () => {
    const { defne, elif, conversationId, ...server } = await createChatServer();
    const admin = await server.addMember({ role: 'admin' });
    await server.addMemberWithDevice('Ece');
    await server.sendMessage(defne);
    for (const [contract, fields] of [
      [renameGroupContract, { name: 'Table 5' }],
      [addGroupMembersContract, { memberIds: ['ece', 'elif'] }],
      [removeGroupMemberContract, { memberId: 'nil' }],
    ]) {
      const input = { conversationId, ...fields };
      await expectRefusal(server.callFunction(contract, elif, input), 'owner_required');
      await expectRefusal(server.callFunction(contract, admin, input), 'conversation_not_found');
      await server.callFunction(contract, defne, input);
      await server.callFunction(contract, defne, input);
    }
    expect(await server.readConversation()).toMatchObject({
      name: 'Table 5',
      participantIds: ['defne', 'elif', 'ece'],
    });
    expect(await server.readUnreadCounts()).toEqual({ defne: 0, elif: 1, ece: 0 });
  });

  it('passes ownership on when the owner leaves, and is read-only with one member', async () => {
    const { defne, elif, conversationId, ...server } = await createChatServer();
    await server.callFunction(leaveConversationContract, defne, { conversationId });
    await server.callFunction(leaveConversationContract, defne, { conversationId });
    await expectRefusal(
      server.callFunction(setConversationMutedContract, defne, { conversationId, muted: true }),
      'conversation_not_found',
    );
    await server.callFunction(renameGroupContract, elif, { conversationId, name: 'Just us' });
    expect(isReadOnly(await server.readConversation())).toBe(false);

    await server.callFunction(leaveConversationContract, elif, { conversationId });
    expect(isReadOnly(await server.readConversation())).toBe(true);
  });

  it('purges a conversation with its messages and images once everyone has left', async () => {
    const { defne, elif, nil, conversationId, ...server } = await createChatServer();
    await server.sendMessage(defne, { imageUrl: await server.uploadImage(defne) });
    const messages = Array.from({ length: 320 }, () => buildMessage({ conversationId, senderId: elif.id }));
    await server.addDocuments(getMessageCollection(conversationId), messages);
    for (const member of [defne, elif])
      await server.callFunction(leaveConversationContract, member, { conversationId });
    await server.runJob('purgeAbandonedConversations');
    expect(await server.readMessages()).toHaveLength(321);

    await server.callFunction(leaveConversationContract, nil, { conversationId });
    await server.runJob('purgeAbandonedConversations');
    expect(await server.readConversation()).toBeUndefined();
    expect(await server.readMessages()).toEqual([]);
    expect(await server.readCollection(mediaCollection)).toEqual([]);
  });
});
