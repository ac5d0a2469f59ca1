import escapeHtml from 'escape-html';

import { BRAND_COLORS, renderLogoSvg } from '@domain/brand';
import type { Localized } from '@domain/locale';
import { formatMoney } from '@domain/money';

import type { FakeCheckout } from './fakePaymentProcessor';

const ENGLISH_TEXT = {
  title: 'Test payment',
  card: 'Test card',
  disclaimer: 'This is a test page. No money is taken.',
  formatPayLabel: (amount: string) => `Pay ${amount}`,
  decline: 'Decline',
  abandon: 'Abandon',
};

const PAGE_TEXT: Localized<typeof ENGLISH_TEXT> = {
  en: ENGLISH_TEXT,
  tr: {
    title: 'Test ödemesi',
    card: 'Test kartı',
    disclaimer: 'Bu bir test sayfasıdır. Para çekilmez.',
    formatPayLabel: (amount) => `${amount} öde`,
    decline: 'Reddet',
    abandon: 'Vazgeç',
  },
};

const { accent, background, border, plum, plumDark, surface, textMuted, textPrimary, textSecondary } =
  BRAND_COLORS;

const STYLE_SHEET = `
*{box-sizing:border-box;margin:0}
body{background:${background};color:${textPrimary};font:15px/1.45 system-ui,sans-serif}
main,form{display:grid;gap:12px}
main{max-width:420px;margin:auto;padding:24px 16px;text-align:center}
h1{color:${accent};font-size:12px;font-weight:600;letter-spacing:1px;text-transform:uppercase}
.amount{font-size:40px;font-weight:600;line-height:1.1}
.description{color:${textSecondary};overflow-wrap:anywhere}
.card{display:grid;align-content:space-between;aspect-ratio:1.9;margin:8px 0;padding:16px 20px;border:1px solid ${accent};border-radius:16px;background:linear-gradient(135deg,${plum},${plumDark});text-align:left}
.card div{display:flex;align-items:center;justify-content:space-between;color:${textSecondary}}
.number{font-size:19px;letter-spacing:2px;white-space:nowrap}
form{grid-template-columns:1fr 1fr}
button{min-height:48px;border:1px solid ${border};border-radius:10px;background:${surface};color:${accent};font:inherit;font-weight:600;cursor:pointer}
button:active{opacity:.7}
button[value=paid]{grid-column:1/-1;border:0;background:${accent};color:${background}}
small{color:${textMuted};font-size:13px}`;

/** A plain form with no script, cookie or external resource, so that it works in an iframe and a WebView. */
export function renderCheckoutPage({ amountMinor, currency, description, locale }: FakeCheckout): string {
  const text = PAGE_TEXT[locale];
  const amount = escapeHtml(formatMoney(amountMinor, currency, locale));
  return `<!doctype html>
<html lang="${locale}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${text.title}</title>
<link rel="icon" href="data:,">
<style>${STYLE_SHEET}</style>
</head>
<body>
<main>
<h1>${text.title}</h1>
<p class="amount">${amount}</p>
<p class="description">${escapeHtml(description)}</p>
<div class="card"><div>${text.card}${renderLogoSvg(40)}</div><p class="number">•••• •••• •••• 0803</p></div>
<form method="post">
<button name="outcome" value="paid">${text.formatPayLabel(amount)}</button>
<button name="outcome" value="failed">${text.decline}</button>
<button name="outcome" value="abandoned">${text.abandon}</button>
</form>
<small>${text.disclaimer}</small>
</main>
</body>
</html>`;
}
