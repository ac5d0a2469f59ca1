import type { NavigationModule } from '../navigationModule';

export const notificationsModule: NavigationModule = {};
