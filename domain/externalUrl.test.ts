import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createMailUrl, formatHostname, mailAddressOrWebUrlSchema, webUrlSchema } from './externalUrl';

describe('mailAddressOrWebUrlSchema', () => {
  it.each([
    ['example.com/jobs', 'https://example.com/jobs'],
    [' WWW.Example.com.tr/Kariyer?id=7\n', 'https://www.example.com.tr/Kariyer?id=7'],
    ['Http://example.com', 'http://example.com/'],
    ['example.com:8443/jobs', 'https://example.com:8443/jobs'],
    ['example.com/jobs.', 'https://example.com/jobs'],
    ['\u200Bexample.com\u00A0', 'https://example.com/'],
    ['İlan.example/İş', 'https://ilan.example/%C4%B0%C5%9F'],
    ['çiçek.example', 'https://xn--iek-1lab.example/'],
    ['example.com/@name', 'https://example.com/@name'],
    [' Name@Example.COM ', 'name@example.com'],
    ['İK@example.com', 'ik@example.com'],
    ['MAILTO:Jobs+club@example.com?subject=Hi&bcc=other@example.com', 'jobs+club@example.com'],
  ])('reads %j as %s', (text, expectedContact) => {
    expect(mailAddressOrWebUrlSchema.parse(text)).toBe(expectedContact);
  });

  it.each([
    'javascript:alert(1)',
    ' JavaScript://example.com/%0Aalert(1)',
    'java\nscript:alert(1)',
    'data:text/html,<p>',
    'file:///example.txt',
    'ftp://example.com',
    'tel:+905551234567',
    'mimoza://event/1',
    'https://bank.example@other.example',
    'https://',
    'htps://example.com',
    'mailto:',
    'name@example',
    'a@example.com, b@example.com',
    'example.com/jobs or call me',
    'careers',
    '0555.123.45.67',
  ])('refuses %j with a reason', (text) => {
    expect(mailAddressOrWebUrlSchema.safeParse(text).error?.issues).toMatchObject([
      { params: { reason: 'invalid_apply_contact' } },
    ]);
  });

  it('refuses a link that percent-encoding makes too long', () => {
    const { error } = mailAddressOrWebUrlSchema.safeParse(`example.com/${'ş'.repeat(200)}`);
    expect(error?.issues).toMatchObject([{ code: 'too_big' }]);
  });

  it('leaves its own output unchanged, as the server parses it again', () => {
    const textArbitrary = fc.oneof(
      fc.emailAddress(),
      fc.webUrl({ withQueryParameters: true }),
      fc.string().map((path) => `example.com/${path}`),
    );
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const { data: contact } = mailAddressOrWebUrlSchema.safeParse(text);
        fc.pre(contact !== undefined);
        expect(mailAddressOrWebUrlSchema.parse(contact)).toBe(contact);
      }),
      { seed: 1, numRuns: 2000, examples: [['example.com/jobs...']] },
    );
  });
});

it('does not read an email address as a website', () => {
  expect(webUrlSchema.safeParse('name@example.com').success).toBe(false);
});

it('keeps a subject from adding mail headers', () => {
  const { searchParams } = new URL(createMailUrl('jobs@example.com', 'R&D lead&bcc=other@example.com'));
  expect([...searchParams]).toEqual([['subject', 'R&D lead&bcc=other@example.com']]);
});

it('shows a host without www', () => {
  expect(formatHostname('https://www.example.com/jobs')).toBe('example.com');
});
