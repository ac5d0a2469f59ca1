import { z } from 'zod';

import { createIssue, createLineSchema, emailSchema } from './fields';
import type { RefusalReason } from './refusals';

const MAX_URL_LENGTH = 1000;

const WEB_SCHEME_PATTERN = /^https?:\/\//i;
const MAIL_SCHEME_PATTERN = /^mailto:/i;
/** At least two labels and an alphabetic top-level domain, which excludes `localhost` and IP addresses. */
const PUBLIC_HOSTNAME_PATTERN = /^(?:[\p{L}\p{N}_-]+\.)+\p{L}[\p{L}\p{N}-]+$/u;

export function isWebUrl(url: string): boolean {
  return WEB_SCHEME_PATTERN.test(url);
}

export function isMailUrl(url: string): boolean {
  return MAIL_SCHEME_PATTERN.test(url);
}

/** Reads a typed link, whose scheme defaults to `https:`, or returns `null`. */
function parseWebUrl(text: string): string | null {
  const candidate = (isWebUrl(text) ? text : `https://${text}`)
    .replace(/[.,;]+$/, '')
    // IDNA maps a Turkish keyboard's `İ` to two code points, which names another host.
    .replace(/\/\/[^/?#]*/, (authority) => authority.replaceAll('İ', 'i'));
  if (/\s/.test(candidate) || !URL.canParse(candidate)) return null;
  const { username, password, hostname, href } = new URL(candidate);
  // Credentials disguise the host, as in `https://bank.example@other.example`.
  return username + password === '' && PUBLIC_HOSTNAME_PATTERN.test(hostname) ? href : null;
}

/** Reads a typed address or the recipient of a `mailto:` URL, or returns `null`. */
export function parseMailAddress(text: string): string | null {
  const address = isMailUrl(text) ? text.replace(MAIL_SCHEME_PATTERN, '').replace(/\?.*/, '') : text;
  return emailSchema.safeParse(address).data ?? null;
}

function createContactSchema(
  parseText: (text: string) => string | null,
  reason: RefusalReason,
): z.ZodType<string, string> {
  return (
    createLineSchema(MAX_URL_LENGTH)
      .transform((text, context) => {
        const contact = parseText(text);
        if (contact === null) context.addIssue(createIssue(reason));
        return contact ?? z.NEVER;
      })
      // Percent-encoding can lengthen a URL, and the server validates the form's output again.
      .pipe(z.string().max(MAX_URL_LENGTH))
  );
}

export const webUrlSchema = createContactSchema(parseWebUrl, 'invalid_website');
export const mailAddressSchema = createContactSchema(parseMailAddress, 'invalid_contact_email');
export const mailAddressOrWebUrlSchema = createContactSchema(
  (text) => parseMailAddress(text) ?? parseWebUrl(text),
  'invalid_apply_contact',
);

export function createMailUrl(address: string, subject: string): string {
  return `mailto:${address}?subject=${encodeURIComponent(subject)}`;
}

/** The host of a web URL, without `www.`. */
export function formatHostname(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}
