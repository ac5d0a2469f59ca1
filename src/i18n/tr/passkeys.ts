import type { Catalogue } from '../en';

export const passkeys: Catalogue['passkeys'] = {};
