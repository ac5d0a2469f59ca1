import type { Catalogue } from '../en';

export const calendar: Catalogue['calendar'] = {
  add: 'Takvime ekle',
  added: 'Eklendi',
  addedMessage: 'Eklendi. Takvimin 2 saat önce hatırlatacak',
  noCalendar: 'Bu cihazda kullanılabilir bir takvim yok. Önce takvim uygulamandan bir takvim oluştur.',
  duplicate: {
    title: 'Yeniden eklensin mi?',
    message: 'Bu etkinliği bu cihazda zaten ekledin; takviminde iki kez görünebilir.',
    confirm: 'Yeniden ekle',
  },
  permission: {
    title: 'Takvim izni kapalı',
    message: 'Ayarlar’dan Mimoza’ya takvim izni ver, sonra dönüp tekrar dene.',
    confirm: 'Ayarları aç',
  },
};
