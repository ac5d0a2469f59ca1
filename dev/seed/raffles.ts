import { raffleCollection, type Raffle } from '@domain/raffles/raffle';
import { raffleEntryCollection, type RaffleEntry } from '@domain/raffles/raffleEntry';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@domain/time/durations';

import { TEST_LOGINS } from '../testLogins';
import { SAMPLE_EVENTS } from './events';
import { SAMPLE_MEMBERS } from './members';
import { buildEntries, buildRaffle } from './raffleFactories';
import { writeDocuments, type Seeder } from './seeder';

type SampleRaffle = Partial<Raffle> &
  Pick<Raffle, 'id' | 'title' | 'prize'> & {
    dayOffset: number;
    /** In a drawn raffle, the first entrant is the winner. */
    entrants: { id: string }[];
  };

const { admin, standard, vip } = TEST_LOGINS;

/** 20:00 in Istanbul. */
const CLOSING_HOUR_UTC = 17;

export const SAMPLE_RAFFLES = {
  /** The standard login has a pending entry. */
  hammam: {
    id: 'hammam-day',
    kind: 'welcome',
    title: 'A Hammam Day for Two',
    prize:
      'A scrub, a foam massage and afternoon tea for you and a friend, in a restored bathhouse in Karaköy.',
    dayOffset: 21,
    entrants: [standard, ...SAMPLE_MEMBERS.slice(0, 4)],
  },
  /** One entry each; no login has entered. */
  bookBox: {
    id: 'book-box',
    title: 'A Year of Books',
    prize: 'Twelve monthly boxes, each with a new novel chosen by our book club.',
    dayOffset: 3,
    entrants: SAMPLE_MEMBERS.slice(4, 12),
  },
  /** VIP only, with three entries each. */
  portrait: {
    id: 'portrait-sitting',
    title: 'A Portrait Sitting',
    prize: 'An hour in a daylight studio, with five retouched photographs.',
    dayOffset: 12,
    vipOnly: true,
    maxEntriesPerMember: 3,
    entrants: [vip],
  },
  /** Linked to the gala. */
  alacati: {
    id: 'alacati-weekend',
    kind: 'event',
    eventId: SAMPLE_EVENTS.gala.id,
    title: 'A Weekend in Alaçatı',
    prize: 'Two nights for two in a stone house with a courtyard, breakfast included.',
    dayOffset: 2,
    entrants: SAMPLE_MEMBERS.slice(10, 16),
  },
  /** Closed, and waiting for its draw. */
  flowers: {
    id: 'flower-delivery',
    title: 'Bir Mevsim Boyu Çiçek',
    prize: 'Üç ay boyunca her cuma kapına gelen bir mevsim buketi.',
    dayOffset: -1,
    status: 'closed',
    winnerCount: 2,
    entrants: [vip, ...SAMPLE_MEMBERS.slice(0, 11)],
  },
  /** The standard login won. */
  scarf: {
    id: 'silk-scarf',
    title: 'A Silk Scarf from Bursa',
    prize: 'A hand-marbled silk scarf, made for the club by one of our members.',
    dayOffset: -9,
    status: 'drawn',
    entrants: [standard, vip, ...SAMPLE_MEMBERS.slice(0, 16)],
  },
  /** The standard login lost. */
  jazz: {
    id: 'jazz-tickets',
    title: 'Jazz Festival Passes',
    prize: 'Two passes for the closing weekend.',
    dayOffset: -40,
    status: 'drawn',
    entrants: [...SAMPLE_MEMBERS.slice(20, 28), standard],
  },
} satisfies Record<string, SampleRaffle>;

function buildSample(
  { dayOffset, entrants, ...fields }: SampleRaffle,
  now: Date,
): { raffle: Raffle; entries: RaffleEntry[] } {
  const closesAt = new Date(
    (Math.floor(now.getTime() / DAY_MS) + dayOffset) * DAY_MS + CLOSING_HOUR_UTC * HOUR_MS,
  );
  const raffle = buildRaffle({ ...fields, closesAt });
  const enteredAt = addMilliseconds(now, (Math.min(dayOffset, 0) - 2) * DAY_MS);
  const entries = entrants.flatMap(({ id }) => buildEntries(raffle, id, 1, enteredAt));
  if (raffle.status !== 'drawn') return { raffle, entries };
  const draw = {
    drawnBy: admin.id,
    drawnAt: addMilliseconds(closesAt, HOUR_MS),
    entryCount: entries.length,
    excludedEntryCount: 0,
    winnerCount: 1,
  };
  return {
    raffle: { ...raffle, draw },
    entries: entries.map((entry, index) => ({ ...entry, result: index === 0 ? 'won' : 'lost' })),
  };
}

export const seedRaffles: Seeder = async ({ firestore, getCurrentTime }) => {
  const samples = Object.values(SAMPLE_RAFFLES).map((sample) => buildSample(sample, getCurrentTime()));
  const raffles = samples.map(({ raffle }) => raffle);
  const entries = samples.flatMap((sample) => sample.entries);
  await Promise.all([
    writeDocuments(firestore, raffleCollection, raffles),
    writeDocuments(firestore, raffleEntryCollection, entries),
  ]);
};
