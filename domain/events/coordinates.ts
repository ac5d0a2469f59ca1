export interface Coordinates {
  lat: number;
  lng: number;
}

const MAX_INPUT_LENGTH = 2000;
const DECIMAL = String.raw`[+-]?\d{1,3}(?:\.\d+)?`;
const COMMA_DECIMAL = String.raw`[+-]?\d{1,3},\d+`;
const SEXAGESIMAL = String.raw`(\d{1,3}(?:[.,]\d+)?) ?°? ?(?:([0-5]?\d(?:[.,]\d+)?) ?['′’])? ?(?:([0-5]?\d(?:[.,]\d+)?) ?["″”])? ?`;

const DECIMAL_PAIR_PATTERN = new RegExp(`^(${DECIMAL})°?(?: ?[,;] ?| )(${DECIMAL})°?$`);
const COMMA_DECIMAL_PAIR_PATTERN = new RegExp(`^(${COMMA_DECIMAL})°?(?: ?[,;] ?| )(${COMMA_DECIMAL})°?$`);
/** Hemispheres in English (N, S, E, W) or Turkish (K, G, D, B). */
const HEMISPHERE_PAIR_PATTERN = new RegExp(`^${SEXAGESIMAL}([NSKG])[,; ]*${SEXAGESIMAL}([EWDB])$`, 'i');
const GOOGLE_PIN_PATTERN = new RegExp(`!3d(${DECIMAL})!4d(${DECIMAL})`, 'g');
const GOOGLE_PATH_PATTERN = new RegExp(`/(?:@|place/|search/)(${DECIMAL},\\+?${DECIMAL})`);
const SHORT_LINK_PATTERN = /goo\.gl\/|maps\.apple\/p\/|yandex\.[a-z.]+\/(?:maps|harita)\/-\//i;

function createCoordinates(lat: number, lng: number): Coordinates | null {
  // Adding zero turns -0 into 0.
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat: lat + 0, lng: lng + 0 } : null;
}

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

function parseSexagesimal([degrees, minutes, seconds, hemisphere = '']: (string | undefined)[]): number {
  const magnitude = parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return Number(magnitude.toFixed(6)) * (/[SGWB]/i.test(hemisphere) ? -1 : 1);
}

function parsePair(text: string): Coordinates | null {
  // `41,05` is more likely one number with a decimal comma than a pair.
  if (/^[+-]?\d+,\d+$/.test(text) && text !== '0,0') return null;
  const decimalMatch = DECIMAL_PAIR_PATTERN.exec(text) ?? COMMA_DECIMAL_PAIR_PATTERN.exec(text);
  if (decimalMatch !== null)
    return createCoordinates(parseDecimal(decimalMatch[1]), parseDecimal(decimalMatch[2]));
  const match = HEMISPHERE_PAIR_PATTERN.exec(text);
  return match && createCoordinates(parseSexagesimal(match.slice(1, 5)), parseSexagesimal(match.slice(5, 9)));
}

/** The candidates in a map URL, the pin before the viewport centre. */
function listCoordinateTexts(url: URL): (string | null | undefined)[] {
  const readParameters = (...names: string[]): (string | null)[] =>
    names.map((name) => url.searchParams.get(name));
  if (/(^|\.)yandex\./.test(url.hostname)) {
    // Yandex puts the longitude first.
    return readParameters('poi[point]', 'whatshere[point]', 'pt', 'll').map((text) =>
      text?.split(/[,~]/).slice(0, 2).reverse().join(','),
    );
  }
  if (url.hostname === 'maps.apple.com')
    return readParameters('coordinate', 'daddr', 'destination', 'll', 'q', 'center');
  if (!/(^|\.)google\./.test(url.hostname)) return [];
  const pin = [...url.pathname.matchAll(GOOGLE_PIN_PATTERN)].at(-1);
  // The centre of a route's viewport is neither of its ends.
  const pathPair = url.pathname.includes('/dir/') ? null : GOOGLE_PATH_PATTERN.exec(url.pathname)?.[1];
  return [
    pin?.slice(1).join(','),
    ...readParameters('destination', 'query', 'q'),
    pathPair,
    ...readParameters('ll'),
  ];
}

/** Reads typed or pasted coordinates, or a full Google, Apple or Yandex map URL. Makes no request. */
export function parseCoordinates(input: string): Coordinates | null {
  if (input.length > MAX_INPUT_LENGTH) return null;
  const urlMatch = /((?:[a-z]+\.)+[a-z]{2,}[/?]\S*)/i.exec(input);
  if (urlMatch === null) {
    return parsePair(
      input
        .replace(/[−–]/g, '-')
        .replace(/[\s()]+/g, ' ')
        .trim(),
    );
  }
  const candidates = listCoordinateTexts(new URL(`https://${urlMatch[0]}`));
  return (
    candidates.map((text) => parsePair(text?.replace(/, ?/, ', ') ?? '')).find((pair) => pair !== null) ??
    null
  );
}

/** A short link holds no coordinates, and expanding it would need a request to its provider. */
export function isShortMapLink(input: string): boolean {
  return SHORT_LINK_PATTERN.test(input.slice(0, MAX_INPUT_LENGTH));
}

/** Six decimals are about 10 cm. The result never has a decimal comma or an exponent. */
function formatDegrees(degrees: number): string {
  return String(Number(degrees.toFixed(6)));
}

export function formatCoordinates({ lat, lng }: Coordinates, separator = ', '): string {
  return formatDegrees(lat) + separator + formatDegrees(lng);
}
