import { randomBytes, randomInt } from 'node:crypto';

import * as logger from 'firebase-functions/logger';

import {
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
  type EmailCodePurpose,
} from '@domain/auth/emailCode';
import { buildEmailOwnerQuery } from '@domain/auth/queries';
import { buildRecoveryLink, RECOVERY_TOKEN_BYTE_COUNT } from '@domain/auth/recoveryLink';
import type { Locale } from '@domain/locale';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/time/durations';
import type { GuestContext } from '@server/lib/callable';
import { createQuery } from '@server/lib/firestore';
import { enforceRateLimit, refundRateLimit, type RateLimit } from '@server/lib/rateLimiter';
import { createRefusal } from '@server/lib/refusal';

import { renderCodeMail } from './codeMail';
import { getEmailCodeReference, hashCode, hashLinkToken } from './secrets';

/** Loose, because a venue's guests share one address. */
const IP_ADDRESS_LIMIT: RateLimit = { name: 'emailCodePerIpAddress', maxCount: 300, windowMs: HOUR_MS };
/** Each code brings new attempts, so the daily limit is what bounds guessing. */
const EMAIL_LIMITS: RateLimit[] = [
  { name: 'emailCodeBurst', maxCount: 5, windowMs: 15 * MINUTE_MS },
  { name: 'emailCodeDaily', maxCount: 15, windowMs: DAY_MS },
];

/**
 * Every address is counted, gets one mail and has a code stored, member or not. So neither the response,
 * its duration, an SMTP outage nor a later wrong guess reveals who has an account.
 */
export async function requestEmailCode(
  context: GuestContext,
  { email, locale, purpose }: { email: string; locale: Locale; purpose: EmailCodePurpose },
): Promise<Record<string, never>> {
  const { firestore, mailer, settings, getCurrentTime } = context;
  await enforceRateLimit(context, IP_ADDRESS_LIMIT, context.ipAddress);
  for (const limit of EMAIL_LIMITS) await enforceRateLimit(context, limit, email);

  const member = (await createQuery(firestore, buildEmailOwnerQuery(email)).get()).docs[0]?.data();
  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  const linkToken = purpose === 'recovery' ? randomBytes(RECOVERY_TOKEN_BYTE_COUNT).toString('hex') : null;
  const mail = renderCodeMail({
    email,
    locale: member?.locale ?? locale,
    purpose,
    hasAccount: member !== undefined,
    code,
    linkUrl: linkToken && buildRecoveryLink(settings.linkOrigin, linkToken),
  });

  // Sent before it is stored, so that a failed resend leaves the previous code valid.
  await mailer.sendMail(mail).catch(async (error: unknown) => {
    logger.error(`Sending a ${purpose} code failed.`, error);
    // No code is stored, so the request grants no attempts, and an outage must not lock her out.
    for (const limit of EMAIL_LIMITS) await refundRateLimit(context, limit, email);
    throw createRefusal('mail_unavailable', 'The SMTP server did not accept the message.');
  });
  const reference = getEmailCodeReference(context, email);
  await reference.set({
    id: reference.id,
    memberId: member?.id ?? null,
    codeHash: hashCode(settings, email, code),
    linkTokenHash: linkToken && hashLinkToken(settings, linkToken),
    failedAttemptCount: 0,
    isRedeemed: false,
    redemptionRequestId: null,
    expiresAt: addMilliseconds(getCurrentTime(), EMAIL_CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
  return {};
}
