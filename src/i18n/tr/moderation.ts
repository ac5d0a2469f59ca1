import type { Catalogue } from '../en';

export const moderation: Catalogue['moderation'] = {
  externalUrl: {
    failed: 'Bu bağlantı açılamıyor.',
    noMailApp: 'Bu cihazda e-posta uygulaması yok. Şu adrese başka bir yoldan yazabilirsin: {{address}}',
  },
  member: { message: 'Mesaj gönder', blocked: 'Engellendi', deleted: 'Bu kişi artık Mimoza üyesi değil.' },
  block: {
    action: 'Engelle',
    title: '{{name}} engellensin mi?',
    message: 'Mesajlarını görmezsin, o da sana özel mesaj gönderemez. Kendisine bildirim gitmez.',
    done: '{{name}} engellendi',
  },
  unblock: {
    action: 'Engeli kaldır',
    label: 'Engeli kaldır: {{name}}',
    title: '{{name}} için engel kaldırılsın mı?',
    message: 'Mesajlarını yeniden görürsün, o da sana özel mesaj gönderebilir.',
    done: '{{name}} için engel kaldırıldı',
  },
  blocked: {
    title: 'Engellenen üyeler',
    hint: 'Bu üyelerin mesajlarını görmezsin, onlar da sana özel mesaj gönderemez.',
    none: 'Yok',
    count_one: '{{count}} üye',
    count_other: '{{count}} üye',
    emptyTitle: 'Kimseyi engellemedin',
    emptyMessage: 'Bir üyeyi engellemek için sohbetten profilini aç.',
  },
  targets: { message: 'Mesaj', member: 'Üye', job: 'İş ilanı', business: 'İşletme' },
  reasons: {
    harassment: 'Taciz veya nefret söylemi',
    spam: 'Spam veya reklam',
    scam: 'Dolandırıcılık veya sahte kimlik',
    inappropriate: 'Uygunsuz içerik',
    other: 'Başka bir neden',
  },
  report: {
    action: 'Şikâyet et',
    titles: {
      message: 'Mesajı şikâyet et',
      member: 'Üyeyi şikâyet et',
      job: 'İlanı şikâyet et',
      business: 'İşletmeyi şikâyet et',
    },
    question: 'Sorun nedir? Şikâyetini yalnızca kulüp yöneticileri görür.',
    reason: 'Neden',
    details: 'Ayrıntılar (isteğe bağlı)',
    messageHint: 'Yöneticiler sohbeti değil, yalnızca bu mesajın kopyasını görür.',
    blockHint: 'Şikâyet ettiğin üye aynı zamanda engellenir. Engeli Profil sekmesinden kaldırabilirsin.',
    blockListFull:
      '{{maximum}} kişilik engelleme sınırına ulaştın. Başka birinin engelini kaldırıp bu üyeyi engelleyene kadar mesajlarını görmeye devam edersin.',
    send: 'Şikâyeti gönder',
    sent: 'Teşekkürler. Şikâyetini bir yönetici inceleyecek.',
    sentAndBlocked: 'Şikâyetin gönderildi, üye engellendi.',
    sentWithoutBlock: 'Şikâyetin gönderildi ama engel listen dolu olduğu için üye engellenmedi.',
  },
  queue: {
    title: 'Şikâyetler',
    summary: 'Mesajlar, üyeler ve ilanlar',
    filters: { open: 'Bekleyen', resolved: 'Sonuçlanan' },
    empty: {
      open: { title: 'Bekleyen şikâyet yok', message: 'Üyelerden gelen şikâyetler burada görünür.' },
      resolved: {
        title: 'Sonuçlanan şikâyet yok',
        message: 'Sonuçlanan şikâyetler {{days}} gün boyunca burada kalır.',
      },
    },
  },
  review: {
    title: 'Şikâyet',
    evidence: 'Şikâyet edilen içerik',
    evidenceHint: 'Bu kopya şikâyet anında alındı.',
    evidenceErased: 'Üye hesabını sildiği için içerik de silindi.',
    image: 'Fotoğraf',
    openImage: 'Şikâyet edilen fotoğrafı aç',
    details: 'Şikâyet edenin notu',
    people: 'Kişiler',
    reportedMember: 'Şikâyet edilen',
    reporter: 'Şikâyet eden',
    resolver: '{{date}} tarihinde sonuçlandırdı',
    suspended: 'Askıda',
    resolved: 'Şikâyet sonuçlandırıldı',
    outcomes: {
      remove: 'Kaldırıldı',
      suspend: 'Üyelik askıya alındı',
      dismiss: 'Reddedildi',
      account_deleted: 'Hesap silindi',
    },
  },
  notFound: {
    title: 'Şikâyet bulunamadı',
    message: 'Şikâyetler sonuçlandıktan {{days}} gün sonra silinir.',
  },
  reason: { label: 'Gerekçe (isteğe bağlı)', hint: 'Üye bu açıklamayı görecek.' },
  remove: {
    message: {
      action: 'Mesajı kaldır',
      title: 'Mesaj kaldırılsın mı?',
      message: 'Mesaj sohbetteki herkesten silinir. Bu işlem geri alınamaz.',
    },
    job: {
      action: 'İlanı kaldır',
      title: 'İlan kaldırılsın mı?',
      message: 'İlan kalıcı olarak yayından kalkar, ilanı veren üyeye haber veririz.',
    },
    business: {
      action: 'İşletmeyi gizle',
      title: 'İşletme gizlensin mi?',
      message: 'Üyeler bu işletmeyi göremez. Sahibine haber veririz; düzenleyip yeniden onaya gönderebilir.',
    },
  },
  suspend: {
    action: 'Askıya al',
    confirm: 'Üyeliği askıya al',
    title: 'Üyelik askıya alınsın mı?',
    message:
      'Üyenin erişimi hemen kapanır, ilanları ve işletmesi gizlenir. Üyeliği Üyeler ekranından yeniden açabilirsin.',
    messageWithContent:
      'Üyenin erişimi hemen kapanır, şikâyet edilen içerik kaldırılır, diğer ilanları gizlenir. Üyeliği Üyeler ekranından yeniden açabilirsin.',
  },
  dismiss: {
    action: 'Reddet',
    confirm: 'Şikâyeti reddet',
    title: 'Şikâyet reddedilsin mi?',
    message: 'Hiçbir içerik kaldırılmaz, kimseye bildirim gitmez.',
  },
  refusals: {
    self_block: 'Kendini engelleyemezsin.',
    self_report: 'Kendini ya da kendi paylaşımlarını şikâyet edemezsin.',
    self_resolution: 'Bu şikâyet seninle ilgili olduğu için başka bir yöneticinin sonuçlandırması gerekiyor.',
    block_limit_reached: 'En fazla {{maximum}} üyeyi engelleyebilirsin. Önce birinin engelini kaldır.',
    report_target_not_found: 'Bu içerik artık yayında olmadığı için şikâyet edilemiyor.',
    report_not_found: 'Bu şikâyet artık mevcut değil.',
    report_already_resolved: 'Bu şikâyet zaten sonuçlandırılmış.',
  },
};
