import { afterEach, expect, test, vi } from 'vitest';

import { formatDate } from './dateFormats';
import { listTimeZoneOptions } from './timeZoneOptions';
import { convertToInstant, timeZoneSchema } from './timeZones';

const OFFERED_TIME_ZONES = listTimeZoneOptions('en', []).map(({ value }) => value);

afterEach(() => vi.restoreAllMocks());

test('offers only valid zones, including those with unusual offsets', () => {
  expect(OFFERED_TIME_ZONES.filter((timeZone) => !timeZoneSchema.safeParse(timeZone).success)).toEqual([]);
  expect(OFFERED_TIME_ZONES).toEqual(
    expect.arrayContaining(['Asia/Kolkata', 'Asia/Tehran', 'America/St_Johns', 'Pacific/Chatham']),
  );
});

test('lists the preferred zones first and once, with their city and country', () => {
  const options = listTimeZoneOptions('tr', ['Asia/Kathmandu', 'Europe/London', 'Europe/London']);
  expect(options.slice(0, 2)).toEqual([
    { value: 'Asia/Kathmandu', label: 'Kathmandu', description: 'Nepal' },
    { value: 'Europe/London', label: 'Londra', description: 'Birleşik Krallık' },
  ]);
  expect(options).toHaveLength(OFFERED_TIME_ZONES.length);
});

test.each(['2027-01-15', '2027-07-15'])('converts 19:00 on %s in every zone', (date) => {
  for (const timeZone of Intl.supportedValuesOf('timeZone')) {
    const instant = convertToInstant({ date, time: '19:00' }, timeZoneSchema.parse(timeZone));
    expect(instant?.toLocaleTimeString('en-GB', { timeZone }), timeZone).toBe('19:00:00');
  }
});

test('formats a renamed zone on a device whose tz database predates the name', () => {
  const { DateTimeFormat } = Intl;
  vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locales, options) {
    if (options?.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locales, options);
  });
  expect(formatDate(new Date('2027-01-15T17:00:00Z'), 'time', 'en', 'Europe/Kyiv')).toBe('19:00');
});
