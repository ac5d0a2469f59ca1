export type ModerationRoutes = Record<never, never>;
