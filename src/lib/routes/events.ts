export type EventsRoutes = {
  EventDetail: { eventId: string };
  AdminEvents: undefined;
  /** `eventId` edits an event; `templateId` starts a new one from a copy. */
  EventForm: { eventId?: string; templateId?: string } | undefined;
};
