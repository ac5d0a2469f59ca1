import { addMilliseconds, DAY_MS, MINUTE_MS } from '../time/durations';

export const ARRIVAL_BUCKET_COUNT = 12;

const ROUND_DURATIONS_MS = [5, 10, 15, 20, 30, 60, 120, 240, 360, 720].map((minutes) => minutes * MINUTE_MS);

interface TimeRange {
  start: Date;
  /** Exclusive. */
  end: Date;
}

/** Equal buckets of the shortest round duration that cover both arrivals, on a grid through `eventStart`. */
export function createArrivalBuckets(firstArrival: Date, lastArrival: Date, eventStart: Date): TimeRange[] {
  const getGridIndex = (instant: Date, stepMs: number): number =>
    Math.floor((instant.getTime() - eventStart.getTime()) / stepMs);
  const spanMs = lastArrival.getTime() - firstArrival.getTime();
  const durationMs =
    ROUND_DURATIONS_MS.find(
      (stepMs) =>
        getGridIndex(lastArrival, stepMs) - getGridIndex(firstArrival, stepMs) < ARRIVAL_BUCKET_COUNT,
    ) ?? Math.ceil(spanMs / (ARRIVAL_BUCKET_COUNT - 1) / DAY_MS) * DAY_MS;
  return Array.from({ length: ARRIVAL_BUCKET_COUNT }, (_, index) => {
    const start = addMilliseconds(eventStart, (getGridIndex(firstArrival, durationMs) + index) * durationMs);
    return { start, end: addMilliseconds(start, durationMs) };
  });
}
