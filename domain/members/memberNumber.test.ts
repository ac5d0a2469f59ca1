import { expect, test } from 'vitest';

import { formatMemberNumber } from './memberNumber';

test('derives the number from the FNV-1a hash of the id', () => {
  // The published test vector for "foobar" is 0xbf9cf968 = 3,214,735,720.
  expect(formatMemberNumber('foobar')).toBe('35720');
});

test('gives similar ids distinct five-digit numbers', () => {
  const memberNumbers = Array.from({ length: 50 }, (_, index) => formatMemberNumber(`member-${index}`));
  expect(new Set(memberNumbers).size).toBe(50);
  for (const memberNumber of memberNumbers) expect(memberNumber).toMatch(/^[1-9]\d{4}$/);
});
