import { isDeepStrictEqual } from 'node:util';

import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { businessCollection, createIndexFields, type Business } from '@domain/directory/business';
import type { saveBusinessContract } from '@domain/directory/contracts';
import { buildOwnBusinessQuery } from '@domain/directory/queries';
import { HOUR_MS } from '@domain/time/durations';
import { attachMedia } from '@server/features/media';
import { recordAuditEntry } from '@server/lib/auditLog';
import type { Handler } from '@server/lib/callable';
import { deriveDocumentId } from '@server/lib/crypto';
import { createQuery, getReference } from '@server/lib/firestore';
import { enforceRateLimit, type RateLimit } from '@server/lib/rateLimiter';
import { createRefusal } from '@server/lib/refusal';

import { assertBusinessExists, assertBusinessOwner, assertOwnerActive } from './businessGuards';

export const BUSINESS_SAVE_LIMIT: RateLimit = { name: 'saveBusiness', maxCount: 20, windowMs: HOUR_MS };

async function assertOwnerEligible(
  firestore: Firestore,
  transaction: Transaction,
  ownerId: string,
): Promise<void> {
  await assertOwnerActive(firestore, transaction, ownerId);
  const { empty } = await transaction.get(createQuery(firestore, buildOwnBusinessQuery(ownerId)));
  if (!empty) throw createRefusal('business_exists', `Member ${ownerId} already owns a business.`);
}

/** A member's change needs approval. An admin's edit keeps the status, and her new entry is listed at once. */
export const saveBusiness: Handler<typeof saveBusinessContract> = async (
  context,
  { businessId, requestId, ownerId: requestedOwnerId = context.caller.id, ...fields },
) => {
  const { firestore, caller } = context;
  const isAdmin = caller.role === 'admin';
  if (!isAdmin) await enforceRateLimit(context, BUSINESS_SAVE_LIMIT, caller.id);
  const id = businessId ?? deriveDocumentId(caller.id, requestId);
  const reference = getReference(firestore, businessCollection, id);

  const { status } = await firestore.runTransaction(async (transaction) => {
    const storedBusiness = (await transaction.get(reference)).data();
    if (businessId !== null) assertBusinessExists(storedBusiness, businessId);
    const ownerId = storedBusiness === undefined ? requestedOwnerId : storedBusiness.ownerId;
    if (!isAdmin) assertBusinessOwner(ownerId, caller.id);
    if (storedBusiness === undefined) {
      if (ownerId !== null) await assertOwnerEligible(firestore, transaction, ownerId);
    } else if (isDeepStrictEqual(storedBusiness, { ...storedBusiness, ...fields })) {
      // The owner of a hidden listing may resubmit it unchanged, as after repairing her website.
      if (isAdmin || storedBusiness.status !== 'hidden') return storedBusiness;
    }
    const writeLogo = await attachMedia(context, transaction, {
      ownerId: caller.id,
      purpose: 'logo',
      url: fields.logoUrl,
      previousUrl: storedBusiness?.logoUrl ?? null,
    });

    const business: Business = {
      id,
      ownerId,
      status: 'listed',
      statusReason: null,
      withheldStatus: null,
      ...storedBusiness,
      ...fields,
      ...createIndexFields(fields),
      ...(!isAdmin && { status: 'pending', statusReason: null, withheldStatus: null }),
      revision: (storedBusiness?.revision ?? 0) + 1,
      updatedAt: context.getCurrentTime(),
    };
    writeLogo();
    transaction.set(reference, business);
    if (isAdmin) {
      recordAuditEntry(context, transaction, {
        action: 'business_saved',
        targetId: id,
        targetLabel: fields.name,
      });
    }
    return business;
  });
  return { businessId: id, status };
};
