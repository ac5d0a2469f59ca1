import {
  getWaitlistPositionContract,
  joinWaitlistContract,
  leaveWaitlistContract,
} from '@domain/ticketing/contracts';
import { implementCallable, implementDeferredCallerCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { SEAT_FUNCTION_OPTIONS } from '../seats';
import { expireWaitlistOffers } from './expireWaitlistOffers';
import { getWaitlistPosition } from './getWaitlistPosition';
import { joinWaitlist } from './joinWaitlist';
import { leaveWaitlist } from './leaveWaitlist';

export const waitlistFeature: ServerFeature = {
  callables: [
    implementDeferredCallerCallable(joinWaitlistContract, joinWaitlist, SEAT_FUNCTION_OPTIONS),
    implementDeferredCallerCallable(leaveWaitlistContract, leaveWaitlist, SEAT_FUNCTION_OPTIONS),
    implementCallable(getWaitlistPositionContract, getWaitlistPosition),
  ],
  scheduledJobs: [{ name: 'expireWaitlistOffers', intervalMinutes: 1, run: expireWaitlistOffers }],
};
