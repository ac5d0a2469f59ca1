import { describe, expect, it } from 'vitest';

import { createLineSchema, emailSchema, idSchema } from './fields';

describe('field schemas', () => {
  it.each([' Ipek@Example.com ', 'İPEK@EXAMPLE.COM'])('normalises the email %j', (email) => {
    expect(emailSchema.parse(email)).toBe('ipek@example.com');
  });

  it('keeps line breaks out of single-line text', () => {
    expect(createLineSchema(20).parse(' Çağla\r\nBcc: x ')).toBe('Çağla Bcc: x');
    expect(createLineSchema(20).safeParse(' \u200B ').success).toBe(false);
  });

  it.each(['', 'a/b', '..', '__name__', 'x'.repeat(129)])('refuses the id %j', (id) => {
    expect(idSchema.safeParse(id).success).toBe(false);
  });
});
