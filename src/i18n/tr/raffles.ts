import type { Catalogue } from '../en';

export const raffles: Catalogue['raffles'] = { refusals: {} };
