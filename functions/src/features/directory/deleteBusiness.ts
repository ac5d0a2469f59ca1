import { businessCollection } from '@domain/directory/business';
import type { deleteBusinessContract } from '@domain/directory/contracts';
import { attachMedia } from '@server/features/media';
import type { Handler } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';

import { assertBusinessOwner } from './businessGuards';

export const deleteBusiness: Handler<typeof deleteBusinessContract> = async (context, { businessId }) => {
  const { firestore, caller } = context;
  const reference = getReference(firestore, businessCollection, businessId);
  await firestore.runTransaction(async (transaction) => {
    const business = (await transaction.get(reference)).data();
    if (business === undefined) return;
    assertBusinessOwner(business.ownerId, caller.id);
    const deleteLogo = await attachMedia(context, transaction, {
      ownerId: caller.id,
      purpose: 'logo',
      url: null,
      previousUrl: business.logoUrl,
    });
    deleteLogo();
    transaction.delete(reference);
  });
  return {};
};
