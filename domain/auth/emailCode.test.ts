import { describe, expect, it } from 'vitest';

import { codeInputSchema } from './emailCode';

describe('codeInputSchema', () => {
  it.each([
    '012345',
    ' 012 345\n',
    '012-345',
    '0 1 2 3 4 5',
    '012\u00A0345',
    '\u200B012345',
    '０１２３４５',
    'Your 6-digit code is 012345. It expires in 10 minutes.',
  ])('reads %j', (text) => {
    expect(codeInputSchema.parse(text)).toBe('012345');
  });

  it.each(['', '12345', '1234567', 'abcdef'])('refuses %j with its reason', (text) => {
    expect(codeInputSchema.safeParse(text).error?.issues).toMatchObject([{ message: 'incomplete_code' }]);
  });

  it('refuses oversized text', () => {
    expect(codeInputSchema.safeParse(`012345${' '.repeat(200)}`).success).toBe(false);
  });
});
