import { BlockedMembersRow } from '@/features/moderation/components/BlockedMembersRow';
import { ReportQueueRow } from '@/features/moderation/components/ReportQueueRow';
import { BlockedMembersScreen } from '@/features/moderation/screens/BlockedMembersScreen';
import { ReportDetailScreen } from '@/features/moderation/screens/ReportDetailScreen';
import { ReportsScreen } from '@/features/moderation/screens/ReportsScreen';

import { ACTIVE_MEMBERS, ADMINS } from '../audience';
import type { NavigationModule } from '../navigationModule';

export const moderationModule: NavigationModule = {
  screens: {
    BlockedMembers: {
      path: 'blocked-members',
      audiences: ACTIVE_MEMBERS,
      getComponent: () => BlockedMembersScreen,
    },
    Reports: { path: 'admin/reports', audiences: ADMINS, getComponent: () => ReportsScreen },
    ReportDetail: {
      path: 'admin/reports/:reportId',
      audiences: ADMINS,
      getComponent: () => ReportDetailScreen,
    },
  },
  slots: { preferenceRows: [() => BlockedMembersRow], adminQueueRows: [() => ReportQueueRow] },
};
