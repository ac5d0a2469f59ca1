export type BookingRoutes = Record<never, never>;
