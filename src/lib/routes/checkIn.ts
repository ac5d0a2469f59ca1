export type CheckInRoutes = Record<never, never>;
