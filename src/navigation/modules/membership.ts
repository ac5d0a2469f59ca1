import { AdminHomeScreen } from '@/features/admin/screens/AdminHomeScreen';
import { LegalPageScreen } from '@/features/links/screens/LegalPageScreen';
import { SuspendedScreen } from '@/features/membership/screens/SuspendedScreen';
import { WaitingForApprovalScreen } from '@/features/membership/screens/WaitingForApprovalScreen';

import { ACCOUNT_HOLDERS, ADMINS } from '../audience';
import type { NavigationModule } from '../navigationModule';

export const membershipModule: NavigationModule = {
  screens: {
    WaitingForApproval: {
      path: 'waiting',
      audiences: ['pending'],
      getComponent: () => WaitingForApprovalScreen,
    },
    Suspended: { path: 'suspended', audiences: ['suspended'], getComponent: () => SuspendedScreen },
    LegalPage: {
      path: ':pageName(terms|privacy|support|account-deletion)',
      audiences: ['guest', ...ACCOUNT_HOLDERS],
      getComponent: () => LegalPageScreen,
    },
    AdminHome: { path: 'admin', audiences: ADMINS, getComponent: () => AdminHomeScreen },
  },
};
