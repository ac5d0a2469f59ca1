import type { Catalogue } from '../en';

export const account: Catalogue['account'] = {
  title: 'Hesabın',
  export: {
    action: 'Verilerimi indir',
    summary: 'Mimoza’daki verilerinin bir kopyası',
    preparing: 'Dosyan hazırlanıyor…',
    fileName: 'mimoza-verilerim.json',
  },
  deletion: {
    title: 'Hesabı sil',
    action: 'Hesabımı sil',
    heading: 'Neleri kaybedersin?',
    introduction:
      'Hesabın hemen silinir ve bu işlem geri alınamaz. Dönmek istersen yeniden başvurman gerekir.',
    effects: {
      profile: {
        title: 'Üyeliğin',
        detail: 'Adın, fotoğrafın, e-posta adresin, davet kodun ve giriş yöntemlerin.',
      },
      tickets: {
        title: 'Biletlerin ve kayıtların',
        detail:
          'Yerlerin başkalarına açılır. Başlamamış bir etkinliğin siparişi, biletlerin tamamı hâlâ sendeyse iade edilir.',
      },
      content: {
        title: 'Paylaştığın her şey',
        detail: 'Mesajların, görsellerin, iş ilanların, işletme kaydın ve çekiliş katılımların.',
      },
      vip: {
        title: 'VIP ayrıcalıkların',
        detail: 'Ödeme kendiliğinden durmaz. Aboneliği App Store ya da Google Play hesabından iptal et.',
      },
    },
    retained: 'Siparişler, adın ve e-posta adresin olmadan kulübün kayıtlarında kalır.',
    before: 'Gitmeden önce',
    confirmTitle: 'Hesabın kalıcı olarak silinsin mi?',
    confirmMessage: '{{email}} adresine bağlı hesap, içindeki her şeyle birlikte silinecek.',
    confirm: 'Kalıcı olarak sil',
    done: 'Hesabın silindi.',
  },
};
