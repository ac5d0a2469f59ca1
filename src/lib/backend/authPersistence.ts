import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

declare module 'firebase/auth' {
  /** Exported by Firebase's React Native build, but missing from its public types. */
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** SecureStore rejects the colons and brackets in Firebase's keys. */
function encodeKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

export function createAuthPersistence(): Persistence {
  const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return getReactNativePersistence({
    getItem: (key) => getItemAsync(encodeKey(key), options),
    setItem: (key, value) => setItemAsync(encodeKey(key), value, options),
    removeItem: (key) => deleteItemAsync(encodeKey(key), options),
  });
}
