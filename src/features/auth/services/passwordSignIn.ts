import { getErrorCode, RefusalError } from '@/lib/errors';
import type { RefusalReason } from '@domain/refusals';

import { startSession } from './startSession';

const AUTH_ERROR_REASONS = new Map<string | null, RefusalReason>([
  ['invalid-credential', 'wrong_credentials'],
  ['user-not-found', 'wrong_credentials'],
  ['wrong-password', 'wrong_credentials'],
  ['user-disabled', 'wrong_credentials'],
  ['too-many-requests', 'password_attempts_exhausted'],
]);

export function signInWithPassword(email: string, password: string): Promise<void> {
  return startSession((backend) => backend.signInWithPassword(email, password)).catch((cause: unknown) => {
    const reason = AUTH_ERROR_REASONS.get(getErrorCode(cause));
    throw reason === undefined ? cause : new RefusalError(reason, {}, { cause });
  });
}
