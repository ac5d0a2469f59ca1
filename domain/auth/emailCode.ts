import { z } from 'zod';

import { defineCollection } from '../collection';
import { countSchema, createIssue, idSchema, instantSchema, makeNullable } from '../fields';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPT_COUNT = 5;

const MAX_CODE_INPUT_LENGTH = 200;
const EMBEDDED_CODE_PATTERN = new RegExp(`\\b\\d{${EMAIL_CODE_LENGTH}}\\b`);

export type EmailCodePurpose = 'sign_in' | 'sign_up' | 'recovery';

/** The digits of typed or pasted text. In a pasted sentence the code wins over other numbers. */
export function extractCodeDigits(text: string): string {
  const normalizedText = text.normalize('NFKC');
  return EMBEDDED_CODE_PATTERN.exec(normalizedText)?.[0] ?? normalizedText.replace(/\D/g, '');
}

export const codeInputSchema = z
  .string()
  .max(MAX_CODE_INPUT_LENGTH, { abort: true })
  .overwrite(extractCodeDigits)
  .refine((digits) => digits.length === EMAIL_CODE_LENGTH, createIssue('incomplete_code'));

/** The newest code of one email address. The document id is an HMAC of the address. */
const emailCodeSchema = z.object({
  id: idSchema,
  memberId: makeNullable(idSchema),
  codeHash: z.string(),
  linkTokenHash: makeNullable(z.string()),
  failedAttemptCount: countSchema,
  isRedeemed: z.boolean(),
  /** Only the request that redeemed the code may repeat, after a lost response. */
  redemptionRequestId: makeNullable(z.string()),
  expiresAt: instantSchema,
});
export type EmailCode = z.infer<typeof emailCodeSchema>;
export const emailCodeCollection = defineCollection('emailCodes', emailCodeSchema);

export function isRedeemable(emailCode: EmailCode, requestId: string | null, now: Date): boolean {
  const isRetry = requestId !== null && requestId === emailCode.redemptionRequestId;
  return emailCode.expiresAt > now && (!emailCode.isRedeemed || isRetry);
}
