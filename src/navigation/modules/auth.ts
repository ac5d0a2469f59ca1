import type { NavigationModule } from '../navigationModule';

export const authModule: NavigationModule = {};
