import type { Catalogue } from '../en';

export const admin: Catalogue['admin'] = {
  title: 'Yönetim',
  summary: 'Etkinlikler, üyeler ve şikâyetler',
  queues: 'Seni bekleyenler',
  management: 'Yönet',
};
