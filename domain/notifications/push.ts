import { z } from 'zod';

import { defineCollection } from '../collection';
import { destinationSchema } from '../destination';
import { idSchema, instantSchema, makeNullable } from '../fields';
import { notificationCategorySchema } from './settings';

/** The `defaultChannel` of the app config. */
export const ANDROID_CHANNEL_ID = 'default';

const MAX_TOKEN_LENGTH = 4096;

export const pushDeviceSchema = z.object({
  token: z.string().min(1).max(MAX_TOKEN_LENGTH),
  platform: z.enum(['ios', 'android', 'web']),
});
export type PushDevice = z.infer<typeof pushDeviceSchema>;

const deviceTokenSchema = pushDeviceSchema.extend({
  id: idSchema,
  memberId: idSchema,
  updatedAt: instantSchema,
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
export const deviceTokenCollection = defineCollection('deviceTokens', deviceTokenSchema);

export const deviceRegistrationSchema = deviceTokenSchema.pick({ memberId: true, token: true });
export type DeviceRegistration = z.infer<typeof deviceRegistrationSchema>;

const pushDataSchema = z.object({
  recipientId: idSchema,
  category: notificationCategorySchema,
  destination: makeNullable(destinationSchema),
  conversationId: makeNullable(idSchema),
});
export type PushData = z.infer<typeof pushDataSchema>;

export const pushPayloadSchema = z.object({ title: z.string(), body: z.string(), data: pushDataSchema });
export type PushPayload = z.infer<typeof pushPayloadSchema>;
