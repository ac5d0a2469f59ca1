import { deliveryCollection, type Delivery } from '@domain/notifications/notification';
import { buildDueDeliveriesQuery } from '@domain/notifications/queries';
import type { Dependencies } from '@server/lib/dependencies';
import { createQuery, getReference, parseSnapshot } from '@server/lib/firestore';

import { getNextAttemptTime, sendDeliveries } from './sendDeliveries';

function leaseDueDeliveries({ firestore, getCurrentTime }: Dependencies): Promise<Delivery[]> {
  return firestore.runTransaction(async (transaction) => {
    const now = getCurrentTime();
    const snapshot = await transaction.get(createQuery(firestore, buildDueDeliveriesQuery(now)));
    return parseSnapshot(snapshot).map((delivery) => {
      const attemptCount = delivery.attemptCount + 1;
      const lease = { attemptCount, nextAttemptAt: getNextAttemptTime(now, attemptCount) };
      transaction.update(getReference(firestore, deliveryCollection, delivery.id), lease);
      return { ...delivery, ...lease };
    });
  });
}

export async function retryDeliveries(dependencies: Dependencies): Promise<void> {
  let deliveries: Delivery[];
  do {
    deliveries = await leaseDueDeliveries(dependencies);
    await sendDeliveries(dependencies, deliveries);
  } while (deliveries.length > 0);
}
