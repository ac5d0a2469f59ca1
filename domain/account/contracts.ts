import { z } from 'zod';

import { defineCallable } from '../callable';
import { emptySchema, idSchema } from '../fields';
import { MINUTE_MS } from '../time/durations';

/** These callables page through everything that a member has stored. */
export const ACCOUNT_CALL_TIMEOUT_MS = 5 * MINUTE_MS;

export const exportAccountDataContract = defineCallable({
  name: 'exportAccountData',
  access: 'account',
  input: emptySchema,
  output: z.object({ json: z.string() }),
});

/** Needs a recent sign-in. */
export const deleteAccountContract = defineCallable({
  name: 'deleteAccount',
  access: 'account',
  input: emptySchema,
  output: emptySchema,
});

/** For a member who asks for deletion by email. Needs a recent sign-in. */
export const deleteMemberContract = defineCallable({
  name: 'deleteMember',
  access: 'admin',
  input: z.object({ memberId: idSchema }),
  output: emptySchema,
});
