import type { markNotificationReadContract } from '@domain/notifications/contracts';
import { notificationCollection } from '@domain/notifications/notification';
import type { Handler } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

export const markNotificationRead: Handler<typeof markNotificationReadContract> = async (
  { firestore, caller },
  { notificationId },
) => {
  const reference = getReference(firestore, notificationCollection, notificationId);
  await firestore.runTransaction(async (transaction) => {
    const notification = (await transaction.get(reference)).data();
    if (notification === undefined) return;
    if (notification.memberId !== caller.id) {
      throw createRefusal(
        'owner_required',
        `Notification ${notificationId} is not addressed to ${caller.id}.`,
      );
    }
    transaction.update(reference, { isRead: true });
  });
  return {};
};
