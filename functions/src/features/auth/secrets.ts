import { createHmac } from 'node:crypto';

import type { DocumentReference } from 'firebase-admin/firestore';

import { emailCodeCollection, type EmailCode } from '@domain/auth/emailCode';
import type { Dependencies, ServerSettings } from '@server/lib/dependencies';
import { getReference } from '@server/lib/firestore';

/** Keyed, because a plain hash of a six-digit code is reversed in a million tries. */
function computeHmac({ emailCodeSecret }: ServerSettings, ...parts: string[]): string {
  return createHmac('sha256', emailCodeSecret).update(JSON.stringify(parts)).digest('hex');
}

export function hashCode(settings: ServerSettings, email: string, code: string): string {
  return computeHmac(settings, 'code', email, code);
}

export function hashLinkToken(settings: ServerSettings, token: string): string {
  return computeHmac(settings, 'link', token);
}

export function getEmailCodeReference(
  { firestore, settings }: Dependencies,
  email: string,
): DocumentReference<EmailCode, EmailCode> {
  return getReference(firestore, emailCodeCollection, computeHmac(settings, 'email', email));
}
