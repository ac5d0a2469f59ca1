import { t } from 'i18next';

import type { RefusalReason, RefusalValues } from '@domain/refusals';

/** A request that was understood and declined. */
export class RefusalError extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly values: RefusalValues = {},
    options?: ErrorOptions,
  ) {
    super(`Request refused with reason ${reason}.`, options);
  }
}

/** The server was unreachable or did not answer; the request may still have taken effect. */
export class ConnectionError extends Error {}

export function isRefusal(error: unknown, reason: RefusalReason): boolean {
  return error instanceof RefusalError && error.reason === reason;
}

/** A Firebase error's code without its service prefix: `unavailable` for `functions/unavailable`. */
export function getErrorCode(error: unknown): string | null {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode && typeof error.code === 'string' ? error.code.replace(/^.*\//, '') : null;
}

/** The Functions SDK reports a failed fetch as `internal`. */
const CONNECTION_ERROR_CODES = new Set<string | null>([
  'aborted',
  'deadline-exceeded',
  'internal',
  'network-request-failed',
  'resource-exhausted',
  'unavailable',
]);

export function isConnectionError(error: unknown): boolean {
  return error instanceof ConnectionError || CONNECTION_ERROR_CODES.has(getErrorCode(error));
}

/** The message for the member, in her language. */
export function describeError(error: unknown): string {
  if (error instanceof RefusalError) return t(`refusals.${error.reason}`, { replace: error.values });
  return t(isConnectionError(error) ? 'common.errors.connection' : 'common.errors.unexpected');
}
