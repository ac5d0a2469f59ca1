import { z } from 'zod';

import { idSchema } from '../fields';

/** What a shared link carries. */
export const invitationSchema = z.object({
  referralCode: z.string().nullable(),
  eventId: idSchema.nullable(),
});
export type Invitation = z.infer<typeof invitationSchema>;
