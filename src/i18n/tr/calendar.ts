import type { Catalogue } from '../en';

export const calendar: Catalogue['calendar'] = {};
