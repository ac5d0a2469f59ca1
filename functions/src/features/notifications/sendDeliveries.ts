import { mapLimit } from 'async';
import * as logger from 'firebase-functions/logger';

import { memberCollection, type Member } from '@domain/members/member';
import { deliveryCollection, type Delivery } from '@domain/notifications/notification';
import { selectChannels } from '@domain/notifications/settings';
import { addMilliseconds, MINUTE_MS } from '@domain/time/durations';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference, readDocumentsById } from '@server/lib/firestore';

import { sendNotificationMail } from './sendNotificationMail';
import { sendPush } from './sendPush';

const MAX_ATTEMPT_COUNT = 8;
const SEND_CONCURRENCY = 10;
const CHANNEL_SENDERS = { push: sendPush, mail: sendNotificationMail };

/** Written before an attempt starts, so that it is both the attempt's lease and its backoff. */
export function getNextAttemptTime(now: Date, attemptCount: number): Date {
  return addMilliseconds(now, 5 * MINUTE_MS * 2 ** (attemptCount - 1));
}

/** A late chat push could show a message that has since been read or deleted. */
function getMaxAttemptCount({ category }: Delivery): number {
  return category === 'chat' ? 1 : MAX_ATTEMPT_COUNT;
}

/** Returns the channels that failed. */
async function sendPendingChannels(
  dependencies: Dependencies,
  delivery: Delivery,
  recipient: Member | undefined,
): Promise<Delivery['pendingChannels']> {
  const failedChannels: Delivery['pendingChannels'] = [];
  const isExhausted = delivery.attemptCount > getMaxAttemptCount(delivery);
  if (recipient === undefined || delivery.text === null || isExhausted) return failedChannels;
  // Her settings can change between attempts.
  const enabledChannels = selectChannels(delivery.category, recipient.notificationSettings);
  for (const channel of delivery.pendingChannels.filter((name) => enabledChannels[name])) {
    try {
      await CHANNEL_SENDERS[channel](dependencies, recipient, delivery, delivery.text);
    } catch (error) {
      logger.error(
        `Delivery ${delivery.id} failed on ${channel} at attempt ${delivery.attemptCount}.`,
        error,
      );
      failedChannels.push(channel);
    }
  }
  return failedChannels;
}

/** Precondition: the caller has leased each delivery by advancing its `nextAttemptAt`. */
export async function sendDeliveries(dependencies: Dependencies, deliveries: Delivery[]): Promise<void> {
  const { firestore } = dependencies;
  const pendingDeliveries = deliveries.filter(({ pendingChannels }) => pendingChannels.length > 0);
  const recipientIds = pendingDeliveries.map(({ memberId }) => memberId);
  const recipients = await readDocumentsById(firestore, memberCollection, recipientIds);

  await mapLimit(pendingDeliveries, SEND_CONCURRENCY, async (delivery: Delivery) => {
    const failedChannels = await sendPendingChannels(
      dependencies,
      delivery,
      recipients.get(delivery.memberId),
    );
    const canRetry = delivery.attemptCount < getMaxAttemptCount(delivery);
    await getReference(firestore, deliveryCollection, delivery.id).set(
      canRetry && failedChannels.length > 0
        ? { ...delivery, pendingChannels: failedChannels }
        : { ...delivery, pendingChannels: [], text: null, nextAttemptAt: null },
    );
  });
}
