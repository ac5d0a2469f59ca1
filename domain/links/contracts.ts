import { z } from 'zod';

import { defineCallable } from '../callable';
import { idSchema, isoInstantSchema, makeNullable } from '../fields';
import { referralCodeInputSchema } from '../membership/referralCode';

/** All that a link reveals to someone who is not a member. Both fields need an active member's code. */
export const getInvitationContract = defineCallable({
  name: 'getInvitation',
  access: 'guest',
  input: z.object({ referralCode: referralCodeInputSchema, eventId: makeNullable(idSchema) }),
  output: z.object({
    inviterName: z.string().nullable(),
    event: z.object({ title: z.string(), startsAt: isoInstantSchema, timeZone: z.string() }).nullable(),
  }),
});
