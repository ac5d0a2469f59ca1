import type { NavigationModule } from '../navigationModule';

export const rafflesModule: NavigationModule = {};
