import type { TFunction } from 'i18next';

/** The holder's name, or "Guest of …" for an unnamed guest. */
export function formatGuestName(t: TFunction, holderName: string, hostName: string | null): string {
  if (holderName !== '') return holderName;
  return hostName === null ? t('common.formerMember') : t('checkIn.guestOf', { name: hostName });
}

/** "Guest of …" for a named guest, whose name does not say so itself. */
export function formatHostNote(t: TFunction, holderName: string, hostName: string | null): string | null {
  return holderName === '' || hostName === null ? null : t('checkIn.guestOf', { name: hostName });
}

export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}
