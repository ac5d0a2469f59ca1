import type { ServerFeature } from '@server/lib/feature';

export const membershipFeature: ServerFeature = {};
