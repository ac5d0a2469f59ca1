import { hasEventEnded } from '@domain/events/event';
import type { cancelEventContract } from '@domain/ticketing/contracts';
import { eventCancellationCollection } from '@domain/ticketing/eventCancellation';
import { recordAuditEntry } from '@server/lib/auditLog';
import type { Handler } from '@server/lib/callable';
import { getReference } from '@server/lib/firestore';
import { createRefusal } from '@server/lib/refusal';

import { changeSeats, clearWaitlist } from '../seats';

/** Stops sales at once. `completeEventCancellation` then voids the tickets and refunds the orders. */
export const cancelEvent: Handler<typeof cancelEventContract> = (context, { eventId }) =>
  changeSeats(context, eventId, { includesWaitlist: true }, (ledger) => {
    const { event, now } = ledger;
    if (event.status === 'cancelled') return {};
    if (hasEventEnded(event, now)) throw createRefusal('event_ended', `Event ${eventId} has ended.`);

    event.status = 'cancelled';
    ledger.addNotice({ type: 'event_cancelled' });
    ledger.addNotice({ type: 'event_cancelled' }, clearWaitlist(ledger));
    ledger.addWrite((transaction) => {
      transaction.create(getReference(context.firestore, eventCancellationCollection, eventId), {
        id: eventId,
      });
      recordAuditEntry(context, transaction, {
        action: 'event_cancelled',
        targetId: eventId,
        targetLabel: event.title,
      });
    });
    return {};
  });
