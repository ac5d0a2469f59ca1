import type { Catalogue } from '../en';

export const passkeys: Catalogue['passkeys'] = {
  title: 'Geçiş anahtarları',
  summary: 'Şifresiz giriş yap',
  savedCount: '{{passkeyCount}} kayıtlı',
  explanation: 'Geçiş anahtarı sayesinde yüzün, parmak izin ya da ekran kilidinle giriş yaparsın.',
  emptyTitle: 'Henüz geçiş anahtarın yok',
  add: 'Geçiş anahtarı ekle',
  added: 'Geçiş anahtarı eklendi',
  addedOn: 'Eklendi: {{date}}',
  lastUsedOn: 'Son kullanım: {{date}}',
  neverUsed: 'Henüz kullanılmadı',
  edit: 'Geçiş anahtarını düzenle',
  name: 'Ad',
  nameHint: 'Hangi cihazda olduğunu hatırlatacak bir ad.',
  defaultNames: { ios: 'iPhone', android: 'Android telefon', web: 'Web tarayıcısı' },
  offer: { title: 'Bir dahaki sefere kodsuz gir', decline: 'Şimdi değil' },
  removal: {
    action: 'Geçiş anahtarını kaldır',
    title: 'Geçiş anahtarı kaldırılsın mı?',
    message: 'Artık “{{name}}” ile giriş yapamayacaksın. E-posta kodunu her zaman kullanabilirsin.',
    done: 'Geçiş anahtarı kaldırıldı',
  },
};
