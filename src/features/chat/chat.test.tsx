import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { RefusalError } from '@/lib/errors';
import { openDestination } from '@/lib/routes/pendingDestination';
import { getMember } from '@/lib/session/sessionStore';
import { discardPickedImage } from '@/platform/imageFiles';
import { copyText } from '@/platform/sharing';
import { createFakeMediaStore } from '@dev/app/media/fakeMediaStore';
import { buildConversation, buildMessage, buildMessageSequence } from '@dev/seed/chatFactories';
import { buildEvent, buildMember } from '@dev/seed/factories';
import {
  addGroupMembersContract,
  createConversationContract,
  markConversationReadContract,
} from '@domain/chat/contracts';
import { conversationCollection, createMessagePreview } from '@domain/chat/conversation';
import { getMessageCollection } from '@domain/chat/message';
import { addUnreadMessage, createParticipant, getParticipantCollection } from '@domain/chat/participant';
import { MESSAGE_PAGE_SIZE } from '@domain/chat/queries';
import { eventCollection } from '@domain/events/event';
import { createProfile, memberCollection, profileCollection } from '@domain/members/member';
import { blockCollection } from '@domain/moderation/block';
import { notificationSettingsSchema } from '@domain/notifications/settings';
import { addMilliseconds } from '@domain/time/durations';
import { setAppState, setNetworkConnected } from '@test/native/device';
import { createFirebaseError } from '@test/native/FakeBackend';
import { pressButton } from '@test/native/pressButton';
import { createBackend, renderApp, restartApp } from '@test/native/renderApp';

const mockPickedImage = {
  id: '7d7e1c1a-52a4-4c0e-9d55-0f3f6f4f8a11',
  uri: 'file:///photo.jpg',
  width: 4,
  height: 3,
};
jest.mock('@/features/media/services/pickImage', () => ({ pickImage: async () => mockPickedImage }));
jest.mock('@/platform/imageFiles', () => ({ discardPickedImage: jest.fn() }));
jest.mock('@/platform/sharing', () => ({ copyText: jest.fn() }));

const conversationId = 'walkers';
const messageCollection = getMessageCollection(conversationId);
const buildIncomingMessage = (body: string) => buildMessage({ conversationId, senderId: 'elif', body });

/** Defne in a group with Elif, with none of `messages` read. */
function createChatBackend(
  messages = [buildIncomingMessage('Ferry at six?')],
  participantIds = ['defne', 'elif'],
) {
  const backend = createBackend(buildMember({ id: 'defne', firstName: 'Defne' }));
  const lastMessage = messages.slice(-1).map(createMessagePreview)[0];
  backend.setDocuments(profileCollection, [
    createProfile(buildMember({ id: 'elif', firstName: 'Elif', tier: 'vip' })),
    createProfile(buildMember({ id: 'nil', firstName: 'Nil' })),
  ]);
  backend.setDocuments(conversationCollection, [
    buildConversation({ id: conversationId, participantIds, lastMessage }),
  ]);
  backend.setDocuments(messageCollection, messages);
  backend.setDocuments(getParticipantCollection(conversationId), [
    messages.reduce(addUnreadMessage, createParticipant(conversationId, 'defne', new Date(0))),
  ]);
  backend.mockCallable(markConversationReadContract);
  return backend;
}

async function openThread() {
  await act(async () => openDestination({ type: 'conversation', conversationId }));
  await screen.findByLabelText('Group details');
}

async function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}

test('shows unread messages, and marks them read only while the app is active', async () => {
  const message = buildIncomingMessage('Ferry at six?');
  const backend = createChatBackend([message]);
  const markRead = backend.mockCallable(markConversationReadContract);
  await renderApp(backend);
  expect(await within(await screen.findByRole('tab', { name: /Chat/ })).findByText('1')).toBeOnTheScreen();

  await setAppState('background');
  await openThread();
  expect(await screen.findByText('New messages')).toBeOnTheScreen();
  expect(markRead).not.toHaveBeenCalled();
  await setAppState('active');
  expect(markRead.mock.calls).toEqual([[{ conversationId, messageId: message.id }]]);

  await pressButton('Back');
  expect(await screen.findByText('Elif: Ferry at six?')).toBeOnTheScreen();
});

test('keeps the thread, a draft and an unsent message across an offline restart', async () => {
  const backend = createChatBackend();
  await renderApp(backend);
  await openThread();
  await screen.findByText('Ferry at six?');
  act(() => backend.setReachable(false));
  await setNetworkConnected(false);
  await sendText('  On my way\r\n');
  fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thou');

  await restartApp(backend);
  await openThread();
  expect(await screen.findByText('Ferry at six?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thou');
  await pressButton('Not sent · Retry');

  act(() => backend.setReachable(true));
  await setNetworkConnected(true);
  await waitFor(() => expect(screen.queryByText('Not sent · Retry')).toBeNull());
  expect(backend.addDocument.mock.calls).toEqual([
    [
      messageCollection.path,
      { conversationId, senderId: 'defne', body: 'On my way', clientMessageId: expect.any(String) },
    ],
  ]);
});

test('holds later text behind a failed image until Retry', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const backend = createChatBackend([]);
  let shouldFail = true;
  await renderApp(backend, { mediaStore: createFakeMediaStore({ shouldFail: () => shouldFail }) });
  await openThread();
  await pressButton('Add a photo');
  await pressButton('Send');
  await sendText('Look!');
  expect(await screen.findAllByText('Not sent · Retry')).toHaveLength(2);

  shouldFail = false;
  await act(async () => fireEvent.press(screen.getAllByText('Not sent · Retry')[1]));
  expect(backend.addDocument.mock.calls.map(([, fields]) => fields)).toMatchObject([
    { body: '', imageUrl: `media://${mockPickedImage.id}` },
    { body: 'Look!' },
  ]);
  warn.mockRestore();
});

test('names the cause of a refused upload', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const storeFile = () => Promise.reject(new RefusalError('rate_limited', { minutes: 12 }));
  await renderApp(createChatBackend([]), { mediaStore: createFakeMediaStore({ storeFile }) });
  await openThread();
  await pressButton('Add a photo');
  await pressButton('Send');
  await pressButton(/^Message options/);
  expect(await screen.findByText(/Try again in 12 min/)).toBeOnTheScreen();
  warn.mockRestore();
});

test('keeps the text of a refused message after her removal from the group', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const backend = createChatBackend();
  backend.addDocument.mockRejectedValue(createFirebaseError('permission-denied'));
  await renderApp(backend);
  await openThread();
  await sendText('A long reply');
  act(() => backend.deleteDocument(conversationCollection, conversationId));

  await pressButton('See your conversations');
  await pressButton(/A long reply/);
  await pressButton('Copy text');
  expect(copyText).toHaveBeenCalledWith('A long reply');
  warn.mockRestore();
});

test('keeps a draft within reach in a read-only group and after her removal', async () => {
  const backend = createChatBackend();
  await renderApp(backend);
  await openThread();
  fireEvent.changeText(screen.getByLabelText('Message'), 'A long reply');
  await pressButton('Add a photo');
  act(() =>
    backend.setDocuments(conversationCollection, [
      buildConversation({ id: conversationId, participantIds: ['defne'] }),
    ]),
  );
  await pressButton(/A long reply/);
  await pressButton('Copy text');
  expect(copyText).toHaveBeenCalledWith('A long reply');

  act(() => backend.deleteDocument(conversationCollection, conversationId));
  await pressButton('See your conversations');
  await pressButton(/A long reply/);
  await pressButton('Discard message');
  await screen.findByText('Discard this message?');
  await pressButton('Discard message');
  expect(screen.queryByText(/A long reply/)).toBeNull();
  expect(discardPickedImage).toHaveBeenCalledWith(mockPickedImage);
});

describe('without push, a new message', () => {
  const findBanner = () => screen.queryByTestId('notification-banner');

  async function launchApp() {
    const backend = createChatBackend();
    await renderApp(backend);
    await within(await screen.findByRole('tab', { name: /Chat/ })).findByText('1');
    let messageCount = 0;
    async function receiveMessage({
      muted = false,
      createdAt = addMilliseconds(new Date(), ++messageCount),
    } = {}) {
      const message = { ...buildIncomingMessage('On my way'), createdAt };
      const participant = { ...createParticipant(conversationId, 'defne', new Date(0)), muted };
      await act(async () => {
        backend.setDocuments(messageCollection, [message]);
        backend.setDocuments(getParticipantCollection(conversationId), [
          addUnreadMessage(participant, message),
        ]);
      });
    }
    return { backend, receiveMessage };
  }

  test('raises a banner that opens its thread, which then raises none', async () => {
    const { receiveMessage } = await launchApp();
    expect(findBanner()).toBeNull();
    await receiveMessage();
    await pressButton(/Elif: On my way/);
    await screen.findByLabelText('Group details');
    await receiveMessage();
    expect(findBanner()).toBeNull();

    await pressButton('Back');
    expect(findBanner()).toBeNull();
    await receiveMessage();
    expect(findBanner()).toBeOnTheScreen();
  });

  test('raises no banner when it arrived in the background or its thread is muted', async () => {
    const { receiveMessage } = await launchApp();
    await setAppState('background');
    const createdAt = new Date();
    await setAppState('active');
    await receiveMessage({ createdAt });
    await receiveMessage({ muted: true });
    expect(findBanner()).toBeNull();
  });

  test('follows her notification settings', async () => {
    const { backend, receiveMessage } = await launchApp();
    const saveSettings = (settings) =>
      act(async () =>
        backend.setDocuments(memberCollection, [
          { ...getMember(), notificationSettings: notificationSettingsSchema.parse(settings) },
        ]),
      );
    await saveSettings({ chatPush: false });
    await receiveMessage();
    expect(findBanner()).toBeNull();
    await saveSettings({ showsMessageText: false });
    await receiveMessage();
    expect(findBanner()).toHaveTextContent('Sunday walkersElif: New message');
  });
});

test('counts characters near the limit, and sends neither an empty nor an oversized message', async () => {
  await renderApp(createChatBackend());
  await openThread();
  for (const [text, isSendable] of [
    [' \n', false],
    ['a'.repeat(2000), true],
    ['a'.repeat(2001), false],
  ]) {
    fireEvent.changeText(screen.getByLabelText('Message'), text);
    expect(screen.getByRole('button', { name: 'Send', disabled: !isSendable })).toBeOnTheScreen();
  }
  expect(screen.getByText('Too long to send · 2,001 / 2,000')).toBeOnTheScreen();
});

test('opens web links outside the app, event links inside it, and no other scheme', async () => {
  const backend = createChatBackend([
    buildIncomingMessage('See example.com, file:///notes and mimoza://event/supper.'),
  ]);
  backend.setDocuments(eventCollection, [buildEvent({ id: 'supper' })]);
  await renderApp(backend);
  await openThread();
  expect(await screen.findAllByRole('link')).toHaveLength(2);
  await pressButton('example.com', 'link');
  await pressButton('mimoza://event/supper', 'link');
  expect(await screen.findByText('An evening to meet the club.')).toBeOnTheScreen();
  expect(Linking.openURL.mock.calls).toEqual([['https://example.com']]);
});

test('hides the messages, preview and unread count of a blocked member', async () => {
  const backend = createChatBackend();
  backend.setDocuments(blockCollection, [
    { id: 'defne_elif', memberId: 'defne', blockedMemberId: 'elif', createdAt: new Date() },
  ]);
  await renderApp(backend);
  await pressButton(/Chat/, 'tab');
  await screen.findByText('Message hidden');
  expect(screen.queryByText('1')).toBeNull();
  await pressButton(/Sunday walkers/);
  await screen.findByText('Say hello');
  expect(screen.queryByText(/Ferry at six/)).toBeNull();
});

test('shows a group with one member as read-only, and lets its owner add members', async () => {
  const backend = createChatBackend([], ['defne']);
  const addMembers = backend.mockCallable(addGroupMembersContract);
  await renderApp(backend);
  await openThread();
  expect(screen.getByText(/this group is read-only/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();

  await pressButton('Group details');
  await pressButton('Add members');
  await pressButton('Nil', 'checkbox');
  await pressButton('Add 1 member');
  expect(addMembers).toHaveBeenCalledWith({ conversationId, memberIds: ['nil'] });
});

test('requires a name for a new group, then opens its thread', async () => {
  const backend = createChatBackend([]);
  const createConversation = backend.mockCallable(createConversationContract, () => ({ conversationId }));
  await renderApp(backend);
  await pressButton(/Chat/, 'tab');
  await pressButton('New conversation');
  await pressButton('Group', 'tab');
  await pressButton(/Elif/, 'checkbox');
  await pressButton('Continue with 1 member');
  await pressButton('Create group');
  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Group name'), ' Sunday  walkers ');
  await pressButton('Create group');
  expect(await screen.findByText('Say hello')).toBeOnTheScreen();
  expect(createConversation.mock.calls).toMatchObject([[{ name: 'Sunday walkers', memberIds: ['elif'] }]]);
});

test.each([200, 20_000])('reads one page to open a thread of %i messages', async (messageCount) => {
  const backend = createChatBackend([]);
  backend.setDocuments(
    messageCollection,
    buildMessageSequence(messageCount, { conversationId, senderId: 'elif' }),
  );
  backend.setDocuments(getParticipantCollection(conversationId), [
    createParticipant(conversationId, 'defne', new Date()),
  ]);
  const querySpies = ['subscribeToQuery', 'fetchQuery'].map((method) => jest.spyOn(backend, method));
  await renderApp(backend);
  await openThread();
  await screen.findByText(`Message ${messageCount}`);

  const messageQueries = querySpies
    .flatMap((spy) => spy.mock.calls)
    .filter(([{ collection }]) => collection.path === messageCollection.path);
  expect(messageQueries.map(([{ limit }]) => limit)).toEqual([MESSAGE_PAGE_SIZE]);
});
