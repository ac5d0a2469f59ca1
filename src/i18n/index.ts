// Hermes has no `Intl.PluralRules`.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { setDocumentLanguage } from '@/platform/documentLanguage';
import type { Locale } from '@domain/locale';

import { en, type Catalogue } from './en';
import { tr } from './tr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

export async function initializeTranslations(locale: Locale): Promise<void> {
  i18next.on('languageChanged', setDocumentLanguage);
  await i18next.use(initReactI18next).init({
    lng: locale,
    resources: { en: { translation: en }, tr: { translation: tr } },
    // React renders interpolated values as text.
    interpolation: { escapeValue: false },
  });
}
