import { z } from 'zod';

import { defineCollection } from '../collection';
import { idSchema, instantSchema, makeNullable } from '../fields';

/** The document id is `refereeId`, so a member is referred at most once. */
const referralSchema = z.object({
  id: idSchema,
  referrerId: idSchema,
  refereeId: idSchema,
  source: z.enum(['code', 'event_link']),
  eventId: makeNullable(idSchema),
  createdAt: instantSchema,
  /** The referee's first activation. */
  creditedAt: makeNullable(instantSchema),
});
export type Referral = z.infer<typeof referralSchema>;
export const referralCollection = defineCollection('referrals', referralSchema);
