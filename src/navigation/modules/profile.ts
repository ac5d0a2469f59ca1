import CircleUserRound from 'lucide-react-native/icons/circle-user-round';

import { ProfileScreen } from '@/features/profile/screens/ProfileScreen';

import type { NavigationModule } from '../navigationModule';

export const profileModule: NavigationModule = {
  tabs: { Profile: { path: 'profile', icon: CircleUserRound, getComponent: () => ProfileScreen } },
};
