import { renameGuestContract, transferTicketContract } from '@domain/ticketing/contracts';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { SEAT_FUNCTION_OPTIONS } from '../seats';
import { renameGuest } from './renameGuest';
import { transferTicket } from './transferTicket';

export const transfersFeature: ServerFeature = {
  callables: [
    implementCallable(transferTicketContract, transferTicket, SEAT_FUNCTION_OPTIONS),
    implementCallable(renameGuestContract, renameGuest),
  ],
};
