import { z } from 'zod';

import { defineCollection } from '../collection';
import { destinationSchema } from '../destination';
import { countSchema, idSchema, instantSchema, makeNullable } from '../fields';
import { localeSchema } from '../locale';
import { notificationCategorySchema } from './settings';

const notificationTextSchema = z.object({ title: z.string(), body: z.string() });
export type NotificationText = z.infer<typeof notificationTextSchema>;

const addressedNoticeSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  category: notificationCategorySchema,
  destination: makeNullable(destinationSchema),
});

/** An inbox entry. It holds every locale, so that it follows the language switch. */
export const notificationSchema = addressedNoticeSchema.extend({
  text: z.record(localeSchema, notificationTextSchema),
  isRead: z.boolean(),
  createdAt: instantSchema,
});
export type InboxNotification = z.infer<typeof notificationSchema>;
export const notificationCollection = defineCollection('notifications', notificationSchema);

/** The outbox record of one notification to one member. Its existence makes a repeat a no-op. */
const deliverySchema = addressedNoticeSchema.extend({
  /** `null` once no channel is pending. */
  text: makeNullable(notificationTextSchema),
  pendingChannels: z.array(z.enum(['push', 'mail'])),
  attemptCount: countSchema,
  nextAttemptAt: makeNullable(instantSchema),
  expiresAt: instantSchema,
});
export type Delivery = z.infer<typeof deliverySchema>;
export const deliveryCollection = defineCollection('deliveries', deliverySchema);
