import { WelcomeScreen } from '@/features/auth/screens/WelcomeScreen';

import type { NavigationModule } from '../navigationModule';

export const authModule: NavigationModule = {
  screens: { Welcome: { path: 'welcome', audiences: ['guest'], getComponent: () => WelcomeScreen } },
};
