import type { NavigationModule } from '../navigationModule';

export const walletModule: NavigationModule = {};
