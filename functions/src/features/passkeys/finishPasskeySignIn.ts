import type { finishPasskeySignInContract } from '@domain/passkeys/contracts';
import { passkeyCollection } from '@domain/passkeys/passkey';
import { grantSession } from '@server/features/auth';
import { readMember } from '@server/features/members';
import type { Handler } from '@server/lib/callable';
import { deriveDocumentId } from '@server/lib/crypto';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import { consumeChallenge } from './challenges';
import { verifyAssertion } from './relyingParty';

export const finishPasskeySignIn: Handler<typeof finishPasskeySignInContract> = async (
  context,
  { challenge, assertion },
) => {
  const { auth, firestore, settings, getCurrentTime } = context;
  await consumeChallenge(context, challenge, null);
  const reference = getReference(firestore, passkeyCollection, deriveDocumentId(assertion.id));
  const member = await firestore.runTransaction(async (transaction) => {
    const passkey = (await transaction.get(reference)).data();
    if (passkey === undefined) throw createRefusal('passkey_not_found', 'assertion.id is not registered.');
    const signatureCount = await verifyAssertion(settings, challenge, assertion, passkey);
    const owner = await readMember(firestore, transaction, passkey.memberId);
    transaction.update(reference, { signatureCount, lastUsedAt: getCurrentTime() });
    return owner;
  });
  return grantSession(auth, member);
};
