import { splitIntoChunks } from '@domain/arrays';
import type { Destination } from '@domain/destination';
import { mapLocales, type Locale } from '@domain/locale';
import { memberCollection, type Member } from '@domain/members/member';
import {
  deliveryCollection,
  notificationCollection,
  type Delivery,
  type NotificationText,
} from '@domain/notifications/notification';
import { selectChannels, type NotificationCategory } from '@domain/notifications/settings';
import { addMilliseconds, DAY_MS } from '@domain/time/durations';
import { deriveDocumentId } from '@server/lib/crypto';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference, readDocumentsById } from '@server/lib/firestore';

import { getNextAttemptTime, sendDeliveries } from './sendDeliveries';

const RECIPIENT_BATCH_SIZE = 100;
/** Longer than any period in which a trigger or job can repeat a request. */
const DELIVERY_RETENTION_MS = 30 * DAY_MS;

export interface NotificationRequest {
  /** Each recipient gets one notification per key, however often the request repeats. */
  idempotencyKey: string;
  recipientIds: readonly string[];
  category: NotificationCategory;
  destination: Destination | null;
  composeText: (locale: Locale, recipient: Member) => NotificationText;
}

async function recordDeliveries(
  { firestore, getCurrentTime }: Dependencies,
  { idempotencyKey, recipientIds, category, destination, composeText }: NotificationRequest,
): Promise<Delivery[]> {
  const recipients = await readDocumentsById(firestore, memberCollection, recipientIds);
  const getDeliveryId = (memberId: string): string => deriveDocumentId(idempotencyKey, memberId);

  return firestore.runTransaction(async (transaction) => {
    const now = getCurrentTime();
    const deliveryIds = recipientIds.map(getDeliveryId);
    const existingDeliveries = await readDocumentsById(
      firestore,
      deliveryCollection,
      deliveryIds,
      transaction,
    );
    const newRecipients = [...recipients.values()].filter(
      ({ id }) => !existingDeliveries.has(getDeliveryId(id)),
    );

    return newRecipients.map((recipient) => {
      const address = { id: getDeliveryId(recipient.id), memberId: recipient.id, category, destination };
      const text = mapLocales((locale) => composeText(locale, recipient));
      const channels = selectChannels(category, recipient.notificationSettings);
      if (channels.inbox) {
        const notification = { ...address, text, isRead: false, createdAt: now };
        transaction.set(getReference(firestore, notificationCollection, address.id), notification);
      }
      const pendingChannels = (['push', 'mail'] as const).filter((channel) => channels[channel]);
      const isPending = pendingChannels.length > 0;
      const delivery: Delivery = {
        ...address,
        text: isPending ? text[recipient.locale] : null,
        pendingChannels,
        attemptCount: 1,
        nextAttemptAt: isPending ? getNextAttemptTime(now, 1) : null,
        expiresAt: addMilliseconds(now, DELIVERY_RETENTION_MS),
      };
      transaction.create(getReference(firestore, deliveryCollection, delivery.id), delivery);
      return delivery;
    });
  });
}

/**
 * Notifies members by inbox, push and mail, as their settings allow.
 * A push or mail failure does not reject: `retryDeliveries` sends it later.
 */
export async function deliverNotification(
  dependencies: Dependencies,
  request: NotificationRequest,
): Promise<void> {
  // Push is chat's only channel, so without a sender its records would be wasted writes.
  if (request.category === 'chat' && dependencies.pushService === null) return;
  for (const recipientIds of splitIntoChunks([...new Set(request.recipientIds)], RECIPIENT_BATCH_SIZE)) {
    await sendDeliveries(dependencies, await recordDeliveries(dependencies, { ...request, recipientIds }));
  }
}
