import type { ServerFeature } from '@server/lib/feature';

export { removeMessage } from './removeMessages';

export const chatFeature: ServerFeature = {};
