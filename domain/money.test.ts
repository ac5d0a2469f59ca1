import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { LOCALES } from './locale';
import { CURRENCIES, formatMoney, formatPriceInput, MAX_PRICE_MINOR, parsePrice } from './money';

describe('parsePrice', () => {
  it.each([
    ['8,50', 850],
    ['8.50', 850],
    ['8,5', 850],
    [',5', 50],
    ['8.', 800],
    ['0', 0],
    ['1.250,50', 125_050],
    ['1,250.50', 125_050],
    ['1 250,50', 125_050],
    ['1\u00a0250', 125_000],
    ['1.250', 125_000],
    ['1,250', 125_000],
    [' ₺1.250 ', 125_000],
    ['1250 tl', 125_000],
    ['19.99', 1999],
  ])('reads %j as %i minor units', (text, expected) => {
    expect(parsePrice(text, 'TRY')).toBe(expected);
  });

  it.each(['', '.', 'free', '-5', '1e3', '0.500', '1.250.50', '12,34,56', '1234.567', '£8', '1,250.000'])(
    'refuses %j',
    (text) => {
      expect(parsePrice(text, 'TRY')).toBeNull();
    },
  );

  it('uses the exponent of the currency', () => {
    expect(parsePrice('1,250', 'JPY')).toBe(1250);
    expect(parsePrice('8.5', 'JPY')).toBeNull();
    expect(parsePrice('1.250', 'KWD')).toBe(1250);
  });

  it('reads back every amount that the app formats', () => {
    fc.assert(
      fc.property(
        fc.nat(MAX_PRICE_MINOR),
        fc.constantFrom(...CURRENCIES),
        fc.constantFrom(...LOCALES),
        (amountMinor, currency, locale) => {
          expect(parsePrice(formatPriceInput(amountMinor, currency, locale), currency)).toBe(amountMinor);
          expect(parsePrice(formatMoney(amountMinor, currency, locale), currency)).toBe(amountMinor);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  it('returns null or a non-negative integer for any text', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[\d., ₺-]{0,24}$/), (text) => {
        const amountMinor = parsePrice(text, 'TRY') ?? 0;
        expect(Number.isSafeInteger(amountMinor) && amountMinor >= 0).toBe(true);
      }),
      { seed: 2, numRuns: 1000 },
    );
  });
});

describe('formatMoney', () => {
  it('follows the locale and omits zero decimals', () => {
    expect(formatMoney(125_000, 'TRY', 'en')).toBe('₺1,250');
    expect(formatMoney(125_050, 'TRY', 'tr')).toBe('₺1.250,50');
  });

  it.each([
    ['USD', '$8.50'],
    ['CAD', 'CA$8.50'],
    ['CHF', 'CHF\u00a08.50'],
    ['JPY', '¥850'],
    ['KWD', 'KWD\u00a00.850'],
  ] as const)('formats 850 minor units of %s as %s', (currency, expected) => {
    expect(formatMoney(850, currency, 'en')).toBe(expected);
  });
});
