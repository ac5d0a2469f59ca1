import { createHash } from 'node:crypto';

import escapeHtml from 'escape-html';

import { BRAND_COLORS, renderLogoSvg } from '@domain/brand';
import { legalPageNameSchema } from '@domain/links/legal/legalPage';
import { LEGAL_PAGES } from '@domain/links/legal/legalPages';
import { LANGUAGE_NAMES, LOCALES, type Locale } from '@domain/locale';

import { PAGE_TEXTS } from './pageTexts';

export interface PageContent {
  /** Plain text. */
  title: string;
  layout: 'card' | 'article';
  bodyHtml: string;
}

const { accent, background, border, plum, plumDark, surface, textMuted, textPrimary, textSecondary } =
  BRAND_COLORS;

const STYLESHEET = `
*{box-sizing:border-box;margin:0}
body{display:flex;flex-direction:column;align-items:center;gap:32px;min-height:100vh;padding:40px 16px 16px;color:${textSecondary};font:16px/1.55 system-ui,sans-serif;background:radial-gradient(720px 460px at 50% 0,${plum},${plumDark} 55%,${background}) no-repeat ${background}}
header{display:flex;align-items:center;gap:8px;color:${accent};font:600 32px Georgia,serif}
main{display:flex;flex-direction:column;gap:16px;width:100%;overflow-wrap:anywhere}
h1{color:${textPrimary};font:600 30px/1.2 Georgia,serif}
h2{margin-top:16px;color:${accent};font:600 20px/1.3 Georgia,serif}
a{color:${accent}}
small{color:${textMuted};font-size:13px}
footer{display:flex;flex-wrap:wrap;justify-content:center;gap:0 20px;margin-top:auto}
footer a{color:${textMuted};font-size:13px;line-height:44px}
.article{max-width:640px}
.card{max-width:420px;padding:32px 20px 24px;border:1px solid ${accent};border-radius:20px;background:${surface};text-align:center}
.code{padding:12px;border-block:1px dashed ${border}}
.code strong{display:block;color:${textPrimary};font-size:24px;letter-spacing:3px;user-select:all}
.button{display:block;padding:12px 8px;border:1px solid ${accent};border-radius:10px;font-weight:600;text-decoration:none}
.button:active{opacity:.7}
.primary{background:${accent};color:${background}}
.stores{display:grid;grid-template-columns:1fr 1fr;gap:8px;font-size:15px;white-space:nowrap}`;

/** It makes no request and no navigation, so a mail scanner that runs it redeems nothing. */
const SCRIPT = `
for (const link of document.querySelectorAll('[data-keeps-fragment]')) link.href += location.hash;
for (const link of document.querySelectorAll('[data-copy]'))
  link.addEventListener('click', () => navigator.clipboard.writeText(link.dataset.copy));`;

function createHashSource(source: string): string {
  return `'sha256-${createHash('sha256').update(source).digest('base64')}'`;
}

export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `style-src ${createHashSource(STYLESHEET)}`,
  `script-src ${createHashSource(SCRIPT)}`,
  'img-src data:',
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Escapes `text` and every attribute value. */
export function renderElement(
  tagName: string,
  text: string,
  attributes: Record<string, string> = {},
): string {
  const attributeHtml = Object.entries(attributes).map(([name, value]) => ` ${name}="${escapeHtml(value)}"`);
  return `<${tagName}${attributeHtml.join('')}>${escapeHtml(text)}</${tagName}>`;
}

function renderFooter(locale: Locale, query: URLSearchParams): string {
  const legalLinks = legalPageNameSchema.options.map((pageName) =>
    renderElement('a', LEGAL_PAGES[locale][pageName].title, { href: `/${pageName}?lang=${locale}` }),
  );
  const languageLinks = LOCALES.filter((lang) => lang !== locale).map((lang) => {
    const href = `?${new URLSearchParams({ ...Object.fromEntries(query), lang }).toString()}`;
    return renderElement('a', LANGUAGE_NAMES[lang], { href, lang, 'data-keeps-fragment': '' });
  });
  return `<footer>${[...legalLinks, ...languageLinks].join('')}</footer>`;
}

export function renderDocument(
  { title, layout, bodyHtml }: PageContent,
  locale: Locale,
  query: URLSearchParams,
): string {
  const documentTitle = escapeHtml(`${title} · Mimoza`);
  return `<!doctype html>
<html lang="${locale}"><head>
<meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="dark"><meta name="theme-color" content="${plumDark}">
<title>${documentTitle}</title>
<meta property="og:title" content="${documentTitle}">
<meta property="og:description" content="${escapeHtml(PAGE_TEXTS[locale].tagline)}">
<link rel="icon" href="data:image/svg+xml,${encodeURIComponent(renderLogoSvg(64))}">
<style>${STYLESHEET}</style>
</head><body>
<header>${renderLogoSvg(44)}Mimoza</header>
<main class="${layout}">${renderElement('h1', title)}${bodyHtml}</main>
${renderFooter(locale, query)}
<script>${SCRIPT}</script>
</body></html>`;
}
