import type { StandIn } from '../standIn';

export const biometricsStandIn: StandIn = { overrideServices: (services) => services };
