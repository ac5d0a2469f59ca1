import type { ServerFeature } from '@server/lib/feature';

export { prepareWelcomeEntry } from './prepareWelcomeEntry';

export const rafflesFeature: ServerFeature = {};
