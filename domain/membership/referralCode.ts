import { z } from 'zod';

export const REFERRAL_CODE_LENGTH = 8;

const REFERRAL_CODE_PATTERN = new RegExp(`^[A-Z0-9]{${REFERRAL_CODE_LENGTH}}$`);
/** Leaves room for a pasted invitation message. */
const MAX_INPUT_LENGTH = 2000;

/** Reads a typed code, or the code in a pasted link. Ignores case, spaces and dashes. */
export function parseReferralCode(text: string): string | null {
  if (text.length > MAX_INPUT_LENGTH) return null;
  const codeText = /[?&]ref=([a-z0-9]*)/i.exec(text)?.[1] ?? text;
  const code = codeText.replace(/[\s\p{Cf}\p{Pd}]/gu, '').toUpperCase();
  return REFERRAL_CODE_PATTERN.test(code) ? code : null;
}

/** An absent or malformed code becomes `null`, so that it never blocks a sign-up. */
export const referralCodeInputSchema = z
  .string()
  .max(MAX_INPUT_LENGTH)
  .nullish()
  .transform((text) => parseReferralCode(text ?? ''));
