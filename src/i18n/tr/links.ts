import type { Catalogue } from '../en';

export const links: Catalogue['links'] = {
  linkCopied: 'Bağlantı kopyalandı',
  hasAccount: 'Zaten bir Mimoza hesabın var.',
  about: 'Mimoza hakkında',
  contact: 'Bize yaz',
  code: {
    label: 'Davet kodun',
    labelWithCount_one: 'Davet kodun · 1 kişi katıldı',
    labelWithCount_other: 'Davet kodun · {{count, number}} kişi katıldı',
    copy: 'Davet kodunu kopyala',
    share: 'Davet bağlantısını paylaş',
  },
  share: {
    eventMessage: 'Mimoza’daki bu etkinliğe birlikte gidelim: {{title}}',
    vipEventMessage: 'Mimoza’daki bu VIP etkinliğe birlikte gidelim.',
    clubMessage: 'Kadınlara özel kulüp Mimoza’ya sen de katıl. Davet kodum: {{referralCode}}',
  },
  paste: {
    action: 'Daveti yapıştır',
    notFound: 'Davet bulunamadı. Arkadaşının bağlantısını ya da kodunu kopyalayıp tekrar dene.',
  },
  invitation: {
    title: 'Davet',
    open: 'Davetini gör',
    from: '{{name}} seni davet ediyor',
    anonymous: 'Davetlisin',
    clubTitle: 'Mimoza’ya katıl',
    aboutClub: 'Mimoza; etkinlikleri, sohbetleri ve fırsatlarıyla kadınlara özel bir kulüp.',
    membersOnly: 'Ayrıntılar üyelere özel. Aramıza katılır katılmaz etkinliği senin için açacağız.',
    opensAfterApproval: 'Üyeliğin onaylanınca etkinliği açacağız.',
    apply: 'Üyelik için başvur',
    signIn: 'Zaten üyeyim',
  },
};
