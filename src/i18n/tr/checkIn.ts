import type { Catalogue } from '../en';

export const checkIn: Catalogue['checkIn'] = { refusals: {} };
