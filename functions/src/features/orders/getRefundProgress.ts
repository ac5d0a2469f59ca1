import type { getRefundProgressContract } from '@domain/ticketing/contracts';
import { buildChargedOrdersQuery, buildRefundsByStatusQuery } from '@domain/ticketing/queries';
import type { Handler } from '@server/lib/callable';
import { countDocuments } from '@server/lib/firestore';

export const getRefundProgress: Handler<typeof getRefundProgressContract> = async (
  { firestore },
  { eventId },
) => {
  const [paymentCount, refundedCount, failingCount] = await Promise.all([
    countDocuments(firestore, buildChargedOrdersQuery(eventId)),
    countDocuments(firestore, buildRefundsByStatusQuery(eventId, 'done')),
    countDocuments(firestore, buildRefundsByStatusQuery(eventId, 'failing')),
  ]);
  return { paymentCount, refundedCount, failingCount };
};
