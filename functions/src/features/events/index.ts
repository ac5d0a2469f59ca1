import { saveEventContract } from '@domain/events/contracts';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { saveEvent } from './saveEvent';

export const eventsFeature: ServerFeature = {
  callables: [implementCallable(saveEventContract, saveEvent)],
};
