import type { hideBusinessContract } from '@domain/directory/contracts';
import type { Handler } from '@server/lib/callable';

import { applyDecision } from './applyDecision';

export const hideBusiness: Handler<typeof hideBusinessContract> = async (context, { businessId, reason }) => {
  await applyDecision(context, { businessId, status: 'hidden', reason });
  return {};
};
