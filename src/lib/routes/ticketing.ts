export type TicketingRoutes = Record<never, never>;
