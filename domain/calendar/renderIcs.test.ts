import { expect, test } from 'vitest';

import { buildEvent } from '@dev/seed/factories';

import { createCalendarEntry } from './calendarEntry';
import { renderIcs } from './renderIcs';

function renderLines(overrides: Parameters<typeof buildEvent>[0], linkOrigin = 'https://mimoza.example') {
  return renderIcs(createCalendarEntry(buildEvent(overrides), linkOrigin))
    .replaceAll('\r\n\t', '')
    .split('\r\n');
}

test.each(['https://mimoza.example', 'http://localhost:8081'])(
  'holds the instant, venue, link and reminder with origin %s',
  (linkOrigin) => {
    expect(renderLines({ id: 'gala', startsAt: new Date('2027-04-10T19:00:00+03:00') }, linkOrigin)).toEqual(
      expect.arrayContaining([
        'DTSTART:20270410T160000Z',
        'DTEND:20270410T190000Z',
        'LOCATION:Yalı Salonu\\, Sahil Yolu 12\\, Beşiktaş\\, İstanbul',
        `URL:${linkOrigin}/event/gala`,
        'TRIGGER:-PT120M',
      ]),
    );
  },
);

test('event text cannot add a property', () => {
  const lines = renderLines({ title: 'Tea; cake, \\more', description: 'Hello\nEND:VEVENT\nATTENDEE:x' });
  expect(lines).toContain('SUMMARY:Tea\\; cake\\, \\\\more');
  expect(lines.filter((line) => /^(END:VEVENT|ATTENDEE)/.test(line))).toEqual(['END:VEVENT']);
});
