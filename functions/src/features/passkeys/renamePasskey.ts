import type { renamePasskeyContract } from '@domain/passkeys/contracts';
import type { Handler } from '@server/lib/callable';
import { createRefusal } from '@server/lib/refusal';

import { readOwnPasskey } from './passkeyDocuments';

export const renamePasskey: Handler<typeof renamePasskeyContract> = async (context, { passkeyId, name }) => {
  await context.firestore.runTransaction(async (transaction) => {
    const { reference, passkey } = await readOwnPasskey(context, transaction, passkeyId);
    if (passkey === undefined)
      throw createRefusal('passkey_not_found', `Passkey ${passkeyId} does not exist.`);
    transaction.update(reference, { name });
  });
  return {};
};
