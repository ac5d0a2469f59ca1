import { expect, it } from 'vitest';

import { buildConversation, buildMessage } from '@dev/seed/chatFactories';

import { abbreviateText, createMessagePreview, isListedFor } from './conversation';

it('abbreviates to one line without splitting a surrogate pair', () => {
  expect(abbreviateText(' first\n\nsecond ')).toBe('first second');
  expect(abbreviateText(`a${'🌼'.repeat(200)}`)).toBe(`a${'🌼'.repeat(139)}…`);
});

it('lists a private conversation for the other member from its first message', () => {
  const conversation = buildConversation({ kind: 'private', participantIds: ['defne', 'elif'] });
  const lastMessage = createMessagePreview(
    buildMessage({ conversationId: conversation.id, senderId: 'defne' }),
  );
  expect(isListedFor(conversation, 'defne')).toBe(true);
  expect(isListedFor(conversation, 'elif')).toBe(false);
  expect(isListedFor({ ...conversation, lastMessage }, 'elif')).toBe(true);
});
