export type ModerationRoutes = {
  BlockedMembers: undefined;
  Reports: undefined;
  ReportDetail: { reportId: string };
};
