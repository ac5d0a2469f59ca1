import type { StandIn } from '../standIn';

export const mediaStandIn: StandIn = { overrideServices: (services) => services };
