import { registerCustomProtocol, tokenize } from 'linkifyjs';

import { runInBackground } from '@/lib/logging';
import { openScreen } from '@/lib/routes/navigation';
import { getServices } from '@/lib/services';
import { openExternalUrl } from '@/platform/externalUrl';
import { isMailUrl, isWebUrl } from '@domain/externalUrl';
import { parseInvitationLink } from '@domain/links/invitation';

// linkifyjs accepts a scheme only before its first use.
for (const scheme of ['app', 'mimoza']) registerCustomProtocol(scheme);

interface TextSegment {
  text: string;
  /** `null` for plain text. */
  openLink: (() => void) | null;
}

function createLinkAction(url: string): TextSegment['openLink'] {
  const eventId = parseInvitationLink(url, getServices().settings.linkOrigin)?.eventId;
  if (eventId) return () => openScreen('EventDetail', { eventId });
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
