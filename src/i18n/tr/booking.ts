import type { Catalogue } from '../en';

export const booking: Catalogue['booking'] = {};
