import type { NavigationModule } from '../navigationModule';

export const mediaModule: NavigationModule = {};
