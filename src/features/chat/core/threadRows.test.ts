import { buildMessage } from '@dev/seed/chatFactories';

import { buildThreadRows } from './threadRows';

const messages = [
  ['elif', '2027-01-13T20:58:00Z'],
  ['elif', '2027-01-13T20:59:00Z'],
  ['defne', '2027-01-13T21:01:00Z'],
  ['elif', '2027-01-13T21:02:00Z'],
].map(([senderId, instant], index) =>
  buildMessage({
    conversationId: 'group',
    senderId,
    clientMessageId: `${index}`,
    createdAt: new Date(instant),
  }),
);

function buildRows(overrides = {}) {
  return buildThreadRows({
    memberId: 'defne',
    history: { messages, hasOlderMessages: false },
    outgoingMessages: [],
    blockedMemberIds: new Set(),
    unreadRange: null,
    timeZone: 'Europe/Istanbul',
    ...overrides,
  });
}

const listKeys = (overrides) => buildRows(overrides).rows.map(({ key }) => key);

test('separates days at midnight in the device’s time zone', () => {
  expect(listKeys({})).toEqual(['2027-01-13', 'elif/0', 'elif/1', '2027-01-14', 'defne/2', 'elif/3']);
  expect(listKeys({ timeZone: 'Europe/London' })).not.toContain('2027-01-14');
});

test('marks the first unread message of another member, but none that arrives later', () => {
  const lastReadAt = messages[1].createdAt;
  const { rows, firstUnreadIndex } = buildRows({
    unreadRange: { lastReadAt, newestCreatedAt: messages[3].createdAt },
  });
  expect(rows.slice(firstUnreadIndex).map(({ key }) => key)).toEqual(['unread', 'elif/3']);
  expect(listKeys({ unreadRange: { lastReadAt, newestCreatedAt: lastReadAt } })).not.toContain('unread');
});

test('shows a stored message once while its outbox entry remains', () => {
  const outgoingMessages = [{ key: 'defne/2', senderId: 'defne', status: 'sending', createdAt: new Date() }];
  expect(buildRows({ outgoingMessages })).toEqual(buildRows());
});

test.each([1, 2])('leaves the visible rows unchanged when %i older messages load', (olderCount) => {
  const { rows } = buildRows({ history: { messages: messages.slice(olderCount), hasOlderMessages: true } });
  expect(buildRows().rows.slice(-rows.length)).toEqual(rows);
});
