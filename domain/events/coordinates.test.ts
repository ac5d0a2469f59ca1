import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatCoordinates, isShortMapLink, parseCoordinates } from './coordinates';

describe('parseCoordinates', () => {
  it.each([
    '51.5025, -0.2036',
    ' (51.5025,-0.2036) ',
    '51.5025 −0.2036',
    '51,5025; -0,2036',
    '51,5025, -0,2036',
    '51.5025° N, 0.2036° W',
    '51,5025° K, 0,2036° B',
    `51°30'09.0"N 0°12'12.96"W`,
    'https://www.google.com/maps/place/Orangery/@51.6,-0.3,17z/data=!3m1!4b1!8m2!3d51.5025!4d-0.2036',
    'google.com.tr/maps/@51.5025,-0.2036,15z',
    'https://www.google.com/maps/search/?api=1&query=51.5025%2C-0.2036',
    'Orangery https://maps.apple.com/?ll=51.5025,-0.2036&q=Orangery',
    'https://maps.apple.com/place?coordinate=51.5025,-0.2036&name=Orangery',
    'https://yandex.com.tr/harita/?ll=-0.3%2C51.6&pt=-0.2036,51.5025&z=16',
    'https://yandex.com/maps/10393/london/?ll=-0.2036%2C51.5025&z=16',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 51.5025, lng: -0.2036 });
  });

  it.each([
    '',
    '41,05',
    '41.05',
    '91, 0',
    '0, 181',
    'Beşiktaş',
    'https://maps.app.goo.gl/abc123',
    'https://example.com/?q=41.1,29.1',
    'https://www.google.com/maps/dir/Kadikoy/Bebek/@41.03,29.01,13z',
  ])('refuses %j', (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  it('recognises short links', () => {
    expect(isShortMapLink('https://maps.app.goo.gl/abc123')).toBe(true);
    expect(isShortMapLink('https://yandex.com.tr/harita/-/CDabc')).toBe(true);
    expect(isShortMapLink('41.1, 29.1')).toBe(false);
  });

  it('reads back every pair that the app formats', () => {
    const createDegrees = (limit) =>
      fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);
    fc.assert(
      fc.property(fc.record({ lat: createDegrees(90), lng: createDegrees(180) }), (coordinates) => {
        expect(parseCoordinates(formatCoordinates(coordinates))).toEqual(coordinates);
      }),
      { seed: 3, numRuns: 500 },
    );
  });

  it('returns null or an in-range pair for any text', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string({ unit: 'binary' }), fc.webUrl({ withQueryParameters: true })),
        (text) => {
          const { lat, lng } = parseCoordinates(text) ?? { lat: 0, lng: 0 };
          expect(Math.abs(lat) <= 90 && Math.abs(lng) <= 180).toBe(true);
        },
      ),
      { seed: 4, numRuns: 500 },
    );
  });
});
