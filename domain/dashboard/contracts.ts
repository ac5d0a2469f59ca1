import { z } from 'zod';

import { defineCallable } from '../callable';
import { idSchema, isoInstantSchema } from '../fields';
import { localeSchema } from '../locale';

const arrivalBucketSchema = z.object({
  start: isoInstantSchema,
  end: isoInstantSchema,
  arrivalCount: z.number(),
});
export type ArrivalBucket = z.infer<typeof arrivalBucketSchema>;

export const getEventStatisticsContract = defineCallable({
  name: 'getEventStatistics',
  access: 'admin',
  input: z.object({ eventId: idSchema }),
  output: z.object({
    checkedInCount: z.number(),
    conflictCount: z.number(),
    /** The total of the paid orders that are not being refunded. */
    revenueMinor: z.number(),
    /** Orders whose refund is done or under way. */
    refundCount: z.number(),
    /** Empty until the first check-in. */
    arrivalBuckets: z.array(arrivalBucketSchema),
  }),
});
export type EventStatistics = z.infer<typeof getEventStatisticsContract.output>;

/** Excel splits a CSV file at the list separator of the computer's region: `;` where decimals use a comma. */
export const CSV_DELIMITERS = { comma: ',', semicolon: ';' } as const;

export const exportGuestListContract = defineCallable({
  name: 'exportGuestList',
  access: 'admin',
  input: z.object({ eventId: idSchema, locale: localeSchema, delimiter: z.enum(CSV_DELIMITERS) }),
  output: z.object({ csvText: z.string() }),
});
