import { eventCollection, type ClubEvent } from '@domain/events/event';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@domain/time/durations';
import { convertToInstant, convertToLocalDateTime } from '@domain/time/timeZones';

import { buildEvent } from './factories';
import { writeDocuments, type Seeder } from './seeder';

type SampleEvent = Partial<ClubEvent> &
  Pick<ClubEvent, 'id' | 'title'> & { dayOffset: number; time: string; durationHours: number };

const LONDON = { timeZone: 'Europe/London', currency: 'GBP' } as const;

export const SAMPLE_EVENTS = {
  /** Paid, nearly full, and tonight. */
  gala: {
    id: 'bosphorus-gala',
    title: 'Gala on the Bosphorus',
    description:
      'Dinner by the water, a short talk from three members who started something this year, then music until late.',
    dayOffset: 0,
    time: '19:30',
    durationHours: 4,
    priceMinor: 125_000,
    capacity: 50,
  },
  /** Free; the standard login has an RSVP. */
  breakfast: {
    ...LONDON,
    id: 'founders-breakfast',
    title: 'Founders’ Breakfast',
    description:
      'Bring one problem from your business and leave with three ideas. Coffee and pastries are on us.',
    venueName: 'The Orangery',
    address: '4 Holland Walk, Kensington, London',
    lat: 51.5025,
    lng: -0.2036,
    dayOffset: 2,
    time: '09:00',
    durationHours: 2,
    capacity: 40,
  },
  /** Free, with one seat left. */
  ceramics: {
    id: 'ceramics-workshop',
    title: 'Seramik Atölyesi',
    description: 'Çamura ilk kez dokunanlar için sakin bir öğleden sonra. Önlük ve malzemeler bizden.',
    venueName: 'Işık Atölye',
    address: 'Moda Caddesi 84, Kadıköy, İstanbul',
    lat: 40.9847,
    lng: 29.0261,
    dayOffset: 5,
    time: '14:00',
    durationHours: 3,
    capacity: 12,
  },
  /** VIP only. */
  privateView: {
    ...LONDON,
    id: 'private-view',
    title: 'Private View with the Curator',
    description:
      'An after-hours walk through a new show of women photographers, followed by supper upstairs.',
    venueName: 'Albemarle Gallery',
    address: '21 Albemarle Street, Mayfair, London',
    lat: 51.5096,
    lng: -0.1424,
    dayOffset: 8,
    time: '18:30',
    durationHours: 3,
    capacity: 20,
    vipOnly: true,
  },
  /** Free and sold out. */
  yoga: {
    id: 'sunrise-yoga',
    title: 'Sunrise Yoga in Bebek',
    description: 'A slow hour on the terrace, then breakfast together. Mats are provided.',
    venueName: 'Bebek Teras',
    address: 'Cevdet Paşa Caddesi 40, Bebek, İstanbul',
    lat: 41.0776,
    lng: 29.0437,
    dayOffset: 10,
    time: '07:30',
    durationHours: 2,
    capacity: 10,
  },
  /** Paid, with plenty of seats. */
  masterclass: {
    ...LONDON,
    id: 'negotiation-masterclass',
    title: 'Negotiation Masterclass',
    description:
      'Practise asking for the salary, the fee or the term sheet you want, in small coached groups.',
    venueName: 'The Reading Room',
    address: '18 Rivington Street, Shoreditch, London',
    lat: 51.5261,
    lng: -0.0821,
    dayOffset: 15,
    time: '18:00',
    durationHours: 3,
    priceMinor: 2850,
    capacity: 80,
  },
  /** Past; the standard login attended. */
  bookClub: {
    id: 'book-club',
    title: 'Book Club: Short Stories',
    description: 'Everyone brings a favourite story and reads one page aloud.',
    venueName: 'Pera Kitaplığı',
    address: 'Meşrutiyet Caddesi 65, Beyoğlu, İstanbul',
    lat: 41.0318,
    lng: 28.9751,
    dayOffset: -26,
    time: '19:00',
    durationHours: 2,
    capacity: 30,
  },
  /** Draft. */
  retreat: {
    id: 'island-retreat',
    title: 'A Weekend on Büyükada',
    description: 'Two days of walking, swimming and planning the year.',
    venueName: 'Çam Köşkü',
    address: 'Çankaya Caddesi 31, Büyükada, İstanbul',
    lat: 40.8701,
    lng: 29.1219,
    dayOffset: 45,
    time: '10:00',
    durationHours: 32,
    priceMinor: 680_000,
    capacity: 24,
    status: 'draft',
  },
} satisfies Record<string, SampleEvent>;

function buildSampleEvent({ dayOffset, time, durationHours, ...fields }: SampleEvent, now: Date): ClubEvent {
  const timeZone = fields.timeZone ?? 'Europe/Istanbul';
  // The day rolls over at 22:00, so that tonight's event always has more than an hour left.
  const { date } = convertToLocalDateTime(addMilliseconds(now, dayOffset * DAY_MS + 2 * HOUR_MS), timeZone);
  const startsAt = convertToInstant({ date, time }, timeZone);
  if (startsAt === null) throw new Error(`Local time ${date} ${time} does not exist in ${timeZone}.`);
  return buildEvent({ ...fields, startsAt, endsAt: addMilliseconds(startsAt, durationHours * HOUR_MS) });
}

export const seedEvents: Seeder = ({ firestore, getCurrentTime }) =>
  writeDocuments(
    firestore,
    eventCollection,
    Object.values(SAMPLE_EVENTS).map((sample) => buildSampleEvent(sample, getCurrentTime())),
  );
