import type { Catalogue } from '../en';

export const membership: Catalogue['membership'] = {
  waiting: {
    title: 'Onay bekleniyor',
    message: 'Kulüp başvurunu inceler incelemez sana e-posta göndereceğiz.',
  },
  suspended: {
    title: 'Üyeliğin askıya alındı',
    message: 'Bir yanlışlık olduğunu düşünüyorsan {{email}} adresine yazabilirsin.',
  },
  refusals: {
    last_admin: 'Kulübün en az bir yöneticisi olmalı. Önce başka bir üyeyi yönetici yap.',
    admin_must_be_active: 'Yalnızca aktif üyeler yönetici olabilir.',
  },
};
