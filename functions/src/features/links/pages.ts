import {
  APP_LINK_BASE,
  buildInvitationLink,
  formatInstallReferrer,
  parseInvitationLink,
  type Invitation,
} from '@domain/links/invitation';
import { legalPageNameSchema, type LegalPageName } from '@domain/links/legal/legalPage';
import { LEGAL_PAGES } from '@domain/links/legal/legalPages';
import type { Locale } from '@domain/locale';
import { CHECKOUT_RETURN_PATH } from '@domain/ticketing/order';
import type { ServerSettings } from '@server/lib/dependencies';

import { PAGE_TEXTS } from './pageTexts';
import { renderElement, type PageContent } from './renderDocument';

export function createCardPage(
  { title, message }: { title: string; message: string },
  ...htmlBlocks: string[]
): PageContent {
  return { title, layout: 'card', bodyHtml: [renderElement('p', message), ...htmlBlocks].join('') };
}

function renderAppButton(locale: Locale, attributes: Record<string, string>): string {
  return renderElement('a', PAGE_TEXTS[locale].openApp, { class: 'button primary', ...attributes });
}

/** Google Play hands `invitation` to the installed app. The App Store cannot, so its button copies the link. */
function renderStoreButtons(settings: ServerSettings, locale: Locale, invitation?: Invitation): string {
  const playQuery = new URLSearchParams({
    id: settings.applicationId,
    ...(invitation && { referrer: formatInstallReferrer(invitation) }),
  });
  const appStoreButton = renderElement('a', 'App Store', {
    class: 'button',
    href: settings.appStoreUrl,
    ...(invitation && { 'data-copy': buildInvitationLink(settings.linkOrigin, invitation) }),
  });
  const playButton = renderElement('a', 'Google Play', {
    class: 'button',
    href: `https://play.google.com/store/apps/details?${playQuery.toString()}`,
  });
  return `${renderElement('small', PAGE_TEXTS[locale].storePrompt)}<div class="stores">${appStoreButton}${playButton}</div>`;
}

/** It reads no document, so a link preview or crawler learns nothing about the event or the inviter. */
function createInvitationPage(settings: ServerSettings, locale: Locale, invitation: Invitation): PageContent {
  const text = PAGE_TEXTS[locale].invitation;
  const { referralCode } = invitation;
  return createCardPage(
    text,
    referralCode === null
      ? ''
      : `<p class="code">${renderElement('small', text.code)}${renderElement('strong', referralCode)}</p>`,
    renderAppButton(locale, { href: buildInvitationLink(APP_LINK_BASE, invitation) }),
    renderStoreButtons(settings, locale, invitation),
    renderElement('small', text.pasteHint),
  );
}

function createLegalPage(
  { supportEmail }: ServerSettings,
  locale: Locale,
  pageName: LegalPageName,
): PageContent {
  const { title, introduction, sections } = LEGAL_PAGES[locale][pageName];
  const htmlBlocks = [
    renderElement('p', introduction),
    ...sections.flatMap(({ heading, body }) => [renderElement('h2', heading), renderElement('p', body)]),
    renderElement('h2', PAGE_TEXTS[locale].contact),
    renderElement('a', supportEmail, { href: `mailto:${supportEmail}` }),
  ];
  return { title, layout: 'article', bodyHtml: htmlBlocks.join('') };
}

export function findPage(settings: ServerSettings, locale: Locale, url: URL): PageContent | null {
  const invitation = parseInvitationLink(url.href, settings.linkOrigin);
  if (invitation !== null) return createInvitationPage(settings, locale, invitation);

  const path = url.pathname.replace(/\/$/, '');
  const legalPageName = legalPageNameSchema.safeParse(path.slice(1)).data;
  if (legalPageName !== undefined) return createLegalPage(settings, locale, legalPageName);

  const texts = PAGE_TEXTS[locale];
  switch (path) {
    case '':
      return createCardPage(texts.home, renderStoreButtons(settings, locale));
    case '/recover':
      // The token is in the fragment, which a browser never sends to the server.
      return createCardPage(
        texts.recovery,
        renderAppButton(locale, { href: APP_LINK_BASE + path, 'data-keeps-fragment': '' }),
      );
    case CHECKOUT_RETURN_PATH:
      return createCardPage(texts.checkoutReturn, renderAppButton(locale, { href: APP_LINK_BASE + path }));
    default:
      return null;
  }
}
