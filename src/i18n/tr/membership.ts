import type { Catalogue } from '../en';

export const membership: Catalogue['membership'] = {
  waiting: {
    title: 'Onay bekleniyor',
    message:
      'Başvurun için teşekkürler {{name}}. Üyeliğin onaylanır onaylanmaz kulübün kapıları sana açılacak.',
    received: 'Başvurun alındı',
    review: 'Bir yönetici inceleyecek',
    reviewDetail: 'Kararı {{email}} adresine göndereceğiz.',
  },
  suspended: {
    title: 'Üyeliğin askıya alındı',
    message:
      'Etkinlikler, biletler ve sohbetler şimdilik sana kapalı. Bir yanlışlık olduğunu düşünüyorsan bize haber ver.',
  },
  declined: {
    title: 'Başvurunu onaylayamadık',
    message:
      'Mimoza’ya gösterdiğin ilgi için teşekkürler. Bir yanlışlık olduğunu düşünüyorsan bize haber ver.',
  },
  reason: 'Gerekçe: {{reason}}',
  refusals: {
    last_admin: 'Kulübün en az bir yöneticisi olmalı. Önce başka bir üyeyi yönetici yap.',
    admin_must_be_active: 'Yalnızca aktif üyeler yönetici olabilir.',
  },
};
