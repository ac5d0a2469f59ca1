import { businessCollection } from '@domain/directory/business';
import type { deleteBusinessContract } from '@domain/directory/contracts';
import { attachMedia } from '@server/features/media';
import type { Handler } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';
import { redactAuditEntries } from '@server/lib/redactAuditEntries';

import { assertBusinessOwner } from './businessGuards';

export const deleteBusiness: Handler<typeof deleteBusinessContract> = async (context, { businessId }) => {
  const { firestore, caller } = context;
  const reference = getReference(firestore, businessCollection, businessId);
  const isDeleted = await firestore.runTransaction(async (transaction) => {
    const business = (await transaction.get(reference)).data();
    if (business === undefined) return false;
    assertBusinessOwner(business.ownerId, caller.id);
    const deleteLogo = await attachMedia(context, transaction, {
      ownerId: caller.id,
      purpose: 'logo',
      url: null,
      previousUrl: business.logoUrl,
    });
    deleteLogo();
    transaction.delete(reference);
    return true;
  });
  // A later deletion of her account could no longer find these entries.
  if (isDeleted) await redactAuditEntries(firestore, businessId);
  return {};
};
