import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addMilliseconds, DAY_MS, HOUR_MS } from '../time/durations';
import { ARRIVAL_BUCKET_COUNT, createArrivalBuckets } from './arrivals';

const eventStart = new Date('2027-01-14T16:30:00Z');

test('an hour of arrivals is split into five-minute buckets', () => {
  const buckets = createArrivalBuckets(
    new Date('2027-01-14T16:02:00Z'),
    new Date('2027-01-14T16:59:00Z'),
    eventStart,
  );
  expect(buckets[0]).toEqual({
    start: new Date('2027-01-14T16:00:00Z'),
    end: new Date('2027-01-14T16:05:00Z'),
  });
  expect(buckets.at(-1)?.end).toEqual(new Date('2027-01-14T17:00:00Z'));
});

test('the buckets are contiguous and contain the first and the last arrival', () => {
  const durationArbitrary = fc.oneof(fc.nat(6 * HOUR_MS), fc.integer({ min: 0, max: 90 * DAY_MS }));
  fc.assert(
    fc.property(durationArbitrary, durationArbitrary, (leadMs, spanMs) => {
      const firstArrival = addMilliseconds(eventStart, HOUR_MS - leadMs);
      const lastArrival = addMilliseconds(firstArrival, spanMs);
      const buckets = createArrivalBuckets(firstArrival, lastArrival, eventStart);
      expect(buckets).toHaveLength(ARRIVAL_BUCKET_COUNT);
      expect(buckets.slice(1).map(({ start }) => start)).toEqual(buckets.slice(0, -1).map(({ end }) => end));
      expect(Number(buckets[0]!.start)).toBeLessThanOrEqual(Number(firstArrival));
      expect(Number(buckets.at(-1)!.end)).toBeGreaterThan(Number(lastArrival));
    }),
  );
});
