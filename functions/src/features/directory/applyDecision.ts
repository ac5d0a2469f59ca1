import { businessCollection, type Business } from '@domain/directory/business';
import type { Localized } from '@domain/locale';
import { appendReason } from '@domain/moderation/reasonText';
import type { NotificationText } from '@domain/notifications/notification';
import { deliverNotification } from '@server/features/notifications';
import { recordAuditEntry } from '@server/lib/auditLog';
import type { CallerContext } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import { assertBusinessExists, assertOwnerActive } from './businessGuards';

interface Decision {
  businessId: string;
  status: 'listed' | 'hidden';
  reason: string | null;
  expectedRevision?: number;
}

function composeDecisionNotice({ name, status, statusReason }: Business): Localized<NotificationText> {
  if (status === 'listed') {
    return {
      en: { title: 'Your business is listed', body: `Members can now find “${name}” in the directory.` },
      tr: { title: 'İşletmen yayında', body: `“${name}” artık rehberde tüm üyelere görünüyor.` },
    };
  }
  return {
    en: {
      title: 'Your listing is hidden',
      body: appendReason(`An admin hid “${name}”. You can edit it and submit it again.`, statusReason, 'en'),
    },
    tr: {
      title: 'İşletmen gizlendi',
      body: appendReason(
        `“${name}” bir yönetici tarafından gizlendi. Düzenleyip yeniden onaya gönderebilirsin.`,
        statusReason,
        'tr',
      ),
    },
  };
}

/** Sets the status, audits the change and notifies the owner. */
export async function applyDecision(
  context: CallerContext,
  { businessId, status, reason, expectedRevision }: Decision,
): Promise<void> {
  const reference = getReference(context.firestore, businessCollection, businessId);
  const business = await context.firestore.runTransaction(async (transaction) => {
    const storedBusiness = (await transaction.get(reference)).data();
    assertBusinessExists(storedBusiness, businessId);
    const { revision, name, ownerId, withheldStatus } = storedBusiness;
    if (storedBusiness.status === status && withheldStatus === null) return storedBusiness;
    if (status === 'listed' && ownerId !== null)
      await assertOwnerActive(context.firestore, transaction, ownerId);
    if (expectedRevision !== undefined && expectedRevision !== revision) {
      throw createRefusal(
        'business_changed',
        `Business ${businessId} has revision ${revision}; expected ${expectedRevision}.`,
      );
    }
    const updatedBusiness = {
      ...storedBusiness,
      status,
      statusReason: reason,
      withheldStatus: null,
      revision: revision + 1,
      updatedAt: context.getCurrentTime(),
    };
    transaction.set(reference, updatedBusiness);
    recordAuditEntry(context, transaction, {
      action: `business_${status}`,
      targetId: businessId,
      targetLabel: name,
      reason,
    });
    return updatedBusiness;
  });

  if (business.ownerId === null) return;
  await deliverNotification(context, {
    idempotencyKey: `business-${status}/${businessId}/${business.revision}`,
    recipientIds: [business.ownerId],
    category: 'account',
    destination: { type: 'business', businessId },
    composeText: (locale) => composeDecisionNotice(business)[locale],
  });
}
