import type { Catalogue } from '../en';

export const profile: Catalogue['profile'] = {
  memberSince: 'Üyelik: {{date}}',
  security: 'Giriş ve güvenlik',
  preferences: 'Tercihler',
  language: 'Dil',
  edit: {
    title: 'Profili düzenle',
    photo: 'Fotoğraf',
    firstName: 'Ad',
    visibility: 'Üyeler adını, fotoğrafını ve üye numaranı görür.',
    emailVisibility: 'Bu adresle giriş yapıyorsun. Yalnızca yöneticiler görebilir.',
  },
  signOut: {
    action: 'Çıkış yap',
    title: 'Çıkış yapılsın mı?',
    message: 'Yeniden giriş yapana kadar biletlerin bu cihazda görünmez.',
    inactiveMessage: 'E-posta adresinle istediğin zaman yeniden giriş yapabilirsin.',
  },
};
