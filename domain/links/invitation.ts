import { z } from 'zod';

import { idSchema } from '../fields';
import { parseReferralCode } from '../membership/referralCode';
import { buildEventLink } from './eventLinks';

/** Takes the position of an origin in a link: `${APP_LINK_BASE}/join` is `mimoza://join`. */
export const APP_LINK_BASE = 'mimoza:/';

const APP_PROTOCOLS = ['app:', 'mimoza:'];
const MAX_PASTED_TEXT_LENGTH = 2000;

/** What a shared link carries. */
export const invitationSchema = z.object({
  referralCode: z.string().nullable(),
  eventId: idSchema.nullable(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export function buildInvitationLink(linkOrigin: string, { referralCode, eventId }: Invitation): string {
  if (eventId !== null) return buildEventLink(linkOrigin, eventId, referralCode ?? undefined);
  return `${linkOrigin}/join${referralCode === null ? '' : `?ref=${encodeURIComponent(referralCode)}`}`;
}

function readReferralCode(query: URLSearchParams): string | null {
  return parseReferralCode(query.get('ref') ?? '');
}

/** Reads an event or join link under `linkOrigin`, `app://` or `mimoza://`. Any other text gives `null`. */
export function parseInvitationLink(link: string, linkOrigin: string): Invitation | null {
  // A messaging app can include the punctuation that follows a link.
  const urlText = link.trim().replace(/[.,;:!?)>"'”’]{1,5}$/, '');
  if (!URL.canParse(urlText)) return null;
  const { protocol, origin, host, pathname, searchParams } = new URL(urlText);
  const isAppLink = APP_PROTOCOLS.includes(protocol);
  if (!isAppLink && origin !== linkOrigin) return null;

  // In `app://event/1`, the first segment is parsed as the host.
  const match = /^\/?(?:join|event\/([^/]+))\/?$/i.exec(isAppLink ? host + pathname : pathname);
  if (match === null) return null;
  const fields = { referralCode: readReferralCode(searchParams), eventId: match[1] ?? null };
  return invitationSchema.safeParse(fields).data ?? null;
}

/** Reads a copied link, a message that contains one, or a bare referral code. */
export function parsePastedInvitation(text: string, linkOrigin: string): Invitation | null {
  for (const link of text.slice(0, MAX_PASTED_TEXT_LENGTH).match(/\b[a-z]+:\/\/\S+/gi) ?? []) {
    const invitation = parseInvitationLink(link, linkOrigin);
    if (invitation !== null) return invitation;
  }
  const referralCode = parseReferralCode(text);
  return referralCode === null ? null : { referralCode, eventId: null };
}

/** The value of a Google Play link's `referrer` parameter, which the installed app can read. */
export function formatInstallReferrer({ referralCode, eventId }: Invitation): string {
  return new URLSearchParams({ ref: referralCode ?? '', event: eventId ?? '' }).toString();
}

export function parseInstallReferrer(installReferrer: string): Invitation | null {
  const query = new URLSearchParams(installReferrer);
  const referralCode = readReferralCode(query);
  const eventId = idSchema.safeParse(query.get('event')).data ?? null;
  return referralCode === null && eventId === null ? null : { referralCode, eventId };
}
