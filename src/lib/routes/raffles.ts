export type RafflesRoutes = Record<never, never>;
