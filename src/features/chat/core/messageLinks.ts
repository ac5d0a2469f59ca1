import { tokenize } from 'linkifyjs';

import { runInBackground } from '@/lib/logging';
import { openExternalUrl } from '@/platform/externalUrl';
import { isMailUrl, isWebUrl } from '@domain/externalUrl';

interface TextSegment {
  text: string;
  /** `null` for plain text. */
  openLink: (() => void) | null;
}

function createLinkAction(url: string): TextSegment['openLink'] {
  return isWebUrl(url) || isMailUrl(url)
    ? () => runInBackground('Opening a link', openExternalUrl(url))
    : null;
}

export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => ({
    text: token.toString(),
    openLink: token.isLink ? createLinkAction(token.toHref('https')) : null,
  }));
}
