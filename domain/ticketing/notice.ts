import { z } from 'zod';

import { defineCollection } from '../collection';
import { idSchema, instantSchema, makeNullable } from '../fields';
import { currencySchema } from '../money';

const noticeContentSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum([
      'reminder',
      'time_changed',
      'venue_changed',
      'time_and_venue_changed',
      'event_cancelled',
      'ticket_received',
      'ticket_revoked',
    ]),
  }),
  z.object({ type: z.literal('admin_message'), message: z.string() }),
  z.object({ type: z.literal('waitlist_offer'), offerExpiresAt: instantSchema }),
  z.object({
    type: z.enum(['order_refunded', 'late_payment_refunded']),
    amountMinor: z.number().int(),
    currency: currencySchema,
  }),
]);
export type NoticeContent = z.infer<typeof noticeContentSchema>;

/** An outbox record, committed with the change that it announces so that a crash cannot lose it. */
const eventNoticeSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  content: noticeContentSchema,
  /** `null` addresses every ticket holder. */
  recipientIds: makeNullable(z.array(idSchema)),
  isSent: z.boolean(),
  expiresAt: instantSchema,
});
export type EventNotice = z.infer<typeof eventNoticeSchema>;
export const eventNoticeCollection = defineCollection('eventNotices', eventNoticeSchema);
