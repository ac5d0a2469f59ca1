import { ApplicantsRow, MembersRow } from '@/features/admin/components/AdminRows';
import { AdminHomeScreen } from '@/features/admin/screens/AdminHomeScreen';
import { ApplicantsScreen } from '@/features/admin/screens/ApplicantsScreen';
import { AuditLogScreen } from '@/features/admin/screens/AuditLogScreen';
import { MemberDetailScreen } from '@/features/admin/screens/MemberDetailScreen';
import { MembersScreen } from '@/features/admin/screens/MembersScreen';
import { InvitationListener } from '@/features/links/components/InvitationListener';
import { ShareEventButton } from '@/features/links/components/ShareEventButton';
import { WelcomeInvitation } from '@/features/links/components/WelcomeInvitation';
import { InvitationScreen } from '@/features/links/screens/InvitationScreen';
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
    Invitation: { path: 'invitation', audiences: ['guest', 'pending'], getComponent: () => InvitationScreen },
    LegalPage: {
      path: ':pageName(terms|privacy|support|account-deletion)',
      audiences: ['guest', ...ACCOUNT_HOLDERS],
      getComponent: () => LegalPageScreen,
    },
    AdminHome: { path: 'admin', audiences: ADMINS, getComponent: () => AdminHomeScreen },
    Applicants: { path: 'admin/applicants', audiences: ADMINS, getComponent: () => ApplicantsScreen },
    Members: { path: 'admin/members', audiences: ADMINS, getComponent: () => MembersScreen },
    MemberDetail: {
      path: 'admin/members/:memberId',
      audiences: ADMINS,
      getComponent: () => MemberDetailScreen,
    },
    AuditLog: { path: 'admin/audit-log', audiences: ADMINS, getComponent: () => AuditLogScreen },
  },
  slots: {
    appOverlays: [() => InvitationListener],
    welcomeSections: [() => WelcomeInvitation],
    eventHeaderActions: [() => ShareEventButton],
    adminQueueRows: [() => ApplicantsRow],
    adminManagementRows: [() => MembersRow],
  },
};
