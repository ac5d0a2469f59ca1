import { z } from 'zod';

export const LOCALES = ['en', 'tr'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = (typeof LOCALES)[number];
export type Localized<Value> = Record<Locale, Value>;

/** British English gives the day-first dates and 24-hour times that both audiences use. */
export const LANGUAGE_TAGS: Localized<string> = { en: 'en-GB', tr: 'tr-TR' };

export function mapLocales<Value>(createValue: (locale: Locale) => Value): Localized<Value> {
  return { en: createValue('en'), tr: createValue('tr') };
}

export function formatUpperCase(text: string, locale: Locale): string {
  return text.toLocaleUpperCase(LANGUAGE_TAGS[locale]);
}

/** Each language under its own name, so that a member can find hers from either. */
export const LANGUAGE_NAMES: Localized<string> = { en: 'English', tr: 'Türkçe' };
