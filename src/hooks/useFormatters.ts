import { getCalendars } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatUpperCase, LANGUAGE_TAGS, localeSchema, type Locale } from '@domain/locale';
import { formatMoney, type Currency } from '@domain/money';
import { formatDate, type DateStyle } from '@domain/time/dateFormats';

interface Formatters {
  locale: Locale;
  deviceTimeZone: string;
  /** `timeZone` defaults to the device's. */
  formatDate: (instant: Date, style: DateStyle, timeZone?: string) => string;
  formatMoney: (amountMinor: number, currency: Currency) => string;
  formatNumber: (value: number) => string;
  formatUpperCase: (text: string) => string;
}

export function useFormatters(): Formatters {
  const { language } = useTranslation().i18n;
  return useMemo(() => {
    const locale = localeSchema.parse(language);
    const deviceTimeZone = getCalendars()[0].timeZone ?? 'UTC';
    return {
      locale,
      deviceTimeZone,
      formatDate: (instant, style, timeZone = deviceTimeZone) => formatDate(instant, style, locale, timeZone),
      formatMoney: (amountMinor, currency) => formatMoney(amountMinor, currency, locale),
      formatNumber: (value) => value.toLocaleString(LANGUAGE_TAGS[locale]),
      formatUpperCase: (text) => formatUpperCase(text, locale),
    };
  }, [language]);
}
