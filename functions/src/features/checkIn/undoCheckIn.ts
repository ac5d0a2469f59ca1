import type { undoCheckInContract } from '@domain/checkIn/contracts';
import { scanCollection } from '@domain/checkIn/scan';
import { NOT_CHECKED_IN } from '@domain/checkIn/unsyncedAction';
import { formatTicketReference, ticketCollection } from '@domain/tickets/ticket';
import { recordAuditEntry } from '@server/lib/auditLog';
import type { Handler } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';

/** Undoing a conflicting offline admission clears the conflict and keeps the other door's check-in. */
export const undoCheckIn: Handler<typeof undoCheckInContract> = async (context, { ticketId, scanId }) => {
  const { firestore, getCurrentTime } = context;
  const ticketReference = getReference(firestore, ticketCollection, ticketId);
  await firestore.runTransaction(async (transaction) => {
    const ticket = (await transaction.get(ticketReference)).data();
    const scan =
      scanId === null
        ? undefined
        : (await transaction.get(getReference(firestore, scanCollection, scanId))).data();
    if (scan?.ticketId === ticketId && (scan.category === 'admitted' || scan.category === 'conflict')) {
      transaction.update(getReference(firestore, scanCollection, scan.id), { category: 'undone' });
    }
    if (ticket?.status === 'checked_in' && ticket.checkInScanId === scanId) {
      transaction.update(ticketReference, { ...NOT_CHECKED_IN, updatedAt: getCurrentTime() });
      recordAuditEntry(context, transaction, {
        action: 'check_in_undone',
        targetId: ticketId,
        targetLabel: formatTicketReference(ticket.reference),
      });
    }
  });
  return {};
};
