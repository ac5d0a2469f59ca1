import { callFunction } from '@/lib/backend/callFunction';
import type { CallableContract, CallableRequest, CallableResponse } from '@domain/callable';

import { useRemoteValue, type RemoteValue } from './useRemoteValue';

/** The result of a read-only callable. `retryLoad` and a change of `refreshKey` fetch it again. */
export function useCallableQuery<Contract extends CallableContract>(
  contract: Contract,
  input: CallableRequest<Contract>,
  refreshKey?: string,
): RemoteValue<CallableResponse<Contract>> {
  return useRemoteValue({
    valueKey: contract.name + JSON.stringify(input),
    subscriptionKey: refreshKey,
    subscribeToValue(onValue, onError) {
      let isCurrent = true;
      callFunction(contract, input).then((output) => {
        if (isCurrent) onValue(output);
      }, onError);
      return () => (isCurrent = false);
    },
  });
}
