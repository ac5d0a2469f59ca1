import type { LegalPageName } from '@domain/links/legal/legalPage';

export type MembershipRoutes = {
  WaitingForApproval: undefined;
  Suspended: undefined;
  Invitation: undefined;
  LegalPage: { pageName: LegalPageName };
  EditProfile: undefined;
  DeleteAccount: undefined;
  AdminHome: undefined;
  Applicants: undefined;
  Members: undefined;
  MemberDetail: { memberId: string };
  AuditLog: undefined;
};
