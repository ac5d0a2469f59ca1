import { buildGuestTicketsQuery } from '@domain/checkIn/queries';
import type { deleteEventDraftContract } from '@domain/events/contracts';
import { eventCollection } from '@domain/events/event';
import { recordAuditEntry } from '@server/lib/auditLog';
import type { Handler } from '@server/lib/callable';
import { createQuery, getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

export const deleteEventDraft: Handler<typeof deleteEventDraftContract> = async (context, { eventId }) => {
  const reference = getReference(context.firestore, eventCollection, eventId);
  const ticketQuery = createQuery(context.firestore, { ...buildGuestTicketsQuery(eventId), limit: 1 });
  await context.firestore.runTransaction(async (transaction) => {
    const event = (await transaction.get(reference)).data();
    if (event === undefined) return;
    // A draft that was once published can have void tickets, whose orders and refunds need the event.
    if (event.status !== 'draft' || !(await transaction.get(ticketQuery)).empty) {
      throw createRefusal('event_not_deletable', `Event ${eventId} is not a draft without tickets.`);
    }
    transaction.delete(reference);
    recordAuditEntry(context, transaction, {
      action: 'event_deleted',
      targetId: eventId,
      targetLabel: event.title,
    });
  });
  return {};
};
