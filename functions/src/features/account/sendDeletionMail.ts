import type { Localized } from '@domain/locale';
import type { Member } from '@domain/members/member';
import type { Dependencies } from '@server/lib/dependencies';
import { renderMail } from '@server/lib/mail/renderMail';

const DELETION_TEXTS: Localized<{ subject: string; body: string; footnote: string }> = {
  en: {
    subject: 'Your Mimoza account is deleted',
    body: 'We’ve deleted your account, and this is the last email we’ll send you. You’re welcome to apply again at any time.',
    footnote: 'If you had a VIP subscription, cancel it in your App Store or Google Play account.',
  },
  tr: {
    subject: 'Mimoza hesabın silindi',
    body: 'Hesabını sildik; bu, sana göndereceğimiz son e-posta. Dilediğin zaman yeniden başvurabilirsin.',
    footnote: 'VIP aboneliğin varsa App Store ya da Google Play hesabından iptal etmeyi unutma.',
  },
};

export function sendDeletionMail({ mailer }: Dependencies, { email, locale }: Member): Promise<void> {
  const text = DELETION_TEXTS[locale];
  return mailer.sendMail(renderMail({ to: email, locale, heading: text.subject, ...text }));
}
