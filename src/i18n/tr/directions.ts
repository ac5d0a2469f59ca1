import type { Catalogue } from '../en';

export const directions: Catalogue['directions'] = {};
