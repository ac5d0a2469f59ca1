import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { Business } from '@domain/directory/business';
import { readMember } from '@server/features/members';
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

export async function assertOwnerActive(
  firestore: Firestore,
  transaction: Transaction,
  ownerId: string,
): Promise<void> {
  const { status } = await readMember(firestore, transaction, ownerId);
  if (status !== 'active') {
    throw createRefusal('business_owner_inactive', `Owner ${ownerId} has status ${status}.`);
  }
}
