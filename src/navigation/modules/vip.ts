import type { NavigationModule } from '../navigationModule';

export const vipModule: NavigationModule = {};
