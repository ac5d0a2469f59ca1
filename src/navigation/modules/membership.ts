import type { NavigationModule } from '../navigationModule';

export const membershipModule: NavigationModule = {};
