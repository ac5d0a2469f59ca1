import type { Catalogue } from '../en';

export const vip: Catalogue['vip'] = {
  upgrade: 'VIP üyeliğe geç',
  membership: 'VIP üyelik',
  summary: 'Özel etkinlikler, çekilişler ve rozet',
  headline: 'Baş köşede yerin hazır',
  introduction: 'Üyeliğinin sunduğu her şeye ek olarak sana özel akşamlar.',
  activeTitle: 'VIP üyesin, {{name}}',
  status: {
    renewing: '{{date}} tarihinde yenilenir',
    ending: '{{date}} tarihine kadar geçerli',
    grace: 'Son ödeme tarihi: {{date}}',
  },
  graceNotice: 'Son ödemen alınamadı. VIP kalmak için mağazadaki ödeme yöntemini güncelle.',
  offer: {
    title: 'VIP üyelere özel akşamlar',
    message: 'Kulübün VIP etkinliklerini görmek ve yerini ayırtmak için üyeliğini yükselt.',
  },
  benefits: {
    title: 'Ayrıcalıklar',
    events: { title: 'VIP etkinlikler', description: 'Yalnızca VIP üyelerin görüp katılabildiği buluşmalar' },
    raffles: { title: 'VIP çekilişler', description: 'Daha çok ödül, kurada daha az isim' },
    badge: { title: 'VIP rozeti', description: 'Kulübün her yerinde adının yanında' },
  },
  periods: { month: 'aylık', year: 'yıllık' },
  stores: { apple: 'App Store', google: 'Google Play' },
  renewalTerms: {
    month: 'VIP üyelik otomatik olarak yenilenir. {{store}} hesabından her ay {{price}} alınır.',
    year: 'VIP üyelik otomatik olarak yenilenir. {{store}} hesabından her yıl {{price}} alınır.',
    cancellation:
      'Yenilemeden en az 24 saat önce mağazanın abonelik ayarlarından iptal edebilirsin; ödediğin dönem bitene kadar VIP kalırsın.',
  },
  legal: { terms: 'Kullanım koşulları', privacy: 'Gizlilik politikası' },
  subscribe: 'Abone ol',
  restore: 'Satın alımları geri yükle',
  manage: 'Aboneliği yönet',
  otherStore: '{{store}} hesabınla abone oldun. Aboneliğini oradan değiştirebilir ya da iptal edebilirsin.',
  purchased: 'VIP üyeliğe hoş geldin',
  restored: 'VIP üyeliğin geri yüklendi',
  noSubscription: 'Bu mağaza hesabında aktif bir VIP aboneliği yok.',
  unverified:
    'Satın alımın tamamlandı ama etkinleştirmek için sunucuya ulaşamadık. Tekrar dene ya da uygulamayı bir sonraki açışında etkinleşmesini bekle. İki kez ödemezsin.',
  unavailable: {
    title: 'Henüz satışta değil',
    message: 'VIP üyelik şimdilik uygulamadan satın alınamıyor. Yakında yeniden bak.',
  },
  refusals: {
    billing_unavailable: 'VIP üyelik henüz satışta değil.',
    invalid_receipt:
      'Mağaza bu satın alımı doğrulayamadı. Satın alımları geri yüklemeyi dene ya da kulübe ulaş.',
    receipt_in_use: 'Bu abonelik başka bir Mimoza hesabına ait. Kullanmak için o hesapla giriş yap.',
  },
};
