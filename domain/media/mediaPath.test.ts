import { expect, it } from 'vitest';

import { mediaPathSchema, parseMediaPath } from './mediaPath';

it.each([
  ['photos', 'photo', null],
  ['covers', 'cover', null],
  ['logos', 'logo', null],
  ['conversations/gala-table', 'chat', 'gala-table'],
])('parses the path %s', (path, purpose, conversationId) => {
  expect(parseMediaPath(mediaPathSchema.parse(path))).toEqual({ purpose, conversationId });
});

it.each(['evidence', 'conversations/', 'conversations/a/messages', 'conversations/__name__'])(
  'refuses the path %s',
  (path) => {
    expect(mediaPathSchema.safeParse(path).success).toBe(false);
  },
);
