import type { Catalogue } from '../en';

export const wallet: Catalogue['wallet'] = {};
