import type { Catalogue } from '../en';

export const moderation: Catalogue['moderation'] = { refusals: {} };
