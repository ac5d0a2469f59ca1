import type { startPasskeyRegistrationContract } from '@domain/passkeys/contracts';
import { buildMemberPasskeysQuery } from '@domain/passkeys/queries';
import { requireRecentSignIn } from '@server/features/auth';
import type { Handler } from '@server/lib/callable';
import { readAllPages } from '@server/lib/firestore';

import { storeChallenge } from './challenges';
import { enforcePasskeyLimit } from './passkeyDocuments';
import { createRegistrationOptions } from './relyingParty';

export const startPasskeyRegistration: Handler<typeof startPasskeyRegistrationContract> = async (context) => {
  const { firestore, settings, caller } = context;
  const passkeys = await readAllPages(firestore, buildMemberPasskeysQuery(caller.id));
  enforcePasskeyLimit(passkeys.length);
  requireRecentSignIn(context);
  const options = await createRegistrationOptions(settings, caller, passkeys);
  await storeChallenge(context, options.challenge, caller.id);
  return options;
};
