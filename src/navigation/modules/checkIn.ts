import type { NavigationModule } from '../navigationModule';

export const checkInModule: NavigationModule = {};
