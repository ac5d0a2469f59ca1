import escapeHtml from 'escape-html';

import { BRAND_COLORS } from '@domain/brand';
import type { Locale, Localized } from '@domain/locale';

import type { MailMessage } from '../providers/mailer';

/** Every field is plain text; `renderMail` escapes it. */
export interface MailContent {
  to: string;
  locale: Locale;
  subject: string;
  heading: string;
  body: string;
  code?: string;
  action?: { label: string; url: string };
  footnote?: string;
}

const SIGNATURES: Localized<string> = {
  en: 'Mimoza · A members’ club for women',
  tr: 'Mimoza · Kadınlara özel bir kulüp',
};

function renderBlock(text: string | undefined, style: string): string {
  if (text === undefined) return '';
  return `<p style="margin:0 0 20px;${style}">${escapeHtml(text).replaceAll('\n', '<br>')}</p>`;
}

function renderAction(action: MailContent['action']): string {
  if (action === undefined) return '';
  const style = `display:inline-block;padding:14px 24px;border-radius:10px;font-weight:600;text-decoration:none;background:${BRAND_COLORS.accent};color:${BRAND_COLORS.background}`;
  return `<p style="margin:0 0 20px"><a href="${escapeHtml(action.url)}" style="${style}">${escapeHtml(action.label)}</a></p>`;
}

export function renderMail(content: MailContent): MailMessage {
  const { to, locale, subject, heading, body, code, action, footnote } = content;
  const { accent, background, border, surface, textMuted, textPrimary, textSecondary } = BRAND_COLORS;
  const html = `<!doctype html>
<html lang="${locale}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><meta name="color-scheme" content="dark"><title>${escapeHtml(heading)}</title></head>
<body style="margin:0;padding:24px 16px;background:${background};font:15px/1.5 Helvetica,Arial,sans-serif">
<div style="max-width:432px;margin:auto;padding:28px 24px 8px;border:1px solid ${border};border-radius:16px;background:${surface}">
${renderBlock('Mimoza', `padding-bottom:16px;border-bottom:1px solid ${accent};font:600 26px Georgia,serif;color:${accent}`)}
${renderBlock(heading, `font:600 22px Georgia,serif;color:${textPrimary}`)}
${renderBlock(body, `color:${textSecondary}`)}
${renderBlock(code, `font-size:34px;font-weight:600;letter-spacing:8px;color:${textPrimary}`)}
${renderAction(action)}
${renderBlock(footnote, `font-size:13px;color:${textMuted}`)}
${renderBlock(SIGNATURES[locale], `font-size:12px;color:${textMuted}`)}
</div></body></html>`;
  const textBlocks = [
    heading,
    body,
    code,
    action && `${action.label}: ${action.url}`,
    footnote,
    SIGNATURES[locale],
  ];
  return {
    to,
    subject: subject.replace(/\s+/g, ' '),
    text: textBlocks.filter((block) => block !== undefined).join('\n\n'),
    html,
  };
}
