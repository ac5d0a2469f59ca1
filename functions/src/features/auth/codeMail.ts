import { EMAIL_CODE_LIFETIME_MINUTES, type EmailCodePurpose } from '@domain/auth/emailCode';
import type { Locale, Localized } from '@domain/locale';
import { renderMail } from '@server/lib/mail/renderMail';
import type { MailMessage } from '@server/lib/providers/mailer';

type TemplateName = EmailCodePurpose | 'existing_account' | 'unknown_account';

/** No subject contains the code, because a locked phone displays subjects. */
const TEMPLATES: Record<TemplateName, Localized<{ subject: string; body: string }>> = {
  sign_in: {
    en: { subject: 'Your Mimoza sign-in code', body: 'Enter this code in the app to confirm it’s you.' },
    tr: { subject: 'Mimoza giriş kodun', body: 'Kimliğini doğrulamak için bu kodu uygulamaya gir.' },
  },
  sign_up: {
    en: {
      subject: 'Confirm your email for Mimoza',
      body: 'Enter this code in the app to send your application.',
    },
    tr: {
      subject: 'Mimoza için e-postanı doğrula',
      body: 'Başvurunu göndermek için bu kodu uygulamaya gir.',
    },
  },
  recovery: {
    en: {
      subject: 'Recover your Mimoza account',
      body: 'Enter this code in the app, or open the link below on your phone. You don’t need a password.',
    },
    tr: {
      subject: 'Mimoza hesabını kurtar',
      body: 'Bu kodu uygulamaya gir ya da aşağıdaki bağlantıyı telefonunda aç. Şifre gerekmiyor.',
    },
  },
  existing_account: {
    en: {
      subject: 'You already have a Mimoza account',
      body: 'There’s no need to apply again. Enter this code in the app and we’ll sign you in.',
    },
    tr: {
      subject: 'Zaten bir Mimoza hesabın var',
      body: 'Yeniden başvurmana gerek yok. Bu kodu uygulamaya girdiğinde hesabın açılacak.',
    },
  },
  unknown_account: {
    en: {
      subject: 'No Mimoza account uses this email',
      body: 'Someone asked to sign in with this address, but it has no account. If that was you, try another address, or choose “Apply to join” in the app.\n\nIf it wasn’t you, you can ignore this email.',
    },
    tr: {
      subject: 'Bu e-postaya ait bir Mimoza hesabı yok',
      body: 'Bu adresle giriş yapılmak istendi ama adrese kayıtlı bir hesap yok. İsteyen sensen başka bir adresini dene ya da uygulamada “Üyelik için başvur” seçeneğine dokun.\n\nSen değilsen bu e-postayı yok sayabilirsin.',
    },
  },
};

const FOOTNOTES: Localized<string> = {
  en: `It works once and expires in ${EMAIL_CODE_LIFETIME_MINUTES} minutes. Never share it: nobody at Mimoza will ask for it. If you didn’t request it, you can ignore this email.`,
  tr: `Tek kullanımlıktır ve ${EMAIL_CODE_LIFETIME_MINUTES} dakika geçerlidir. Kimseyle paylaşma; Mimoza’dan kimse bunu senden istemez. Bu isteği sen yapmadıysan e-postayı yok sayabilirsin.`,
};

const LINK_LABELS: Localized<string> = { en: 'Open Mimoza', tr: 'Mimoza’yı aç' };

interface CodeMailRequest {
  email: string;
  locale: Locale;
  purpose: EmailCodePurpose;
  hasAccount: boolean;
  code: string;
  linkUrl: string | null;
}

function selectTemplate({ purpose, hasAccount }: CodeMailRequest): TemplateName {
  if (purpose === 'sign_up') return hasAccount ? 'existing_account' : purpose;
  return hasAccount ? purpose : 'unknown_account';
}

export function renderCodeMail(request: CodeMailRequest): MailMessage {
  const { email, locale, code, linkUrl } = request;
  const templateName = selectTemplate(request);
  const { subject, body } = TEMPLATES[templateName][locale];
  const content = { to: email, locale, subject, heading: subject, body };
  if (templateName === 'unknown_account') return renderMail(content);
  const action = linkUrl === null ? undefined : { label: LINK_LABELS[locale], url: linkUrl };
  return renderMail({ ...content, code, action, footnote: FOOTNOTES[locale] });
}
