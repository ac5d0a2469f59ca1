import type { Locale, Localized } from '../locale';

const REASON_LABELS: Localized<string> = { en: 'Reason', tr: 'Gerekçe' };

/** Adds the admin's `reason`, if any, to the notice of a moderation decision. */
export function appendReason(notice: string, reason: string | null, locale: Locale): string {
  return reason === null ? notice : `${notice} ${REASON_LABELS[locale]}: ${reason}`;
}
