import type { NavigationModule } from '../navigationModule';

export const bookingModule: NavigationModule = {};
