import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  addUnreadMessage,
  countUnreadMessages,
  createParticipant,
  markReadUntil,
  MAX_UNREAD_COUNT,
} from './participant';

const participant = createParticipant('conversation', 'defne', new Date(0));

function buildUnreadMessage(epochMs: number, senderId = 'elif') {
  return { id: `message-${epochMs}`, senderId, createdAt: new Date(epochMs) };
}

it('counts the messages after the latest read, for any order and repetition of updates', () => {
  const updateArbitrary = fc.record({ isRead: fc.boolean(), epochMs: fc.integer({ min: 1, max: 20 }) });
  fc.assert(
    fc.property(fc.array(updateArbitrary), (updates) => {
      const result = updates.reduce(
        (state, { isRead, epochMs }) =>
          isRead
            ? markReadUntil(state, new Date(epochMs))
            : addUnreadMessage(state, buildUnreadMessage(epochMs)),
        participant,
      );
      const lastReadMs = Math.max(0, ...updates.filter(({ isRead }) => isRead).map(({ epochMs }) => epochMs));
      const expectedTimes = new Set(
        updates.map(({ epochMs }) => epochMs).filter((epochMs) => epochMs > lastReadMs),
      );
      expect(result.unreadCount).toBe(expectedTimes.size);
    }),
  );
});

it('keeps only the newest unread messages', () => {
  const messages = Array.from({ length: MAX_UNREAD_COUNT + 5 }, (_, index) => buildUnreadMessage(index + 1));
  const result = messages.toReversed().reduce(addUnreadMessage, participant);
  expect(result.unreadMessages).toEqual(messages.slice(5));
});

it('omits a blocked sender from the count', () => {
  const result = [buildUnreadMessage(1), buildUnreadMessage(2, 'nil')].reduce(addUnreadMessage, participant);
  expect(countUnreadMessages(result, new Set(['nil']))).toBe(1);
});
