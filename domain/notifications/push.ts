import { z } from 'zod';

import { defineCollection } from '../collection';
import { destinationSchema } from '../destination';
import { idSchema, instantSchema, makeNullable } from '../fields';
import { notificationCategorySchema } from './settings';

export const deviceTokenSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  token: z.string(),
  platform: z.enum(['ios', 'android', 'web']),
  updatedAt: instantSchema,
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
export const deviceTokenCollection = defineCollection('deviceTokens', deviceTokenSchema);

export const pushDataSchema = z.object({
  recipientId: idSchema,
  category: notificationCategorySchema,
  destination: makeNullable(destinationSchema),
  conversationId: makeNullable(idSchema),
});

export const pushPayloadSchema = z.object({ title: z.string(), body: z.string(), data: pushDataSchema });
export type PushPayload = z.infer<typeof pushPayloadSchema>;
