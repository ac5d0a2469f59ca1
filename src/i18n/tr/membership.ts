import type { Catalogue } from '../en';

export const membership: Catalogue['membership'] = { refusals: {} };
