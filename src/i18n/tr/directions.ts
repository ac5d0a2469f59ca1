import type { Catalogue } from '../en';

export const directions: Catalogue['directions'] = {
  title: 'Yol tarifi',
  test: 'Yol tarifini dene',
  copyAddress: 'Adresi kopyala',
  addressCopied: 'Adres kopyalandı',
  noMapApp: 'Harita uygulaması açılamadı. Adresi kopyalayabilirsin.',
  apps: {
    apple: 'Apple Harita ile aç',
    google: 'Google Haritalar ile aç',
    yandex: 'Yandex Haritalar ile aç',
    waze: 'Waze ile aç',
    citymapper: 'Citymapper ile aç',
    android: 'Harita uygulamasında aç',
    browser: 'Google Haritalar ile aç',
  },
};
