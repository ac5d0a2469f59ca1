import { setServices } from '@/lib/services';
import { buildMessageSequence } from '@dev/seed/chatFactories';
import { getMessageCollection } from '@domain/chat/message';
import { MESSAGE_PAGE_SIZE } from '@domain/chat/queries';
import { FakeBackend } from '@test/native/FakeBackend';

import { MessageFeed } from './MessageFeed';

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
const messages = buildMessageSequence(400, { conversationId: 'group', senderId: 'elif' });

async function openFeed(initialMessages) {
  const backend = new FakeBackend();
  setServices({ backend });
  const onHistory = jest.fn();
  async function storeMessages(storedMessages) {
    backend.setDocuments(getMessageCollection('group'), storedMessages);
    await flushPromises();
  }
  const feed = new MessageFeed('group', onHistory, jest.fn());
  await storeMessages(initialMessages);
  return { backend, feed, storeMessages, getHistory: () => onHistory.mock.lastCall[0] };
}

test('pages back through messages that share one timestamp', async () => {
  const tiedMessages = messages.slice(0, 70).map((message) => ({ ...message, createdAt: new Date(1000) }));
  const { feed, getHistory } = await openFeed(tiedMessages);
  expect(getHistory().messages).toHaveLength(MESSAGE_PAGE_SIZE);
  await feed.loadOlderMessages();
  await feed.loadOlderMessages();
  expect(getHistory().messages).toHaveLength(70);
  expect(getHistory().hasOlderMessages).toBe(false);
});

test.each([0, 5])('fills the gap when 100 messages follow %i at once', async (initialCount) => {
  const { storeMessages, getHistory } = await openFeed(messages.slice(0, initialCount));
  await storeMessages(messages.slice(initialCount, initialCount + 100));
  expect(getHistory().messages).toEqual(messages.slice(0, initialCount + 100));
});

test('restarts at the newest page when the gap is too long to fill', async () => {
  const { storeMessages, getHistory } = await openFeed(messages.slice(0, 5));
  await storeMessages(messages);
  expect(getHistory()).toMatchObject({
    messages: messages.slice(-MESSAGE_PAGE_SIZE),
    hasOlderMessages: true,
  });
});

test('applies a deletion on an older page, and releases its listeners', async () => {
  const { backend, feed, storeMessages, getHistory } = await openFeed(messages.slice(0, 50));
  await feed.loadOlderMessages();
  const tombstone = { ...messages[0], body: '', deletedAt: new Date() };
  await storeMessages([tombstone]);
  expect(getHistory().messages[0]).toEqual(tombstone);
  feed.closeFeed();
  expect(backend.snapshotListeners.size).toBe(0);
});
