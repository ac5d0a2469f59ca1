import { randomUUID } from 'node:crypto';

import { serverTimestamp } from 'firebase/firestore';
import { beforeAll, describe, expect, it } from 'vitest';

import { buildConversation, buildMessage } from '@dev/seed/chatFactories';
import { MAX_MESSAGE_LENGTH } from '@domain/chat/message';
import { createParticipant } from '@domain/chat/participant';
import { getBlockId } from '@domain/moderation/block';

import { ALL_ACTORS, isAllowed, setUpRulesEnvironment } from './rulesEnvironment';

const { getClient, writeFixture } = setUpRulesEnvironment();
const ACTIVE_PARTICIPANTS = ['member', 'otherMember'];

function writeConversation(id, participantIds, kind = 'group') {
  return writeFixture(`conversations/${id}`, buildConversation({ id, participantIds, kind }));
}

/** An `undefined` override omits the field. */
function buildFields(actor, conversationId, overrides = {}) {
  const fields = {
    conversationId,
    senderId: actor,
    body: 'Merhaba',
    clientMessageId: randomUUID(),
    createdAt: serverTimestamp(),
    ...overrides,
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

function sendMessage(actor, conversationId, overrides = {}) {
  return getClient(actor)
    .collection(`conversations/${conversationId}/messages`)
    .add(buildFields(actor, conversationId, overrides));
}

async function listAllowedActors(sendRequest) {
  const results = await Promise.all(
    ALL_ACTORS.map((actor) => isAllowed(sendRequest(getClient(actor), actor))),
  );
  return ALL_ACTORS.filter((_, index) => results[index]);
}

beforeAll(async () => {
  const participantIds = [...ACTIVE_PARTICIPANTS, 'suspended'];
  await writeConversation('group', participantIds);
  await writeFixture(
    'conversations/group/messages/first',
    buildMessage({ conversationId: 'group', senderId: 'member' }),
  );
  for (const id of participantIds)
    await writeFixture(`conversations/group/participants/${id}`, createParticipant('group', id, new Date()));
  const upload = { ownerId: 'member', purpose: 'chat', conversationId: 'group' };
  await writeFixture('media/own', upload);
  await writeFixture('media/foreign', { ...upload, ownerId: 'otherMember' });
  await writeFixture('media/otherConversation', { ...upload, conversationId: 'other' });
  await writeFixture('media/photo', { ...upload, purpose: 'photo' });
});

describe('access', () => {
  it.each([
    ['get the conversation', (client) => client.doc('conversations/group').get()],
    ['get a message', (client) => client.doc('conversations/group/messages/first').get()],
    ['list messages', (client) => client.collection('conversations/group/messages').limit(30).get()],
    ['send a message', (_, actor) => sendMessage(actor, 'group')],
  ])('lets only active participants %s', async (_, sendRequest) => {
    expect(await listAllowedActors(sendRequest)).toEqual(ACTIVE_PARTICIPANTS);
  });

  it.each([
    [
      'her conversations',
      (client) =>
        client.collection('conversations').where('participantIds', 'array-contains', 'member').get(),
    ],
    ['her participant document', (client) => client.doc('conversations/group/participants/member').get()],
    [
      'her participant documents',
      (client) => client.collectionGroup('participants').where('memberId', '==', 'member').get(),
    ],
  ])('lets only the member read %s', async (_, sendRequest) => {
    expect(await listAllowedActors(sendRequest)).toEqual(['member']);
  });

  it.each([
    ['list all conversations', (client) => client.collection('conversations').get()],
    ['list messages across conversations', (client) => client.collectionGroup('messages').get()],
    [
      'read a suspended participant',
      (client) => client.doc('conversations/group/participants/suspended').get(),
    ],
    [
      'create a conversation',
      (client, actor) => client.collection('conversations').add({ participantIds: [actor] }),
    ],
    [
      'join a conversation',
      (client, actor) => client.doc('conversations/group').update({ participantIds: [actor] }),
    ],
    ['delete a conversation', (client) => client.doc('conversations/group').delete()],
    [
      'write a participant',
      (client, actor) => client.doc(`conversations/group/participants/${actor}`).set({ memberId: actor }),
    ],
    [
      'overwrite a message',
      (client, actor) => client.doc('conversations/group/messages/first').set(buildFields(actor, 'group')),
    ],
    ['delete a message', (client) => client.doc('conversations/group/messages/first').delete()],
    [
      'use a malformed message id',
      (client, actor) => client.doc('conversations/group/messages/a b').set(buildFields(actor, 'group')),
    ],
  ])('lets nobody %s', async (_, sendRequest) => {
    expect(await listAllowedActors(sendRequest)).toEqual([]);
  });

  it('ends all access of a member who left', async () => {
    const client = getClient('vip');
    const checkAccess = () =>
      Promise.all(
        [
          client.doc('conversations/left').get(),
          client.collection('conversations/left/messages').get(),
          sendMessage('vip', 'left'),
        ].map(isAllowed),
      );
    await writeConversation('left', [...ACTIVE_PARTICIPANTS, 'vip']);
    expect(await checkAccess()).toEqual([true, true, true]);
    await writeConversation('left', ACTIVE_PARTICIPANTS);
    expect(await checkAccess()).toEqual([false, false, false]);
  });

  it('makes a group with one member read-only', async () => {
    await writeConversation('single', ['member']);
    expect(await isAllowed(getClient('member').collection('conversations/single/messages').get())).toBe(true);
    expect(await isAllowed(sendMessage('member', 'single'))).toBe(false);
  });

  it('stops private messages in both directions after a block, but not group messages', async () => {
    const pair = ['vip', 'lapsedVip'];
    const listSenders = (conversationId) =>
      listAllowedActors((_, actor) => sendMessage(actor, conversationId));
    await writeConversation('private', pair, 'private');
    await writeConversation('reversed', pair.toReversed(), 'private');
    await writeConversation('shared', pair);
    expect(await listSenders('private')).toEqual(pair);
    await writeFixture(`blocks/${getBlockId('vip', 'lapsedVip')}`, { memberId: 'vip' });
    expect(await listSenders('private')).toEqual([]);
    expect(await listSenders('reversed')).toEqual([]);
    expect(await listSenders('shared')).toEqual(pair);
  });
});

describe('message fields', () => {
  it.each([
    ['the longest body, in two-byte characters', { body: 'ş'.repeat(MAX_MESSAGE_LENGTH) }],
    ['the longest body, in emoji', { body: '🌼'.repeat(MAX_MESSAGE_LENGTH / 2) }],
    ['several lines', { body: 'first\nsecond' }],
    ['a null image', { imageUrl: null }],
    ['her own image without a caption', { body: '', imageUrl: 'media://own' }],
  ])('accepts %s', async (_, overrides) => {
    expect(await isAllowed(sendMessage('member', 'group', overrides))).toBe(true);
  });

  it.each([
    ['a forged sender', { senderId: 'otherMember' }],
    ['a client timestamp', { createdAt: new Date() }],
    ['an extra field', { deletedAt: null }],
    ['another conversationId', { conversationId: 'other' }],
    ['a missing clientMessageId', { clientMessageId: undefined }],
    ['an oversized clientMessageId', { clientMessageId: 'a'.repeat(129) }],
    ['an empty body', { body: '' }],
    ['a white space body', { body: ' \n\t' }],
    ['an oversized body', { body: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
    ['a body that is not a string', { body: ['text'] }],
    ['an external image URL', { imageUrl: 'https://images.example/own' }],
    ['another member’s image', { imageUrl: 'media://foreign' }],
    ['an image of another conversation', { imageUrl: 'media://otherConversation' }],
    ['a profile photo', { imageUrl: 'media://photo' }],
    ['an unknown image', { imageUrl: 'media://unknown' }],
  ])('refuses %s', async (_, overrides) => {
    expect(await isAllowed(sendMessage('member', 'group', overrides))).toBe(false);
  });
});
