import { z } from 'zod';

import { defineCollection } from '../collection';
import { idSchema } from '../fields';

/** Exists, under the event's id, while a cancelled event still has tickets or orders to void. */
const eventCancellationSchema = z.object({ id: idSchema });
export type EventCancellation = z.infer<typeof eventCancellationSchema>;
export const eventCancellationCollection = defineCollection('eventCancellations', eventCancellationSchema);
