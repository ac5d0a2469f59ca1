import { callFunction } from '@/lib/backend/callFunction';
import { runInBackground } from '@/lib/logging';
import { getMember } from '@/lib/session/sessionStore';
import { readCachedResult, writeCachedResult } from '@/lib/storage/resultCache';
import type { CallableContract, CallableRequest, CallableResponse } from '@domain/callable';

import { useIsScreenVisible } from './useIsScreenVisible';
import { usePolledValue } from './usePolledValue';
import type { RemoteValue } from './useRemoteValue';

/** The result of a read-only callable, polled while its screen is visible and cached on the device. */
export function usePolledCallable<Contract extends CallableContract>(
  contract: Contract,
  input: CallableRequest<Contract>,
  intervalMs: number,
): RemoteValue<CallableResponse<Contract>> {
  const cacheKey = contract.name + JSON.stringify(input);
  return usePolledValue({
    valueKey: useIsScreenVisible() ? cacheKey : null,
    intervalMs,
    cachedValue: readCachedResult(cacheKey, contract.output) as CallableResponse<Contract> | undefined,
    async fetchValue() {
      const memberId = getMember()?.id;
      const output = await callFunction(contract, input);
      // The response can arrive after another member has signed in.
      if (getMember()?.id === memberId)
        runInBackground(`Caching ${cacheKey}`, writeCachedResult(cacheKey, output));
      return output;
    },
  });
}
