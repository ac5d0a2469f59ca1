import type { ServerFeature } from '@server/lib/feature';

export { requireRecentSignIn } from './requireRecentSignIn';

export const authFeature: ServerFeature = {};
