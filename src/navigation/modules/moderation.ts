import type { NavigationModule } from '../navigationModule';

export const moderationModule: NavigationModule = {};
