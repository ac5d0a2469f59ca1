import type { Catalogue } from '../en';

export const lock: Catalogue['lock'] = {
  setting: 'Yüz ya da parmak iziyle kilitle',
  title: 'Mimoza kilitli',
  message: 'Yüzünle ya da parmak izinle aç.',
  unlock: 'Kilidi aç',
  prompts: {
    unlock: 'Mimoza’nın kilidini aç',
    enable: 'Kilidi etkinleştir',
    disable: 'Kilidi devre dışı bırak',
  },
  notRecognized: 'Seni tanıyamadık. Tekrar dene.',
  lastAttempt:
    'Son bir deneme hakkın kaldı. Olmazsa oturumun kapanacak ve yeniden giriş için internet gerekecek.',
  signedOut: 'Çok fazla başarısız deneme olduğu için oturumun kapatıldı. Lütfen yeniden giriş yap.',
  setUpFirst: 'Önce telefonunun ayarlarından yüzünü ya da parmak izini tanıt ve Mimoza’ya izin ver.',
  unavailable:
    'Yüz tanıma ve parmak izi kullanılamıyor. Telefonunun ayarlarını kontrol et ya da başka bir yolla giriş yap.',
  useAnotherMethod: 'Başka bir yolla giriş yap',
  signOutWarning: 'Önce oturumun kapanacak. Yeniden giriş yapıp biletlerini görmek için internet gerekir.',
  signOut: 'Çıkış yap ve devam et',
};
