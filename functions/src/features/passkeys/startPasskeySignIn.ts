import type { startPasskeySignInContract } from '@domain/passkeys/contracts';
import type { Handler } from '@server/lib/callable';

import { storeChallenge } from './challenges';
import { createAssertionOptions } from './relyingParty';

export const startPasskeySignIn: Handler<typeof startPasskeySignInContract> = async (context) => {
  const options = await createAssertionOptions(context.settings);
  await storeChallenge(context, options.challenge, null);
  return options;
};
