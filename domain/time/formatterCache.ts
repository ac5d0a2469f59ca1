/**
 * Hermes throws for a zone that the phone's tz database lacks, and old phones get no updates to it.
 * Each zone named since 2017 therefore maps to an older name with the same current rules.
 */
const EQUIVALENT_TIME_ZONES = new Map<string | undefined, string>([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'Etc/GMT+3'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Punta_Arenas', 'Etc/GMT+3'],
  ['Asia/Qostanay', 'Asia/Aqtobe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Constructing a formatter costs far more than using one, and lists format many dates. */
export function getDateFormatter(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = languageTag + JSON.stringify(options);
  const timeZone = EQUIVALENT_TIME_ZONES.get(options.timeZone) ?? options.timeZone;
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(languageTag, { ...options, timeZone });
  formatters.set(key, formatter);
  return formatter;
}
