import { z } from 'zod';

import { idSchema } from './fields';

/** Where a link, a push notification or an inbox entry leads. */
export const destinationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('event'), eventId: idSchema }),
  z.object({ type: z.literal('conversation'), conversationId: idSchema }),
  z.object({ type: z.literal('raffle'), raffleId: idSchema }),
  z.object({ type: z.literal('business'), businessId: idSchema }),
  z.object({ type: z.literal('wallet') }),
  z.object({ type: z.literal('inbox') }),
]);
export type Destination = z.infer<typeof destinationSchema>;
