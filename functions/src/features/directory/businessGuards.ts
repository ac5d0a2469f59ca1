import type { Business } from '@domain/directory/business';
import { createRefusal } from '@server/lib/refusal';

export function assertBusinessExists(
  business: Business | undefined,
  businessId: string,
): asserts business is Business {
  if (business === undefined) {
    throw createRefusal('business_not_found', `Business ${businessId} does not exist.`);
  }
}

export function assertBusinessOwner(ownerId: string | null, callerId: string): void {
  if (ownerId !== callerId) {
    throw createRefusal('owner_required', `Member ${callerId} does not own the business.`);
  }
}
