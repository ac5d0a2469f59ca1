import { expect, test } from 'vitest';

import { buildEvent } from '@dev/seed/factories';

import { convertEventToForm, duplicateEventForm, eventFormSchema, type EventFormValues } from './eventForm';

function parseForm(overrides: Partial<EventFormValues>) {
  return eventFormSchema.safeParse({ ...convertEventToForm(buildEvent(), 'tr'), ...overrides });
}

test('a Turkish price survives save, reopen and save', () => {
  const { priceMinor } = parseForm({ price: '8,50' }).data!;
  const reopenedValues = convertEventToForm(buildEvent({ priceMinor }), 'tr');
  expect(reopenedValues.price).toBe('8,50');
  expect(eventFormSchema.parse(reopenedValues).priceMinor).toBe(850);
});

test('an April evening in London is stored in summer time', () => {
  const { data } = parseForm({
    timeZone: 'Europe/London',
    start: { date: '2027-04-10', time: '19:00' },
    end: { date: '2027-04-10', time: '22:00' },
  });
  expect(data?.startsAt).toBe('2027-04-10T18:00:00.000Z');
});

test.each<[Partial<EventFormValues>, string, string]>([
  [{ price: 'cheap' }, 'price', 'invalid_price'],
  [{ price: '99999999' }, 'price', 'price_too_high'],
  [{ location: 'Bebek' }, 'location', 'invalid_coordinates'],
  [{ location: 'https://maps.app.goo.gl/abc' }, 'location', 'short_map_link'],
  [{ end: { date: '2020-01-01', time: '10:00' } }, 'end', 'end_before_start'],
  [{ start: { date: '', time: '10:00' } }, 'start', 'invalid_date_time'],
  [
    { timeZone: 'Europe/London', start: { date: '2027-03-28', time: '01:30' } },
    'start',
    'skipped_local_time',
  ],
])('refuses %j at the field that caused it', (overrides, fieldName, reason) => {
  expect(parseForm(overrides).error?.issues).toMatchObject([{ path: [fieldName], message: reason }]);
});

test('a duplicate of a past event falls on the next same weekday', () => {
  const event = buildEvent({ startsAt: new Date('2026-12-03T16:00:00Z') });
  expect(duplicateEventForm(event, 'en', new Date('2027-01-08T00:00:00Z')).start).toEqual({
    date: '2027-01-14',
    time: '19:00',
  });
});
