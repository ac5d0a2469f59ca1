import type { Catalogue } from '../en';

export const links: Catalogue['links'] = { linkCopied: 'Bağlantı kopyalandı' };
