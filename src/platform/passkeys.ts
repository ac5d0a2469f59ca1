// This import throws without its native module. Inline requires defer it until a passkey is used.
import { create, get, isSupported } from 'react-native-passkeys';
import type { z } from 'zod';

import { getErrorCode, RefusalError } from '@/lib/errors';
import { runSystemPrompt } from '@/lib/systemPrompt';
import {
  assertionSchema,
  attestationSchema,
  type Assertion,
  type AssertionOptions,
  type Attestation,
  type RegistrationOptions,
} from '@domain/passkeys/webauthn';

// A browser names the cause in the error's name, iOS in its code and Android in its message.
const DISMISSAL_PATTERN = /NotAllowedError|AbortError|ERR_USER_CANCELLED|UserCancelled|NoCredentials/;
const DUPLICATE_PATTERN = /InvalidStateError|AuthorizationError\D+1006/;
const UNSUPPORTED_PATTERN = /NotSupported|ERR_NOT_SUPPORTED|ERR_BIOMETRIC|NotConfigured|NoCreateOption/;

export function isPasskeySupported(): boolean {
  return isSupported();
}

async function showPasskeyPrompt<Credential>(
  schema: z.ZodType<Credential>,
  requestCredential: () => Promise<unknown>,
): Promise<Credential | null> {
  if (!isPasskeySupported()) throw new RefusalError('passkey_unsupported');
  const credential = await runSystemPrompt(requestCredential).catch((cause: unknown) => {
    const description = `${getErrorCode(cause)} ${String(cause)}`;
    if (DISMISSAL_PATTERN.test(description)) return null;
    if (DUPLICATE_PATTERN.test(description)) throw new RefusalError('passkey_exists', {}, { cause });
    if (UNSUPPORTED_PATTERN.test(description)) throw new RefusalError('passkey_unsupported', {}, { cause });
    throw cause;
  });
  return schema.nullable().parse(credential);
}

/** Resolves to `null` when the member dismisses the prompt. */
export function createPasskey(options: RegistrationOptions): Promise<Attestation | null> {
  return showPasskeyPrompt(attestationSchema, () => create(options));
}

/** Resolves to `null` when the member dismisses the prompt or the device has no passkey. */
export function requestPasskeyAssertion(options: AssertionOptions): Promise<Assertion | null> {
  return showPasskeyPrompt(assertionSchema, () => get(options));
}
