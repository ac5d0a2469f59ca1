import { getErrorCode, RefusalError } from '@/lib/errors';
import { signIn } from '@/lib/session/sessionActions';

const CREDENTIAL_ERROR_CODES = new Set<string | null>([
  'invalid-credential',
  'user-not-found',
  'wrong-password',
]);

export function signInWithPassword(email: string, password: string): Promise<void> {
  return signIn((backend) => backend.signInWithPassword(email, password)).catch((cause: unknown) => {
    throw CREDENTIAL_ERROR_CODES.has(getErrorCode(cause))
      ? new RefusalError('wrong_credentials', {}, { cause })
      : cause;
  });
}
