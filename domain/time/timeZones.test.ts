import { describe, expect, it } from 'vitest';

import { formatDate } from './dateFormats';
import { convertToInstant, convertToLocalDateTime, countCalendarDays } from './timeZones';

describe('time zones', () => {
  it('uses the offset of the event date, not of today', () => {
    const instant = convertToInstant({ date: '2027-04-10', time: '19:00' }, 'Europe/London');
    expect(instant).toEqual(new Date('2027-04-10T18:00:00Z'));
    expect(formatDate(instant, 'time', 'en', 'Europe/London')).toBe('19:00');
  });

  it('refuses a skipped time and takes the first of a repeated one', () => {
    expect(convertToInstant({ date: '2027-03-28', time: '01:30' }, 'Europe/London')).toBeNull();
    expect(convertToInstant({ date: '2027-10-31', time: '01:30' }, 'Europe/London')).toEqual(
      new Date('2027-10-31T00:30:00Z'),
    );
  });

  it('reads midnight as 00:00 of the next day', () => {
    expect(convertToLocalDateTime(new Date('2027-01-14T21:00:00Z'), 'Europe/Istanbul')).toEqual({
      date: '2027-01-15',
      time: '00:00',
    });
  });

  it('counts calendar days in the given zone', () => {
    const [start, end] = [new Date('2027-01-14T20:00:00Z'), new Date('2027-01-14T22:00:00Z')];
    expect(countCalendarDays(start, end, 'Europe/Istanbul')).toBe(1);
    expect(countCalendarDays(start, end, 'Europe/London')).toBe(0);
  });
});
