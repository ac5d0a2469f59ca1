import { z } from 'zod';

import { defineCallable } from '../callable';
import { emptySchema } from '../fields';

/** Which optional providers the deployment has. */
export const getCapabilitiesContract = defineCallable({
  name: 'getCapabilities',
  access: 'guest',
  input: emptySchema,
  output: z.object({ hasPayments: z.boolean(), hasBilling: z.boolean(), hasPush: z.boolean() }),
});
