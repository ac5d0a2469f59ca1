import type { Locale } from '../locale';

/** The zones that forms offer, with the Turkish name of each city. */
const TURKISH_CITY_NAMES: Record<string, string> = {
  'Europe/Istanbul': 'İstanbul',
  'Europe/London': 'Londra',
  'Europe/Amsterdam': 'Amsterdam',
  'Europe/Athens': 'Atina',
  'Europe/Berlin': 'Berlin',
  'Europe/Brussels': 'Brüksel',
  'Europe/Dublin': 'Dublin',
  'Europe/Lisbon': 'Lizbon',
  'Europe/Madrid': 'Madrid',
  'Europe/Paris': 'Paris',
  'Europe/Rome': 'Roma',
  'Europe/Stockholm': 'Stokholm',
  'Europe/Vienna': 'Viyana',
  'Europe/Zurich': 'Zürih',
  'Africa/Cairo': 'Kahire',
  'Africa/Casablanca': 'Kazablanka',
  'Africa/Johannesburg': 'Johannesburg',
  'Africa/Lagos': 'Lagos',
  'Africa/Nairobi': 'Nairobi',
  'America/Chicago': 'Şikago',
  'America/Denver': 'Denver',
  'America/Los_Angeles': 'Los Angeles',
  'America/Mexico_City': 'Meksiko',
  'America/New_York': 'New York',
  'America/Sao_Paulo': 'São Paulo',
  'America/Toronto': 'Toronto',
  'Asia/Baku': 'Bakü',
  'Asia/Bangkok': 'Bangkok',
  'Asia/Dubai': 'Dubai',
  'Asia/Hong_Kong': 'Hong Kong',
  'Asia/Karachi': 'Karaçi',
  'Asia/Nicosia': 'Lefkoşa',
  'Asia/Riyadh': 'Riyad',
  'Asia/Singapore': 'Singapur',
  'Asia/Tokyo': 'Tokyo',
  'Australia/Sydney': 'Sidney',
  'Pacific/Auckland': 'Auckland',
};

export const COMMON_TIME_ZONES = Object.keys(TURKISH_CITY_NAMES);

export function formatTimeZoneCity(timeZone: string, locale: Locale): string {
  const englishName = timeZone.replace(/^.*\//, '').replaceAll('_', ' ');
  return locale === 'tr' ? (TURKISH_CITY_NAMES[timeZone] ?? englishName) : englishName;
}
