import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { eventNoticeCollection, type EventNotice } from '@domain/ticketing/notice';
import { addMilliseconds, DAY_MS } from '@domain/time/durations';
import { getCollection } from '@server/lib/firestore';

const NOTICE_RETENTION_MS = 14 * DAY_MS;

type NoticeFields = Pick<EventNotice, 'eventId' | 'content'> &
  Partial<Pick<EventNotice, 'id' | 'recipientIds'>>;

/** Queues a notice in the transaction that makes the change. A trigger sends it after the commit. */
export function writeNotice(
  firestore: Firestore,
  transaction: Transaction,
  { id, eventId, content, recipientIds = null }: NoticeFields,
  now: Date,
): void {
  const notices = getCollection(firestore, eventNoticeCollection);
  const reference = id === undefined ? notices.doc() : notices.doc(id);
  transaction.create(reference, {
    id: reference.id,
    eventId,
    content,
    recipientIds,
    isSent: false,
    expiresAt: addMilliseconds(now, NOTICE_RETENTION_MS),
  });
}
