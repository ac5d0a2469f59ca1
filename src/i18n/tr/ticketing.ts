import type { Catalogue } from '../en';

export const ticketing: Catalogue['ticketing'] = { refusals: {} };
