import type { Catalogue } from '../en';

export const notifications: Catalogue['notifications'] = {
  title: 'Bildirimler',
  channelName: 'Mesajlar ve duyurular',
  dismiss: 'Bildirimi kapat',
  inbox: {
    openUnread: 'Bildirimler, {{countText}} yeni',
    unread: 'Yeni',
    markAllRead: 'Tümünü okundu işaretle',
    emptyTitle: 'Henüz bildirim yok',
    emptyMessage:
      'Etkinlik hatırlatmaları, bekleme listesinde açılan yerler ve çekiliş sonuçları burada görünür.',
  },
  permission: {
    requestable: {
      title: 'Biri yazınca haberin olsun',
      message: 'Yeni mesajlar ve etkinliklerindeki değişiklikler için bildirim al.',
    },
    denied: {
      title: 'Bildirimler kapalı',
      message: 'Bu cihazda bildirim almak için ayarlardan Mimoza’ya izin ver.',
    },
    accept: 'Haber ver',
    decline: 'Şimdi değil',
  },
  settings: {
    title: 'Bildirim ayarları',
    summary: 'Sohbet, etkinlikler ve çekilişler',
    chat: 'Sohbet',
    events: 'Etkinlikler',
    raffles: 'Çekilişler',
    chatPush: { title: 'Mesaj bildirimleri', detail: 'Sessizdeki sohbetler hariç' },
    showsMessageText: { title: 'Mesaj metnini göster', detail: 'Ekranını gören herkes okuyabilir' },
    eventsPush: { title: 'Anlık bildirimler', detail: 'Hatırlatma ve duyurular' },
    eventsMail: { title: 'E-posta', detail: 'Hatırlatma ve duyurular' },
    rafflesPush: { title: 'Anlık bildirimler', detail: 'Çekiliş sonuçları' },
    rafflesMail: { title: 'E-posta', detail: 'Çekiliş sonuçları' },
    pushUnavailable:
      'Anlık bildirimler henüz kullanılamıyor. Tüm duyuruları zil simgesine dokunarak görebilirsin.',
    accountHint: 'Üyeliğin ve hesabınla ilgili değişiklikleri sana her zaman bildiririz.',
  },
};
