const formatters = new Map<string, Intl.DateTimeFormat>();

/** Constructing a formatter costs far more than using one, and lists format many dates. */
export function getDateFormatter(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = languageTag + JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(languageTag, options);
  formatters.set(key, formatter);
  return formatter;
}
