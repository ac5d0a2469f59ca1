import { backOff } from 'exponential-backoff';
import { z } from 'zod';

import type { CallableContract, CallableRequest, CallableResponse } from '@domain/callable';
import { isRefusalReason, type RefusalReason } from '@domain/refusals';

import { getErrorCode, RefusalError } from '../errors';
import { getServices } from '../services';

const RETRYABLE_ERROR_CODES = new Set<string | null>(['aborted', 'resource-exhausted', 'unavailable']);

const refusalSchema = z.object({
  details: z.object({
    reason: z.custom<RefusalReason>(isRefusalReason),
    values: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
});

interface CallOptions {
  /** Applies to each attempt. */
  timeoutMs?: number;
  maxAttemptCount?: number;
}

/** Rejects with a `RefusalError` when the server declines. Contention and overload are retried with jitter. */
export async function callFunction<Contract extends CallableContract>(
  contract: Contract,
  input: CallableRequest<Contract>,
  { timeoutMs = 30_000, maxAttemptCount = 5 }: CallOptions = {},
): Promise<CallableResponse<Contract>> {
  // The SDK would send an `undefined` field as `null`.
  const data: unknown = JSON.parse(JSON.stringify(input));
  const sendRequest = (): Promise<unknown> =>
    getServices()
      .backend.callFunction(contract.name, data, timeoutMs)
      .catch((cause: unknown) => {
        const details = refusalSchema.safeParse(cause).data?.details;
        throw details === undefined ? cause : new RefusalError(details.reason, details.values, { cause });
      });
  const output = await backOff(sendRequest, {
    jitter: 'full',
    startingDelay: 300,
    numOfAttempts: maxAttemptCount,
    retry: (error: unknown) => RETRYABLE_ERROR_CODES.has(getErrorCode(error)),
  });
  return z.parse<Contract['output']>(contract.output, output);
}
