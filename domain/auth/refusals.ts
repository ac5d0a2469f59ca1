import type { RefusalCodes } from '../callable';

export const authRefusals = {
  wrong_credentials: 'unauthenticated',
  password_attempts_exhausted: 'resource-exhausted',
  recent_sign_in_required: 'failed-precondition',
  mail_unavailable: 'unavailable',
  incomplete_code: 'invalid-argument',
  wrong_code: 'unauthenticated',
  code_expired: 'unauthenticated',
  code_attempts_exhausted: 'unauthenticated',
  recovery_link_expired: 'unauthenticated',
  eligibility_required: 'invalid-argument',
  terms_required: 'invalid-argument',
  malformed_referral_code: 'invalid-argument',
  passkey_challenge_expired: 'failed-precondition',
  passkey_rejected: 'unauthenticated',
  passkey_not_found: 'not-found',
  passkey_exists: 'already-exists',
  passkey_limit_reached: 'failed-precondition',
  passkey_unsupported: 'failed-precondition',
} as const satisfies RefusalCodes;
