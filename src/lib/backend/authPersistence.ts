import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';
import { z } from 'zod';

import { runInBackground } from '../logging';
import { defineDeviceValue, type StoredValue } from '../storage/storedValue';

declare module 'firebase/auth' {
  /** Exported by Firebase's React Native build, but missing from its public types. */
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** SecureStore rejects the colons and brackets in Firebase's keys. */
function encodeKey(key: string): string {
  return key.replace(/[^\w.-]/g, '_');
}

/**
 * The iOS keychain survives an uninstall and the lock setting does not, so reinstalling would bypass the
 * lock. An item therefore counts only if this installation wrote it.
 */
function defineWriteMarker(key: string): StoredValue<boolean> {
  return defineDeviceValue(`secureItems/${key}`, z.boolean(), false);
}

export function createAuthPersistence(): Persistence {
  const options = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return getReactNativePersistence({
    getItem: async (key) =>
      defineWriteMarker(key).getValue() ? getItemAsync(encodeKey(key), options) : null,
    async setItem(key, value) {
      await setItemAsync(encodeKey(key), value, options);
      // A rejection would make Auth discard this persistence, so a full AsyncStorage would end the session.
      runInBackground('Marking a keychain item', defineWriteMarker(key).setValue(true));
    },
    removeItem: (key) => deleteItemAsync(encodeKey(key), options),
  });
}
