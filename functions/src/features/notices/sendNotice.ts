import type { Destination } from '@domain/destination';
import { eventCollection, type ClubEvent } from '@domain/events/event';
import { mapLocales } from '@domain/locale';
import { eventNoticeCollection, type EventNotice, type NoticeContent } from '@domain/ticketing/notice';
import { buildHoldersQuery, buildUnsentNoticesQuery } from '@domain/ticketing/queries';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference, readAllPages } from '@server/lib/firestore';

import { deliverNotification } from '../notifications';
import { composeNoticeText } from './composeNoticeText';

/** These open the Wallet. The recipient of most of them may no longer have access to the event. */
const WALLET_NOTICE_TYPES: readonly NoticeContent['type'][] = [
  'event_cancelled',
  'ticket_received',
  'ticket_revoked',
  'order_refunded',
  'late_payment_refunded',
];

/** These imply that the event takes place, so a delayed one must not follow its cancellation. */
const ATTENDANCE_NOTICE_TYPES: readonly NoticeContent['type'][] = [
  'reminder',
  'time_changed',
  'venue_changed',
  'time_and_venue_changed',
  'waitlist_offer',
  'ticket_received',
];

async function notifyRecipients(
  dependencies: Dependencies,
  notice: EventNotice,
  event: ClubEvent,
): Promise<void> {
  const { id, eventId, content } = notice;
  if (event.status === 'cancelled' && ATTENDANCE_NOTICE_TYPES.includes(content.type)) return;
  const recipientIds =
    notice.recipientIds ??
    (await readAllPages(dependencies.firestore, buildHoldersQuery(eventId))).map((holder) => holder.id);
  const destination: Destination = WALLET_NOTICE_TYPES.includes(content.type)
    ? { type: 'wallet' }
    : { type: 'event', eventId };
  const text = mapLocales((locale) => composeNoticeText(content, event, locale));
  await deliverNotification(dependencies, {
    // A cancellation addresses holders, buyers and the waitlist separately; a member in two groups is told once.
    idempotencyKey: content.type === 'event_cancelled' ? `eventCancellation/${eventId}` : `eventNotice/${id}`,
    recipientIds,
    category: 'events',
    destination,
    composeText: (locale) => text[locale],
  });
}

export async function sendNotice(dependencies: Dependencies, noticeId: string): Promise<void> {
  const { firestore } = dependencies;
  const reference = getReference(firestore, eventNoticeCollection, noticeId);
  const notice = (await reference.get()).data();
  if (notice === undefined || notice.isSent) return;
  const event = (await getReference(firestore, eventCollection, notice.eventId).get()).data();
  if (event !== undefined) await notifyRecipients(dependencies, notice, event);
  // A notice to all holders names no member, and is kept so that a repeated request finds it.
  await (notice.recipientIds === null ? reference.set({ ...notice, isSent: true }) : reference.delete());
}

/** Sends the notices whose trigger has not finished. */
export async function sendPendingNotices(dependencies: Dependencies): Promise<void> {
  for (const { id } of await readAllPages(dependencies.firestore, buildUnsentNoticesQuery())) {
    await sendNotice(dependencies, id);
  }
}
