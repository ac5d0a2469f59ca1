import type { Catalogue } from '../en';

export const directory: Catalogue['directory'] = { refusals: {} };
