import AsyncStorage from '@react-native-async-storage/async-storage';
import { setItemAsync } from 'expo-secure-store';
import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { initializeAuth, signInWithCustomToken, signOut } from 'firebase/auth';

import { loadDeviceStorage } from '../storage/deviceStorage';
import { createAuthPersistence } from './authPersistence';

const mockKeychain = new Map<string, string>();

// Only the native module is replaced, so expo-secure-store's own key validation runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (key: string) => mockKeychain.get(key) ?? null,
  setValueWithKeyAsync: async (value: string, key: string) => mockKeychain.set(key, value),
  deleteValueWithKeyAsync: async (key: string) => mockKeychain.delete(key),
}));

// Auth leaves its request timeout running after a failed fetch, which would keep Jest from exiting.
jest.useFakeTimers();

const REFRESH_TOKEN = 'test-refresh-token';
const AUTH_RESPONSE = {
  idToken: 'id-token',
  refreshToken: REFRESH_TOKEN,
  expiresIn: '3600',
  users: [{ localId: 'selin' }],
};

const terminateApp = () => Promise.all(getApps().map(deleteApp));

async function launchAuth() {
  await terminateApp();
  await loadDeviceStorage();
  const auth = initializeAuth(initializeApp({ apiKey: 'test-api-key' }), {
    persistence: createAuthPersistence(),
  });
  await auth.authStateReady();
  return auth;
}

beforeEach(async () => {
  mockKeychain.clear();
  globalThis.fetch = jest.fn(async () => ({ ok: true, json: async () => AUTH_RESPONSE }) as Response);
  await signInWithCustomToken(await launchAuth(), 'custom-token');
});

afterAll(terminateApp);

test('keeps the session in SecureStore, which rejects Firebase’s own key', async () => {
  await expect(setItemAsync('firebase:authUser:test-api-key:[DEFAULT]', '{}')).rejects.toThrow('Invalid key');

  expect([...mockKeychain.values()]).toEqual([expect.stringContaining(REFRESH_TOKEN)]);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    REFRESH_TOKEN,
  );
});

test('restores the session at an offline launch, and removes it at sign-out', async () => {
  jest.mocked(fetch).mockRejectedValue(new TypeError('Network request failed'));
  const auth = await launchAuth();
  expect(auth.currentUser?.uid).toBe('selin');

  await signOut(auth);
  expect(mockKeychain.size).toBe(0);
});

test('restores the session while AsyncStorage is full', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  expect((await launchAuth()).currentUser?.uid).toBe('selin');
});

test('discards a session that an earlier installation left in the keychain', async () => {
  await AsyncStorage.clear();
  expect((await launchAuth()).currentUser).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
