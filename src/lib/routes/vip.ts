export type VipRoutes = Record<never, never>;
