import CircleUserRound from 'lucide-react-native/icons/circle-user-round';

import { DeleteAccountScreen } from '@/features/account/screens/DeleteAccountScreen';
import { EditProfileScreen } from '@/features/profile/screens/EditProfileScreen';
import { ProfileScreen } from '@/features/profile/screens/ProfileScreen';

import { ACCOUNT_HOLDERS, ACTIVE_MEMBERS } from '../audience';
import type { NavigationModule } from '../navigationModule';

export const profileModule: NavigationModule = {
  tabs: { Profile: { path: 'profile', icon: CircleUserRound, getComponent: () => ProfileScreen } },
  screens: {
    EditProfile: { path: 'profile/edit', audiences: ACTIVE_MEMBERS, getComponent: () => EditProfileScreen },
    DeleteAccount: {
      path: 'account/delete',
      audiences: ACCOUNT_HOLDERS,
      getComponent: () => DeleteAccountScreen,
    },
  },
};
