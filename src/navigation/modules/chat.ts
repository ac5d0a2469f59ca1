import type { NavigationModule } from '../navigationModule';

export const chatModule: NavigationModule = {};
