export type CheckInRoutes = {
  EventDashboard: { eventId: string };
  DoorScanner: { eventId: string };
  GuestList: { eventId: string };
  ScanLog: { eventId: string };
};
