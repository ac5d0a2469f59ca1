import type { Localized } from '@domain/locale';

const ENGLISH_TEXTS = {
  tagline: 'A members’ club for women',
  openApp: 'Open Mimoza',
  contact: 'Contact',
  storePrompt: 'Don’t have the app yet?',
  home: {
    title: 'A members’ club for women',
    message: 'Events, conversations and opportunities, all in one app.',
  },
  invitation: {
    title: 'You’re invited',
    message: 'Mimoza is a members’ club for women. Your invitation is waiting in the app.',
    code: 'Your invite code',
    pasteHint:
      'On an iPhone, the App Store button also copies your invitation. After installing, tap “Paste invite”.',
  },
  recovery: {
    title: 'Sign in to Mimoza',
    message:
      'Continue on the phone that has the app. On any other device, type the 6-digit code from the same email into the app.',
  },
  checkoutReturn: {
    title: 'Go back to the app',
    message: 'Mimoza shows the result of your payment as soon as it is confirmed. You can close this page.',
  },
  notFound: {
    title: 'Page not found',
    message: 'This link is incomplete or no longer exists. Ask the sender for a new one.',
  },
};

export const PAGE_TEXTS: Localized<typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  tr: {
    tagline: 'Kadınlara özel bir kulüp',
    openApp: 'Mimoza’yı aç',
    contact: 'İletişim',
    storePrompt: 'Uygulama henüz yüklü değil mi?',
    home: {
      title: 'Kadınlara özel bir kulüp',
      message: 'Etkinlikler, sohbetler ve fırsatlar tek bir uygulamada.',
    },
    invitation: {
      title: 'Davetlisin',
      message: 'Mimoza, kadınlara özel bir kulüp. Davetin seni uygulamada bekliyor.',
      code: 'Davet kodun',
      pasteHint:
        'iPhone’da App Store düğmesi davetini de kopyalar. Yükledikten sonra “Daveti yapıştır” düğmesine dokun.',
    },
    recovery: {
      title: 'Mimoza’ya giriş yap',
      message:
        'Uygulamanın yüklü olduğu telefonda devam et. Başka bir cihazdaysan aynı e-postadaki 6 haneli kodu uygulamaya yaz.',
    },
    checkoutReturn: {
      title: 'Uygulamaya dön',
      message: 'Ödemenin sonucu belli olur olmaz Mimoza’da görünecek. Bu sayfayı kapatabilirsin.',
    },
    notFound: {
      title: 'Sayfa bulunamadı',
      message: 'Bu bağlantı eksik ya da artık geçerli değil. Gönderenden yenisini iste.',
    },
  },
};
