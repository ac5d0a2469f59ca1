import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { MAX_PASSKEY_COUNT, passkeyCollection, type Passkey } from '@domain/passkeys/passkey';
import type { CallerContext } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

export function enforcePasskeyLimit(passkeyCount: number): void {
  if (passkeyCount >= MAX_PASSKEY_COUNT) {
    throw createRefusal('passkey_limit_reached', `The caller already has ${passkeyCount} passkeys.`, {
      maximum: MAX_PASSKEY_COUNT,
    });
  }
}

/** `passkey` is `undefined` when `passkeyId` does not exist. Another member's passkey is refused. */
export async function readOwnPasskey(
  { firestore, caller }: CallerContext,
  transaction: Transaction,
  passkeyId: string,
): Promise<{ reference: DocumentReference<Passkey, Passkey>; passkey: Passkey | undefined }> {
  const reference = getReference(firestore, passkeyCollection, passkeyId);
  const passkey = (await transaction.get(reference)).data();
  if (passkey !== undefined && passkey.memberId !== caller.id) {
    throw createRefusal('owner_required', `Member ${caller.id} does not own passkey ${passkeyId}.`);
  }
  return { reference, passkey };
}
