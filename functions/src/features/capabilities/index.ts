import { getCapabilitiesContract } from '@domain/capabilities/contracts';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { getCapabilities } from './getCapabilities';

export const capabilitiesFeature: ServerFeature = {
  callables: [implementCallable(getCapabilitiesContract, getCapabilities)],
};
