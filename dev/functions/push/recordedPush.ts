import { z } from 'zod';

import { defineCollection } from '@domain/collection';
import { idSchema, instantSchema } from '@domain/fields';
import { pushPayloadSchema } from '@domain/notifications/push';

/** One send to one device. */
export const recordedPushSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  token: z.string(),
  payload: pushPayloadSchema,
  sentAt: instantSchema,
  isDelivered: z.boolean(),
});
export type RecordedPush = z.infer<typeof recordedPushSchema>;
export const recordedPushCollection = defineCollection('fakePushes', recordedPushSchema);
