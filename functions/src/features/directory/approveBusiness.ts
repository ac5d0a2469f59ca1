import type { approveBusinessContract } from '@domain/directory/contracts';
import type { Handler } from '@server/lib/callable';

import { applyDecision } from './applyDecision';

export const approveBusiness: Handler<typeof approveBusinessContract> = async (
  context,
  { businessId, revision },
) => {
  await applyDecision(context, { businessId, status: 'listed', reason: null, expectedRevision: revision });
  return {};
};
