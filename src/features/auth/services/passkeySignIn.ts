import { callFunction } from '@/lib/backend/callFunction';
import { requestPasskeyAssertion } from '@/platform/passkeys';
import { finishPasskeySignInContract, startPasskeySignInContract } from '@domain/passkeys/contracts';

import { startGrantedSession } from './startSession';

/** Resolves to false when the member presents no passkey. */
export async function signInWithPasskey(): Promise<boolean> {
  const options = await callFunction(startPasskeySignInContract, {});
  const assertion = await requestPasskeyAssertion(options);
  if (assertion === null) return false;
  await startGrantedSession(
    await callFunction(finishPasskeySignInContract, { challenge: options.challenge, assertion }),
  );
  return true;
}
