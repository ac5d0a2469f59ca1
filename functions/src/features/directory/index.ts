import type { ServerFeature } from '@server/lib/feature';

export const directoryFeature: ServerFeature = {};
