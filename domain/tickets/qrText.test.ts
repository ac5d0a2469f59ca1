import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildQrText, parseQrText } from './qrText';

const qrToken = 'a'.repeat(32);

describe('QR text', () => {
  it('has the form T:<ticketId>:<qrToken>', () => {
    expect(buildQrText({ id: 'ticket1', qrToken })).toBe(`T:ticket1:${qrToken}`);
  });

  it('round-trips every ticket', () => {
    fc.assert(
      fc.property(fc.uuid(), fc.stringMatching(/^[\w-]{32}$/), (id, token) => {
        expect(parseQrText(`${buildQrText({ id, qrToken: token })}\n`)).toEqual({
          ticketId: id,
          qrToken: token,
        });
      }),
      { seed: 5 },
    );
  });

  it('never yields an id that is not one path segment', () => {
    fc.assert(
      fc.property(fc.string(), (id) => {
        expect(parseQrText(`T:${id}:${qrToken}`)?.ticketId ?? 'refused').toMatch(/^[\w-]+$/);
      }),
      { seed: 6, numRuns: 1000 },
    );
  });

  it.each(['', 'https://example.com', 'T:ticket1:short', `T::${qrToken}`, `T:ticket1:${qrToken}:extra`])(
    'refuses %j',
    (text) => {
      expect(parseQrText(text)).toBeNull();
    },
  );
});
