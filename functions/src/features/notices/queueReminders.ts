import type { ClubEvent } from '@domain/events/event';
import { eventNoticeCollection } from '@domain/ticketing/notice';
import { buildStartingEventsQuery } from '@domain/ticketing/queries';
import { addMilliseconds, DAY_MS } from '@domain/time/durations';
import { deriveDocumentId } from '@server/lib/crypto';
import type { Dependencies } from '@server/lib/dependencies';
import { getReference, readAllPages } from '@server/lib/firestore';
import { convertToLocalDateTime } from '@domain/time/timeZones';

import { writeNotice } from './writeNotice';

/** Includes the date, so that an event moved to another day gets another reminder. */
export function getReminderId({ id, startsAt, timeZone }: ClubEvent): string {
  return deriveDocumentId('reminder', id, convertToLocalDateTime(startsAt, timeZone).date);
}

/** Queues one reminder for each event with ticket holders that starts within a day. */
export async function queueReminders({ firestore, getCurrentTime }: Dependencies): Promise<void> {
  const now = getCurrentTime();
  const events = await readAllPages(firestore, buildStartingEventsQuery(now, addMilliseconds(now, DAY_MS)));
  for (const event of events.filter(({ confirmedSeatCount }) => confirmedSeatCount > 0)) {
    const id = getReminderId(event);
    await firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(getReference(firestore, eventNoticeCollection, id))).exists) return;
      writeNotice(firestore, transaction, { id, eventId: event.id, content: { type: 'reminder' } }, now);
    });
  }
}
