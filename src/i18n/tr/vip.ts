import type { Catalogue } from '../en';

export const vip: Catalogue['vip'] = { refusals: {} };
