import type { Catalogue } from '../en';

export const wallet: Catalogue['wallet'] = {
  ticket: 'Bilet',
  offline: 'biletlerin yine de geçerli',
  qrLabel: '{{title}} için QR kod',
  days: { today: 'Bugün', tonight: 'Bu akşam', tomorrow: 'Yarın' },
  position: '{{position}} / {{total}}',
  holder: 'Bilet sahibi',
  unnamedGuest: 'Misafirin',
  reference: 'Bilet kodu',
  previous: 'Önceki bilet',
  next: 'Sonraki bilet',
  manage: 'Yönet',
  viewEvent: 'Etkinliği gör',
  history: 'Geçmiş ve iptal edilenler',
  checkedInAt: 'Giriş saati: {{time}}',
  refundNotice: 'Ücret, bileti alan kişinin ödeme yöntemine iade edilir.',
  changes: { timeChangedAt: 'Zaman değişti', venueChangedAt: 'Yeni mekân: {{venue}}' },
  outcomes: {
    checkedIn: 'Giriş yapıldı',
    attended: 'Katıldın',
    unused: 'Kullanılmadı',
    refunded: 'İade edildi',
    cancelled: 'İptal edildi',
    eventCancelled: 'Etkinlik iptal',
  },
  empty: {
    title: 'Henüz biletin yok',
    message: 'Yer ayırt ya da bilet al; QR kodun internet olmasa da burada seni bekler.',
  },
  notFound: { title: 'Bilet bulunamadı', message: 'Bu bilet artık cüzdanında değil.' },
};
