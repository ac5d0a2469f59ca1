import type { NavigationModule } from '../navigationModule';

export const ticketingModule: NavigationModule = {};
