import type { leaveWaitlistContract } from '@domain/ticketing/contracts';
import type { DeferredCallerHandler } from '@server/lib/callable';

import { changeSeats } from '../seats';

export const leaveWaitlist: DeferredCallerHandler<typeof leaveWaitlistContract> = (context, { eventId }) =>
  changeSeats(context, eventId, { memberIds: [context.callerId] }, (ledger) => {
    const member = context.authorizeCaller(ledger.members.get(context.callerId));
    ledger.removeFromWaitlist(member.id);
    return {};
  });
