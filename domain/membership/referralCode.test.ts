import { describe, expect, it } from 'vitest';

import { referralCodeInputSchema } from './referralCode';

describe('referralCodeInputSchema', () => {
  it.each([
    'H7RK29MD',
    ' h7rk 29md\n',
    'H7RK-29MD',
    'H7RK\u00A029MD\u200B',
    'Join me: https://links.example/join?ref=h7rk29md.',
  ])('reads %j as the clean code', (text) => expect(referralCodeInputSchema.parse(text)).toBe('H7RK29MD'));

  it.each([undefined, null, '', 'H7RK', 'H7RK29MD9', 'H7RK/9MD'])('ignores %j without an error', (text) =>
    expect(referralCodeInputSchema.parse(text)).toBeNull(),
  );

  it('refuses a text above the length limit', () =>
    expect(referralCodeInputSchema.safeParse('A'.repeat(2001)).success).toBe(false));
});
