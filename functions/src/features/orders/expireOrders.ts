import { buildExpiredOrdersQuery } from '@domain/ticketing/queries';
import type { Dependencies } from '@server/lib/dependencies';
import { iteratePages } from '@server/lib/firestore';

import { changeOrder } from './changeOrder';
import { expireUnpaidOrder } from './orderTransitions';

export async function expireOrders(dependencies: Dependencies): Promise<void> {
  const query = buildExpiredOrdersQuery(dependencies.getCurrentTime());
  for await (const orders of iteratePages(dependencies.firestore, query)) {
    await Promise.all(orders.map((order) => changeOrder(dependencies, order, expireUnpaidOrder)));
  }
}
