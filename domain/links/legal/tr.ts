import type { LegalPages } from './legalPage';

export const TURKISH_LEGAL_PAGES: LegalPages = {
  terms: {
    title: 'Kullanım koşulları',
    introduction:
      'Mimoza, kadınlara özel bir kulüptür. Üyelik için başvurduğunda bu koşulları kabul etmiş olursun.',
    sections: [
      {
        heading: 'Kimler katılabilir?',
        body: 'Üyelik, kendi beyanına göre 18 yaşını doldurmuş kadınlara açıktır. Kulüp her başvuruyu inceler ve reddedebilir. Hesabın sana özeldir; başkasıyla paylaşma.',
      },
      {
        heading: 'Birbirimize nasıl davranırız?',
        body: 'Tacize, nefret söylemine, tehdide, müstehcen içeriğe, spam’e ve dolandırıcılığa hoşgörü gösterilmez. Kulüpte paylaşılan kulüpte kalır. İstediğin üyeyi engelleyebilir; bir üyeyi, mesajı, ilanı ya da işletmeyi şikâyet edebilirsin. Yöneticiler her şikâyeti inceler.',
      },
      {
        heading: 'Paylaştıkların',
        body: 'Yazıların ve görsellerin sana aittir. Kulübün bunları ilgili üyelere göstermesine izin verir, paylaşma hakkına sahip olduğunu onaylarsın. İş ilanlarını ve işletmeleri üyeler ekler; kulüp bunlara kefil olmaz.',
      },
      {
        heading: 'Etkinlikler ve biletler',
        body: 'Her bilet tek kişilik ve tek girişliktir. Kulüp bir etkinliği iptal ederse ödemenin tamamı iade edilir. Diğer iade talepleri için etkinlikten önce bize yaz.',
      },
      {
        heading: 'VIP üyelik',
        body: 'VIP, App Store ya da Google Play üzerinden satılan bir aboneliktir. Mağaza hesabından iptal edene kadar yenilenir ve ödediğin dönemin sonuna kadar sürer.',
      },
      {
        heading: 'Çekilişler',
        body: 'Her çekilişte ödül, kapanış zamanı ve kimlerin katılabileceği belirtilir. Kazananlar rastgele seçilir. Apple ve Google hiçbir çekilişin sponsoru değildir.',
      },
      {
        heading: 'Askıya alma ve ayrılma',
        body: 'Kulüp, bu koşullara aykırı içeriği kaldırabilir ya da üyeliği askıya alabilir; nedenini sana bildirir. Hesabını istediğin zaman silebilirsin. Bu koşullar tüketici olarak sahip olduğun yasal hakları sınırlamaz.',
      },
    ],
  },
  privacy: {
    title: 'Gizlilik politikası',
    introduction:
      'Mimoza yalnızca kulübün işlemesi için gerekenleri saklar. Reklam göstermez, seni izlemez ve verilerini satmaz.',
    sections: [
      {
        heading: 'Neleri saklarız?',
        body: 'Adını, e-posta adresini, dilini ve eklediysen fotoğrafını; seni kimin davet ettiğini; biletlerini, siparişlerini, etkinlik girişlerini, çekiliş katılımlarını ve VIP durumunu; gönderdiğin mesajları, görselleri, ilanları ve şikâyetleri; ayrıca giriş ve bildirimler için gereken açık anahtarları ve cihaz belirteçlerini saklarız.',
      },
      {
        heading: 'Bize hiç ulaşmayanlar',
        body: 'Kart bilgilerin ödeme kuruluşuna ya da uygulama mağazasına gider. Yüz ve parmak izi verilerin telefonundan çıkmaz. Uygulama rehberine ve konumuna erişmez.',
      },
      {
        heading: 'Neden saklarız?',
        body: 'Üyeliğini sürdürmek, seni etkinliklere almak, üyelerin güvenliğini sağlamak ve kulübün hesaplarını tutmak için.',
      },
      {
        heading: 'Kimler görebilir?',
        body: 'Üyeler adını, fotoğrafını, üye numaranı, VIP rozetini ve paylaştıklarını görür. Davet bağlantını açan herkes adını görür. Yöneticiler ayrıca e-posta adresini, biletlerini ve siparişlerini görür. Yöneticiler uygulamada sohbetlerini açamaz; yalnızca şikâyet edilen mesajın bir kopyasını görür.',
      },
      {
        heading: 'Nerede saklanır?',
        body: 'Kulüp adına Google’ın Firebase hizmetlerinde saklanır. E-postaları kulübün e-posta sağlayıcısı iletir. Biletlerin ve son baktığın listeler çevrimdışı da açılabilsin diye telefonuna kaydedilir, çıkış yaptığında silinir.',
      },
      {
        heading: 'Hakların',
        body: 'Uygulamada bilgilerini düzeltebilir, bildirimlerini seçebilir, verilerinin bir kopyasını indirebilir ve hesabını silebilirsin. Verilerini sen silene kadar saklarız. Siparişler, adın ve e-posta adresin olmadan kulübün kayıtlarında kalır. Ülkendeki veri koruma kurumuna da başvurabilirsin.',
      },
    ],
  },
  support: {
    title: 'Yardım ve destek',
    introduction: 'En sık sorulan soruların yanıtları burada. Başka bir konu için bize yaz.',
    sections: [
      {
        heading: 'Giriş yapamıyorum',
        body: 'İlk ekranda “Giriş yapamıyorum” seçeneğine dokun. Sana bir bağlantı ve 6 haneli bir kod göndeririz; ikisiyle de giriş yapabilirsin. E-posta gelmezse spam klasörüne bak.',
      },
      {
        heading: 'Başvurum hâlâ bekliyor',
        body: 'Her başvuruyu bir yönetici inceler. Karar verilir verilmez sana e-posta göndeririz.',
      },
      {
        heading: 'Mekânda internet çekmiyor',
        body: 'Biletlerin telefonunda kayıtlıdır; Cüzdan, QR kodlarını çevrimdışıyken de gösterir. Kapıdaki ekip seni adınla da bulabilir.',
      },
      {
        heading: 'Biri beni rahatsız ediyor',
        body: 'Onu sohbetinizden engelleyebilir ya da şikâyet edebilirsin. Kendisine bildirilmez ve mesajlarını artık görmezsin.',
      },
    ],
  },
  'account-deletion': {
    title: 'Hesap silme',
    introduction: 'Mimoza hesabını, onay beklerken ya da askıdayken bile, istediğin zaman silebilirsin.',
    sections: [
      {
        heading: 'Uygulamadan',
        body: 'Profil sekmesinde “Hesabımı sil” seçeneğine dokun. Üyeliğin aktif değilse aynı seçeneği giriş yaptıktan sonraki ilk ekranda bulursun.',
      },
      {
        heading: 'Uygulama olmadan',
        body: 'Hesabına kayıtlı e-posta adresinden bize yaz, hesabını senin için silelim.',
      },
      {
        heading: 'Neler silinir?',
        body: 'Profilin, mesajların, görsellerin, ilanların, çekiliş katılımların, geçiş anahtarların ve bildirimlerin hemen silinir. Biletlerin geçersiz olur ve yerlerin başkalarına açılır. Henüz başlamamış bir etkinliğin siparişi, biletlerin tamamı hâlâ sendeyse iade edilir.',
      },
      {
        heading: 'Neler kalır?',
        body: 'Siparişler, adın ve e-posta adresin olmadan kulübün kayıtlarında kalır. VIP aboneliği mağaza hesabına bağlıdır; onu mağazadan iptal etmelisin.',
      },
    ],
  },
};
