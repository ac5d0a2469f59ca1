import type { registerDeviceTokenContract } from '@domain/notifications/contracts';
import { deviceTokenCollection } from '@domain/notifications/push';
import { buildDeviceTokensQuery, MAX_DEVICE_COUNT } from '@domain/notifications/queries';
import type { Handler } from '@server/lib/callable';
import { deriveDocumentId } from '@server/lib/crypto';
import { createQuery, getReference } from '@server/lib/firestore';

/** Above `MAX_DEVICE_COUNT`, the device that has gone longest without registering is removed. */
export const registerDeviceToken: Handler<typeof registerDeviceTokenContract> = async (
  { firestore, caller, getCurrentTime },
  device,
) => {
  const reference = getReference(firestore, deviceTokenCollection, deriveDocumentId(device.token));
  await firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(createQuery(firestore, buildDeviceTokensQuery(caller.id)));
    const otherDevices = docs.filter(({ id }) => id !== reference.id);
    for (const { ref } of otherDevices.slice(MAX_DEVICE_COUNT - 1)) transaction.delete(ref);
    transaction.set(reference, {
      ...device,
      id: reference.id,
      memberId: caller.id,
      updatedAt: getCurrentTime(),
    });
  });
  return {};
};
