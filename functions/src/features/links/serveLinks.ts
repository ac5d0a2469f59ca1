import { LOCALES, localeSchema } from '@domain/locale';
import type { Dependencies } from '@server/lib/dependencies';
import type { HttpRequest, HttpResponse } from '@server/lib/feature';

import { createAssociationFiles } from './associationFiles';
import { createCardPage, findPage } from './pages';
import { PAGE_TEXTS } from './pageTexts';
import { CONTENT_SECURITY_POLICY, renderDocument } from './renderDocument';

const ALLOWED_METHODS = ['GET', 'HEAD'];

const RESPONSE_HEADERS = {
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  'X-Content-Type-Options': 'nosniff',
  'Referrer-Policy': 'no-referrer',
  'Cache-Control': 'public, max-age=300',
  Vary: 'Accept-Language',
};

/** Serves everything on the link origin. */
export function serveLinks(
  { settings }: Dependencies,
  request: HttpRequest,
  response: HttpResponse,
): Promise<void> {
  // Concatenated rather than resolved, so that a path such as `//host` cannot replace the origin.
  const url = new URL(`${settings.linkOrigin}/${request.url.replace(/^\//, '')}`);
  const associationFile = createAssociationFiles(settings).get(url.pathname);
  response.set(RESPONSE_HEADERS);

  if (!ALLOWED_METHODS.includes(request.method)) {
    response.set('Allow', ALLOWED_METHODS.join(', ')).sendStatus(405);
  } else if (associationFile !== undefined) {
    response.json(associationFile);
  } else {
    const locale = localeSchema
      .catch('en')
      .parse(url.searchParams.get('lang') ?? request.acceptsLanguages(...LOCALES));
    const page = findPage(settings, locale, url);
    response
      .status(page === null ? 404 : 200)
      .send(renderDocument(page ?? createCardPage(PAGE_TEXTS[locale].notFound), locale, url.searchParams));
  }
  return Promise.resolve();
}
