import { HOUR_MS } from '@domain/time/durations';
import type { verifyPurchaseContract } from '@domain/vip/contracts';
import { grantsVip } from '@domain/vip/subscription';
import type { Handler } from '@server/lib/callable';
import { enforceRateLimit, type RateLimit } from '@server/lib/rateLimiter';
import { createRefusal } from '@server/lib/refusal';

import { applyStoreState } from './applyStoreState';

/** The stores' verification APIs have one quota for the whole app. */
const VERIFICATION_LIMIT: RateLimit = { name: 'verifyPurchase', maxCount: 60, windowMs: HOUR_MS };

export const verifyPurchase: Handler<typeof verifyPurchaseContract> = async (context, { receipt }) => {
  const { billing, caller, getCurrentTime } = context;
  if (billing === null) throw createRefusal('billing_unavailable', 'No Billing provider is configured.');
  await enforceRateLimit(context, VERIFICATION_LIMIT, caller.id);
  const state = await billing.verifyPurchase(receipt);
  if (state === null) throw createRefusal('invalid_receipt', 'receipt has no valid store signature.');
  return { isActive: grantsVip(await applyStoreState(context, state, caller.id), getCurrentTime()) };
};
