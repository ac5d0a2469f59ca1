import {
  checkInTicketContract,
  getGuestListChangesContract,
  getGuestListPageContract,
  undoCheckInContract,
} from '@domain/checkIn/contracts';
import { implementCallable, implementDeferredCallerCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { checkInTicket } from './checkInTicket';
import { getGuestListChanges } from './getGuestListChanges';
import { getGuestListPage } from './getGuestListPage';
import { eraseMemberData, exportMemberData } from './memberData';
import { undoCheckIn } from './undoCheckIn';

export const checkInFeature: ServerFeature = {
  callables: [
    implementDeferredCallerCallable(checkInTicketContract, checkInTicket),
    implementCallable(undoCheckInContract, undoCheckIn),
    implementCallable(getGuestListPageContract, getGuestListPage),
    implementCallable(getGuestListChangesContract, getGuestListChanges),
  ],
  exportMemberData,
  eraseMemberData,
};
