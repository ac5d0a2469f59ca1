import { AdminHomeScreen } from '@/features/admin/screens/AdminHomeScreen';
import { SuspendedScreen } from '@/features/membership/screens/SuspendedScreen';
import { WaitingForApprovalScreen } from '@/features/membership/screens/WaitingForApprovalScreen';

import { ADMINS } from '../audience';
import type { NavigationModule } from '../navigationModule';

export const membershipModule: NavigationModule = {
  screens: {
    WaitingForApproval: {
      path: 'waiting',
      audiences: ['pending'],
      getComponent: () => WaitingForApprovalScreen,
    },
    Suspended: { path: 'suspended', audiences: ['suspended'], getComponent: () => SuspendedScreen },
    AdminHome: { path: 'admin', audiences: ADMINS, getComponent: () => AdminHomeScreen },
  },
};
