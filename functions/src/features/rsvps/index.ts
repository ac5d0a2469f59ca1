import { cancelRsvpContract, createRsvpContract } from '@domain/ticketing/contracts';
import { implementDeferredCallerCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { SEAT_FUNCTION_OPTIONS } from '../seats';
import { cancelRsvp } from './cancelRsvp';
import { createRsvp } from './createRsvp';

export const rsvpsFeature: ServerFeature = {
  callables: [
    implementDeferredCallerCallable(createRsvpContract, createRsvp, SEAT_FUNCTION_OPTIONS),
    implementDeferredCallerCallable(cancelRsvpContract, cancelRsvp, SEAT_FUNCTION_OPTIONS),
  ],
};
