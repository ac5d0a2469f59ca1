import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';
import { create } from 'zustand';

import type { Unsubscribe } from './backend/backend';
import { runInBackground } from './logging';
import { getServices } from './services';

interface ConnectionState {
  hasNetwork: boolean;
  /** False while Firestore cannot reach the server, as on a Wi-Fi network without internet. */
  isServerReachable: boolean;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

function selectIsOffline({ hasNetwork, isServerReachable }: ConnectionState): boolean {
  return !hasNetwork || !isServerReachable;
}

export function useIsOffline(): boolean {
  return useConnectionStore(selectIsOffline);
}

export function isOffline(): boolean {
  return selectIsOffline(useConnectionStore.getState());
}

export function retryConnection(): void {
  runInBackground('Resetting the Firestore connection', getServices().backend.resetConnection());
}

function handleNetworkState({ isConnected = true }: NetworkState): void {
  if (isConnected && !useConnectionStore.getState().hasNetwork) retryConnection();
  useConnectionStore.setState({ hasNetwork: isConnected });
}

function refreshNetworkState(): void {
  runInBackground('Reading the network state', getNetworkStateAsync().then(handleNetworkState));
}

/** A suspended app misses network events, and its streams are in backoff when it resumes. */
function handleAppState(appState: AppStateStatus): void {
  if (appState !== 'active') return;
  const { hasNetwork, isServerReachable } = useConnectionStore.getState();
  if (hasNetwork && !isServerReachable) retryConnection();
  refreshNetworkState();
}

export function watchNetwork(): Unsubscribe {
  const subscriptions = [
    addNetworkStateListener(handleNetworkState),
    AppState.addEventListener('change', handleAppState),
  ];
  refreshNetworkState();
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
