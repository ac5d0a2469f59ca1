import { updateProfileContract } from '@domain/profile/contracts';
import { implementCallable } from '@server/lib/callable';
import type { ServerFeature } from '@server/lib/feature';

import { updateProfile } from './updateProfile';

export const profileFeature: ServerFeature = {
  callables: [implementCallable(updateProfileContract, updateProfile)],
};
