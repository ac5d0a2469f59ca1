import { create } from 'zustand';

import { useCallableQuery } from '@/hooks/useCallableQuery';
import type { RemoteValue } from '@/hooks/useRemoteValue';
import { listPasskeysContract, type PasskeySummary } from '@domain/passkeys/contracts';

const useRevisionStore = create<{ revision: number }>(() => ({ revision: 0 }));

/** Makes every mounted `usePasskeys` fetch again. */
export function invalidatePasskeys(): void {
  useRevisionStore.setState(({ revision }) => ({ revision: revision + 1 }));
}

export function usePasskeys(): RemoteValue<{ passkeys: PasskeySummary[] }> {
  const revision = useRevisionStore((state) => state.revision);
  return useCallableQuery(listPasskeysContract, {}, String(revision));
}
