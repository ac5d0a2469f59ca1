import type { messageHoldersContract } from '@domain/ticketing/contracts';
import { eventNoticeCollection } from '@domain/ticketing/notice';
import { buildHoldersQuery } from '@domain/ticketing/queries';
import { recordAuditEntry } from '@server/lib/auditLog';
import type { Handler } from '@server/lib/callable';
import { deriveDocumentId } from '@server/lib/crypto';
import { countDocuments, getReference } from '@server/lib/firestore';
import { readEvent } from '@server/lib/readEvent';
import { createRefusal } from '@server/lib/refusal';

import { writeNotice } from './writeNotice';

export const messageHolders: Handler<typeof messageHoldersContract> = async (
  context,
  { eventId, message, requestId },
) => {
  const { firestore, getCurrentTime } = context;
  const event = await readEvent(firestore, eventId);
  if ((await countDocuments(firestore, buildHoldersQuery(eventId))) === 0) {
    throw createRefusal('no_ticket_holders', `Event ${eventId} has no ticket holders.`);
  }

  // The id includes the text, so that a message edited after a lost response is still sent.
  const id = deriveDocumentId(eventId, requestId, message);
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(getReference(firestore, eventNoticeCollection, id))).exists) return;
    writeNotice(
      firestore,
      transaction,
      { id, eventId, content: { type: 'admin_message', message } },
      getCurrentTime(),
    );
    recordAuditEntry(context, transaction, {
      action: 'holders_messaged',
      targetId: eventId,
      targetLabel: event.title,
    });
  });
  return {};
};
