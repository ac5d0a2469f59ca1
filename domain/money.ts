import { z } from 'zod';

import { LANGUAGE_TAGS, type Locale } from './locale';

export const CURRENCIES = ['TRY', 'GBP', 'EUR', 'USD', 'CHF', 'CAD', 'AUD', 'AED', 'JPY', 'KWD'] as const;
export const currencySchema = z.string().trim().toUpperCase().pipe(z.enum(CURRENCIES));
export type Currency = (typeof CURRENCIES)[number];

export const MAX_PRICE_MINOR = 100_000_000;

/** ISO 4217 exponents. They are fixed here because ICU data can differ between a phone and the server. */
const NON_DEFAULT_EXPONENTS: Partial<Record<Currency, number>> = { JPY: 0, KWD: 3 };
/** Hermes ignores `currencyDisplay: 'narrowSymbol'` on both platforms, and would print `TRY 1,250` in English. */
const CURRENCY_SYMBOLS: Partial<Record<Currency, string>> = {
  TRY: '₺',
  GBP: '£',
  EUR: '€',
  USD: '$',
  CAD: 'CA$',
  AUD: 'A$',
  JPY: '¥',
};
/** Accepted in a typed price, besides the code and the symbol. */
const INFORMAL_SYMBOLS: Partial<Record<Currency, string>> = { TRY: 'TL', CAD: '$', AUD: '$' };

function getCurrencyExponent(currency: Currency): number {
  return NON_DEFAULT_EXPONENTS[currency] ?? 2;
}

/** Whole amounts omit their decimals: `₺1,250`, but `£8.50`. */
export function formatMoney(amountMinor: number, currency: Currency, locale: Locale): string {
  const exponent = getCurrencyExponent(currency);
  const fractionDigits = amountMinor % 10 ** exponent === 0 ? 0 : exponent;
  const amountText = (amountMinor / 10 ** exponent).toLocaleString(LANGUAGE_TAGS[locale], {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  return (CURRENCY_SYMBOLS[currency] ?? `${currency}\u00a0`) + amountText;
}

/** Editable text that `parsePrice` reads back as `amountMinor`. */
export function formatPriceInput(amountMinor: number, currency: Currency, locale: Locale): string {
  const exponent = getCurrencyExponent(currency);
  const text = (amountMinor / 10 ** exponent).toFixed(amountMinor % 10 ** exponent === 0 ? 0 : exponent);
  return locale === 'tr' ? text.replace('.', ',') : text;
}

/**
 * Reads a typed price as minor units, with either decimal separator, or returns `null`.
 * A last separator is decimal when at most the currency's exponent of digits follows it.
 */
export function parsePrice(text: string, currency: Currency): number | null {
  const exponent = getCurrencyExponent(currency);
  const unitNames = [currency, CURRENCY_SYMBOLS[currency], INFORMAL_SYMBOLS[currency]].filter(Boolean);
  const unit = `(?:${unitNames.join('|').replaceAll('$', '\\$')})`;
  const numberText = text
    .trim()
    .replace(new RegExp(`^${unit}|${unit}$`, 'i'), '')
    .trim()
    .replace(/[\s'’]+/g, ' ');

  const decimalMatch = new RegExp(`^(.*)([.,])(\\d{0,${exponent}})$`).exec(numberText);
  const [, wholeText = numberText, decimalSeparator, fractionText = ''] = decimalMatch ?? [];
  const wholeMatch = /^(?:\d*|[1-9]\d{0,2}([., ])\d{3}(?:\1\d{3})*)$/.exec(wholeText);
  if (wholeMatch === null || wholeText + fractionText === '') return null;
  if (decimalSeparator !== undefined && wholeMatch[1] === decimalSeparator) return null;

  const amountMinor = Number(wholeText.replace(/\D/g, '') + fractionText.padEnd(exponent, '0'));
  return Number.isSafeInteger(amountMinor) ? amountMinor : null;
}
