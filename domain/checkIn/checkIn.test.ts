import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { buildEvent, buildMember, buildTicket } from '@dev/seed/factories';

import type { Ticket } from '../tickets/ticket';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { createGuest, maskEmail } from './guest';
import { MAX_STORED_ROW_COUNT, selectEvictedLists, selectPrefetchedEvents } from './guestListRetention';
import { decodeGuest, encodeGuest, guestRowSchema } from './guestRow';
import { searchGuests } from './guestSearch';
import { boundScanTime } from './scan';
import { applyAction, MAX_UNSYNCED_ACTION_COUNT, NOT_CHECKED_IN, type UnsyncedScan } from './unsyncedAction';

const now = new Date('2027-01-14T17:00:00Z');
const shiftTime = (durationMs: number) => addMilliseconds(now, durationMs);
const holder = buildMember({
  firstName: 'Elif',
  email: 'elif.kaya@example.com',
  photoUrl: `media://${randomUUID()}`,
});

function buildGuest(overrides: Partial<Ticket> = {}) {
  return createGuest(buildTicket({ eventId: 'gala', memberId: holder.id, ...overrides }), holder);
}

describe('a guest row', () => {
  test('survives JSON and holds no token', () => {
    const guest = buildGuest({
      qrToken: 'q'.repeat(32),
      revokedQrTokens: ['r'.repeat(32)],
      checkedInAt: now,
    });
    const text = JSON.stringify(encodeGuest(guest));
    expect(decodeGuest(guestRowSchema.parse(JSON.parse(text)))).toEqual(guest);
    expect(text).not.toMatch(/qqqq|rrrr|elif\.kaya/);
  });

  test('is small enough that the stored lists take less than 2.5 MB', () => {
    const guest = buildGuest({ status: 'checked_in', checkedInAt: now, checkInScanId: randomUUID() });
    expect(Buffer.byteLength(JSON.stringify(encodeGuest(guest))) * MAX_STORED_ROW_COUNT).toBeLessThan(
      2.5 * 2 ** 20,
    );
  });

  test('of a member’s guest names the host and omits the host’s photo', () => {
    expect(buildGuest({ isGuest: true })).toMatchObject({ hostName: 'Elif', photoUrl: null });
    expect(buildGuest()).toMatchObject({ hostName: null, photoUrl: holder.photoUrl });
  });
});

test.each([
  ['ayse.kocak@example.com', 'ay•••k@ex…'],
  ['ece@gmail.com', 'e•••@gm…'],
])('maskEmail(%s) is %s', (email, expected) => expect(maskEmail(email)).toBe(expected));

describe('searchGuests', () => {
  const guests = [
    buildGuest({ holderName: 'Zeynep', isGuest: true, reference: 'R4F6ZE' }),
    buildGuest({ holderName: 'IŞIK', status: 'checked_in', reference: 'K7M4QX' }),
    buildGuest({ holderName: 'Çağla Şen', reference: 'P2D8WN' }),
    buildGuest({ holderName: 'Deniz', status: 'refunded', reference: 'T9C3HB' }),
  ];

  test.each([
    ['', 'all', ['Çağla Şen', 'IŞIK', 'Zeynep']],
    ['', 'valid', ['Çağla Şen', 'Zeynep']],
    ['', 'checked_in', ['IŞIK']],
    ['isik', 'all', ['IŞIK']],
    ['  SEN cag', 'all', ['Çağla Şen']],
    ['k7m 4qx', 'all', ['IŞIK']],
    ['K7M-4', 'all', ['IŞIK']],
    ['elif', 'all', ['Zeynep']],
    ['deniz', 'all', ['Deniz']],
    ['eynep', 'all', []],
  ] as const)('"%s" with filter %s finds %j', (searchText, filter, expectedNames) => {
    expect(searchGuests(guests, searchText, filter).map(({ holderName }) => holderName)).toEqual(
      expectedNames,
    );
  });
});

describe('boundScanTime', () => {
  const event = { startsAt: shiftTime(-HOUR_MS), endsAt: shiftTime(2 * HOUR_MS) };

  test('keeps a plausible time, also when it syncs days later', () => {
    expect(boundScanTime(shiftTime(-2 * HOUR_MS), event, now)).toEqual(shiftTime(-2 * HOUR_MS));
    expect(boundScanTime(now, event, shiftTime(3 * DAY_MS))).toEqual(now);
  });

  test('replaces the time of a wrong clock', () => {
    expect(boundScanTime(shiftTime(HOUR_MS), event, now)).toEqual(now);
    expect(boundScanTime(new Date(0), event, now)).toEqual(now);
    expect(boundScanTime(new Date(0), event, shiftTime(3 * DAY_MS))).toEqual(event.endsAt);
  });
});

describe('an unsynced action', () => {
  const scan: UnsyncedScan = {
    type: 'scan',
    eventId: randomUUID(),
    scanId: randomUUID(),
    credential: { ticketId: randomUUID(), qrToken: 'q'.repeat(32) },
    scannedAt: now,
    outcome: 'checked_in',
  };
  const undo = { type: 'undo', eventId: scan.eventId, ticketId: 'ticket', scanId: scan.scanId } as const;
  const checkedIn = applyAction(NOT_CHECKED_IN, scan);

  test('admits only a valid ticket, and only if the door did', () => {
    expect(checkedIn).toEqual({ status: 'checked_in', checkedInAt: now, checkInScanId: scan.scanId });
    expect(applyAction(checkedIn, { ...scan, scanId: 'other' })).toEqual(checkedIn);
    expect(applyAction(NOT_CHECKED_IN, { ...scan, outcome: 'not_listed' })).toEqual(NOT_CHECKED_IN);
  });

  test('undoes only its own check-in, and never revives a refunded ticket', () => {
    expect(applyAction(checkedIn, undo)).toEqual(NOT_CHECKED_IN);
    expect(applyAction(checkedIn, { ...undo, scanId: 'other' })).toEqual(checkedIn);
    expect(applyAction({ ...checkedIn, status: 'refunded' }, undo).status).toBe('refunded');
  });

  test('is small enough that a full queue fits in a 2 MB storage entry', () => {
    expect(JSON.stringify(scan).length * MAX_UNSYNCED_ACTION_COUNT).toBeLessThan(1.5 * 2 ** 20);
  });
});

describe('guest list retention', () => {
  function buildList(eventId: string, rowCount: number, syncAgeMs: number, endsInMs = DAY_MS) {
    const syncedAt = shiftTime(-syncAgeMs);
    return {
      eventId,
      rowCount,
      eventEndsAt: shiftTime(endsInMs),
      syncedAt,
      downloadedAt: syncedAt,
      syncCursor: '',
    };
  }

  test('evicts ended events and the least recently synced lists above the limit, unless they are in use', () => {
    const lists = [
      buildList('oldest', 5000, 3 * HOUR_MS),
      buildList('ended', 10, HOUR_MS, -DAY_MS),
      buildList('ended-in-use', 10, MINUTE_MS, -DAY_MS),
      buildList('just-ended', 10, HOUR_MS, -HOUR_MS),
      buildList('newer', 10_000, 2 * HOUR_MS),
    ];
    expect(selectEvictedLists(lists, now).map(({ eventId }) => eventId)).toEqual(['ended', 'oldest']);
  });

  test('prefetches no more than fits', () => {
    const events = [10_000, 500, 10_000].map((confirmedSeatCount) => buildEvent({ confirmedSeatCount }));
    expect(selectPrefetchedEvents(events)).toEqual(events.slice(0, 2));
  });
});
