import type { NavigationModule } from '../navigationModule';

export const listingsModule: NavigationModule = {};
