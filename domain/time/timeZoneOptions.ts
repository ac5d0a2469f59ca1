import type { Locale } from '../locale';
// The tz database's zone.tab (2025b, public domain), with country names from Unicode CLDR.
import countries from './countryTimeZones.json';
import { COMMON_TIME_ZONES, formatTimeZoneCity } from './timeZoneNames';

interface TimeZoneOption {
  value: string;
  /** The city. */
  label: string;
  /** The country. */
  description: string | undefined;
}

/** Every IANA zone, with `preferredTimeZones` first. Hermes has no `Intl.supportedValuesOf`. */
export function listTimeZoneOptions(locale: Locale, preferredTimeZones: readonly string[]): TimeZoneOption[] {
  const countryNames = new Map(
    countries.flatMap((country) => country.timeZones.map((timeZone) => [timeZone, country[locale]])),
  );
  return [...new Set([...preferredTimeZones, ...COMMON_TIME_ZONES, ...countryNames.keys()])].map(
    (timeZone) => ({
      value: timeZone,
      label: formatTimeZoneCity(timeZone, locale),
      description: countryNames.get(timeZone),
    }),
  );
}
