import { AggregateField, type Firestore } from 'firebase-admin/firestore';

import { buildScanLogQuery } from '@domain/checkIn/queries';
import { createArrivalBuckets } from '@domain/dashboard/arrivals';
import type { getEventStatisticsContract } from '@domain/dashboard/contracts';
import {
  buildArrivalRangeQuery,
  buildArrivalsQuery,
  buildEventRefundsQuery,
  buildRevenueQuery,
} from '@domain/dashboard/queries';
import type { Handler, HandlerOutput } from '@server/lib/callable';
import { countDocuments, createQuery, parseSnapshot } from '@server/lib/firestore';
import { readEvent } from '@server/lib/readEvent';

type Contract = typeof getEventStatisticsContract;

async function readArrivalTime(
  firestore: Firestore,
  eventId: string,
  direction: 'asc' | 'desc',
): Promise<Date | null> {
  const [ticket] = parseSnapshot(await createQuery(firestore, buildArrivalsQuery(eventId, direction)).get());
  return ticket?.checkedInAt ?? null;
}

async function countArrivals(
  firestore: Firestore,
  eventId: string,
): Promise<HandlerOutput<Contract>['arrivalBuckets']> {
  const [event, firstArrival, lastArrival] = await Promise.all([
    readEvent(firestore, eventId),
    readArrivalTime(firestore, eventId, 'asc'),
    readArrivalTime(firestore, eventId, 'desc'),
  ]);
  if (firstArrival === null || lastArrival === null) return [];
  return Promise.all(
    createArrivalBuckets(firstArrival, lastArrival, event.startsAt).map(async ({ start, end }) => ({
      start: start.toISOString(),
      end: end.toISOString(),
      arrivalCount: await countDocuments(firestore, buildArrivalRangeQuery(eventId, start, end)),
    })),
  );
}

/** Uses aggregation queries, so that it reads three documents whatever the event's size. */
export const getEventStatistics: Handler<Contract> = async ({ firestore }, { eventId }) => {
  const [arrivalBuckets, checkedInCount, conflictCount, refundCount, revenue] = await Promise.all([
    countArrivals(firestore, eventId),
    countDocuments(firestore, buildArrivalsQuery(eventId, 'asc')),
    countDocuments(firestore, buildScanLogQuery(eventId, 'conflict')),
    countDocuments(firestore, buildEventRefundsQuery(eventId)),
    createQuery(firestore, buildRevenueQuery(eventId))
      .aggregate({ revenueMinor: AggregateField.sum('amountMinor') })
      .get(),
  ]);
  return { arrivalBuckets, checkedInCount, conflictCount, refundCount, ...revenue.data() };
};
