import type { LegalPageName } from '@domain/links/legal/legalPage';

export type MembershipRoutes = {
  WaitingForApproval: undefined;
  Suspended: undefined;
  AdminHome: undefined;
  LegalPage: { pageName: LegalPageName };
};
