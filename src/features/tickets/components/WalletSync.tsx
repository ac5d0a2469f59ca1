import { useEffect } from 'react';

import { logError, runInBackground } from '@/lib/logging';
import { useIsAuthenticated, useMember } from '@/lib/session/sessionStore';
import { buildWalletTicketsQuery } from '@domain/tickets/queries';

import { subscribeToWallet } from '../services/subscribeToWallet';
import { cachedWallet, useWalletSyncStore } from '../store/walletStore';

/** Runs for the whole session, so that a ticket is on the device even if she never opened the Wallet online. */
export function WalletSync(): null {
  const memberId = useMember().id;
  const isAuthenticated = useIsAuthenticated();
  const { pageCount, attemptIndex } = useWalletSyncStore();
  useEffect(() => {
    if (!isAuthenticated) return undefined;
    return subscribeToWallet(
      buildWalletTicketsQuery(memberId, pageCount),
      cachedWallet.getValue()?.events ?? [],
      (wallet) => runInBackground('Caching the wallet', cachedWallet.setValue(wallet)),
      (error) => {
        logError('Syncing the wallet', error);
        useWalletSyncStore.setState({ error });
      },
    );
  }, [memberId, isAuthenticated, pageCount, attemptIndex]);
  return null;
}
