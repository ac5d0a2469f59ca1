import type { removePasskeyContract } from '@domain/passkeys/contracts';
import type { Handler } from '@server/lib/callable';

import { readOwnPasskey } from './passkeyDocuments';

export const removePasskey: Handler<typeof removePasskeyContract> = async (context, { passkeyId }) => {
  await context.firestore.runTransaction(async (transaction) => {
    const { reference } = await readOwnPasskey(context, transaction, passkeyId);
    transaction.delete(reference);
  });
  return {};
};
