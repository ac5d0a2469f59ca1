import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const networkListeners = new Set<(state: { isConnected: boolean }) => void>();
const appStateListeners = new Set<(state: AppStateStatus) => void>();
let isConnected = true;

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const networkModule = {
  getNetworkStateAsync: async () => ({ isConnected }),
  addNetworkStateListener: (listener: (state: { isConnected: boolean }) => void) =>
    addListener(networkListeners, listener),
};

export function resetDevice() {
  isConnected = true;
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) =>
    addListener(type === 'change' ? appStateListeners : new Set(), listener);
}

export async function setNetworkConnected(value: boolean) {
  isConnected = value;
  await act(async () => networkListeners.forEach((listener) => listener({ isConnected })));
}

export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}
