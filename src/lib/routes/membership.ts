export type MembershipRoutes = {
  WaitingForApproval: undefined;
  Suspended: undefined;
  AdminHome: undefined;
};
