export type ListingsRoutes = Record<never, never>;
