import type { StandIn } from '../standIn';

export const pushStandIn: StandIn = { overrideServices: (services) => services };
