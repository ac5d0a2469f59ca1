import type { getCapabilitiesContract } from '@domain/capabilities/contracts';
import type { Handler } from '@server/lib/callable';

export const getCapabilities: Handler<typeof getCapabilitiesContract> = (context) =>
  Promise.resolve({
    hasPayments: context.paymentProcessor !== null,
    hasBilling: context.billing !== null,
    hasPush: context.pushService !== null,
  });
