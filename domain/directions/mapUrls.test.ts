import { expect, test } from 'vitest';

import { buildDirectionsUrl, MAP_APPS } from './mapUrls';

const venue = { lat: -33.8568, lng: 0, venueName: 'Çağla & Işık #1 (Üst Kat)', address: 'Moda Cad. 5/A?' };

test.each(MAP_APPS)('the %s URL holds the coordinates with decimal points and has no fragment', (mapApp) => {
  const url = new URL(buildDirectionsUrl(mapApp, venue));
  expect(decodeURIComponent(url.search)).toContain('-33.8568,0');
  expect(url.hash).toBe('');
});

test.each([
  ['apple', 'q', venue.venueName],
  ['citymapper', 'endname', venue.venueName],
  ['citymapper', 'endaddress', venue.address],
  ['android', 'q', '-33.8568,0(Çağla & Işık #1 [Üst Kat])'],
] as const)('the %s URL carries the text in parameter %s', (mapApp, parameterName, expectedValue) => {
  expect(new URL(buildDirectionsUrl(mapApp, venue)).searchParams.get(parameterName)).toBe(expectedValue);
});

test('a coordinate near zero has no exponent', () => {
  expect(buildDirectionsUrl('waze', { ...venue, lat: 1e-7, lng: -0.000002 })).toBe(
    'waze://?ll=0,-0.000002&navigate=yes',
  );
});
