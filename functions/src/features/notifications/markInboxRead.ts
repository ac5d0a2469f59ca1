import type { markInboxReadContract } from '@domain/notifications/contracts';
import { notificationCollection } from '@domain/notifications/notification';
import { buildUnreadInboxQuery } from '@domain/notifications/queries';
import type { Handler } from '@server/lib/callable';
import { getReference, iteratePages } from '@server/lib/firestore';

export const markInboxRead: Handler<typeof markInboxReadContract> = async ({ firestore, caller }) => {
  for await (const page of iteratePages(firestore, buildUnreadInboxQuery(caller.id))) {
    const batch = firestore.batch();
    for (const { id } of page)
      batch.update(getReference(firestore, notificationCollection, id), { isRead: true });
    await batch.commit();
  }
  return {};
};
