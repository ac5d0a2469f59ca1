import type { removeDeviceTokenContract } from '@domain/notifications/contracts';
import { deviceTokenCollection } from '@domain/notifications/push';
import type { Handler } from '@server/lib/callable';
import { deriveDocumentId } from '@server/lib/crypto';
import { getReference } from '@server/lib/firestore';

/** A late request leaves a token alone that has since moved to another member. */
export const removeDeviceToken: Handler<typeof removeDeviceTokenContract> = async (
  { firestore },
  { memberId, token },
) => {
  const reference = getReference(firestore, deviceTokenCollection, deriveDocumentId(token));
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).data()?.memberId === memberId) transaction.delete(reference);
  });
  return {};
};
