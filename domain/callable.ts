import type { z } from 'zod';

/**
 * - `guest`: anyone.
 * - `account`: a caller with a member document in any status.
 * - `member`: an active member.
 * - `admin`: an active member with the admin role.
 */
export type AccessLevel = 'guest' | 'account' | 'member' | 'admin';

export interface CallableContract<
  Access extends AccessLevel = AccessLevel,
  InputSchema extends z.ZodType = z.ZodType,
  OutputSchema extends z.ZodType = z.ZodType,
> {
  name: string;
  access: Access;
  input: InputSchema;
  output: OutputSchema;
}

/** What the app sends. */
export type CallableRequest<Contract extends CallableContract> = z.input<Contract['input']>;
/** What the app receives, after parsing. */
export type CallableResponse<Contract extends CallableContract> = z.output<Contract['output']>;

/** The app retries transient failures, so a repeated request must not repeat its effect. */
export function defineCallable<
  Access extends AccessLevel,
  InputSchema extends z.ZodType,
  OutputSchema extends z.ZodType,
>(
  contract: CallableContract<Access, InputSchema, OutputSchema>,
): CallableContract<Access, InputSchema, OutputSchema> {
  return contract;
}

/** Maps each refusal reason to the error code of its `HttpsError`. */
export type RefusalCodes = Record<
  string,
  | 'invalid-argument'
  | 'unauthenticated'
  | 'permission-denied'
  | 'not-found'
  | 'already-exists'
  | 'failed-precondition'
  | 'resource-exhausted'
  | 'unavailable'
>;
