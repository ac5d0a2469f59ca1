import type { Catalogue } from '../en';

export const profile: Catalogue['profile'] = {
  memberSince: '{{date}} tarihinden beri üye',
  security: 'Giriş ve güvenlik',
  preferences: 'Tercihler',
  language: 'Dil',
  signOut: {
    action: 'Çıkış yap',
    title: 'Çıkış yapılsın mı?',
    message: 'Yeniden giriş yapana kadar biletlerin bu cihazda görünmez.',
  },
};
