import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { authenticateAsync, type LocalAuthenticationError } from 'expo-local-authentication';
import * as screenCapture from 'expo-screen-capture';
import { BackHandler, Platform } from 'react-native';

import { openDestination, pendingDestination } from '@/lib/routes/pendingDestination';
import { runSystemPrompt } from '@/lib/systemPrompt';
import { buildEvent, buildMember } from '@dev/seed/factories';
import { eventCollection } from '@domain/events/event';
import { MINUTE_MS } from '@domain/time/durations';
import { setAppState, setNetworkConnected } from '@test/native/device';
import { createBackend, renderApp, restartApp } from '@test/native/renderApp';

import { storedFailureCount } from './store/lockStore';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(async () => undefined),
  preventScreenCaptureAsync: jest.fn(async () => undefined),
  enableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
  disableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
}));

const LOCK_TITLE = 'Mimoza is locked';
const CONTENT_LABEL = 'Selin, open profile';

let resolvePrompt: (result: Awaited<ReturnType<typeof authenticateAsync>>) => void;

beforeEach(() => {
  jest
    .mocked(authenticateAsync)
    .mockImplementation(() => new Promise((resolve) => (resolvePrompt = resolve)));
});

/** A system prompt makes the app inactive until after it has returned its result. */
async function answerPrompt(error?: LocalAuthenticationError) {
  await setAppState('inactive');
  await act(async () => resolvePrompt(error ? { success: false, error } : { success: true }));
  await setAppState('active');
}

async function pressControl(role: string, name: string) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function toggleLock(error?: LocalAuthenticationError) {
  await pressControl('tab', 'Profile');
  await pressControl('switch', 'Lock with face or fingerprint');
  await answerPrompt(error);
}

async function reopenApp() {
  for (const appState of ['inactive', 'background', 'active'] as const) await setAppState(appState);
}

async function launchApp() {
  const backend = createBackend(buildMember());
  await renderApp(backend);
  return backend;
}

async function launchWithLock() {
  const backend = await launchApp();
  await toggleLock();
  jest.mocked(authenticateAsync).mockClear();
  return backend;
}

test('turns on only after a successful prompt, and protects the app switcher while it is on', async () => {
  const [enableProtection, disableProtection] =
    Platform.OS === 'ios'
      ? [screenCapture.enableAppSwitcherProtectionAsync, screenCapture.disableAppSwitcherProtectionAsync]
      : [screenCapture.preventScreenCaptureAsync, screenCapture.allowScreenCaptureAsync];
  await launchApp();
  for (const error of ['user_cancel', 'authentication_failed', 'not_enrolled'] as const)
    await toggleLock(error);
  expect(screen.getByText(/^First set up your face or fingerprint/)).toBeOnTheScreen();
  await reopenApp();
  expect(enableProtection).not.toHaveBeenCalled();

  await toggleLock();
  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: true }),
  );
  expect(enableProtection).toHaveBeenCalledTimes(1);
  await toggleLock('authentication_failed');
  expect(disableProtection).not.toHaveBeenCalled();
  await toggleLock('not_enrolled');
  expect(disableProtection).toHaveBeenCalledTimes(1);
});

test('shows the lock as off when its setting cannot be stored', async () => {
  await launchApp();
  await pressControl('tab', 'Profile');
  await pressControl('switch', 'Lock with face or fingerprint');
  const logWarning = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await answerPrompt();
  logWarning.mockRestore();

  expect(screen.getByRole('switch', { name: 'Lock with face or fingerprint' })).not.toBeChecked();
});

test('renders no content before the first unlock, which works offline', async () => {
  const backend = await launchWithLock();
  act(() => backend.setReachable(false));
  await setNetworkConnected(false);
  await restartApp(backend);
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(screen.queryByLabelText(CONTENT_LABEL, { includeHiddenElements: true })).toBeNull();

  await answerPrompt();
  expect(await screen.findByLabelText(CONTENT_LABEL)).toBeVisible();
});

test('prompts once per opening although each prompt makes the app inactive, then active', async () => {
  await launchWithLock();
  await reopenApp();
  await answerPrompt('user_cancel');
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByLabelText(CONTENT_LABEL)).toBeNull();
  expect(screen.getByLabelText(CONTENT_LABEL, { includeHiddenElements: true })).not.toBeVisible();

  await reopenApp();
  await answerPrompt();
  expect(authenticateAsync).toHaveBeenCalledTimes(2);
  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();

  await setAppState('background');
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  expect(authenticateAsync).toHaveBeenCalledTimes(2);
});

test('stays unlocked behind the app’s own picker, for up to five minutes', async () => {
  await launchWithLock();
  await runSystemPrompt(reopenApp);
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();

  await runSystemPrompt(() => setAppState('background'));
  const readClock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 6 * MINUTE_MS);
  await setAppState('active');
  readClock.mockRestore();
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  await answerPrompt();
});

test('counts failures across restarts, warns, and signs out at the third', async () => {
  const backend = await launchWithLock();
  for (const error of [
    'authentication_failed',
    'user_cancel',
    'system_cancel',
    'authentication_failed',
  ] as const) {
    expect(screen.queryByText(/^One attempt left/)).toBeNull();
    await restartApp(backend);
    await answerPrompt(error);
  }
  expect(screen.getByText(/^One attempt left/)).toBeOnTheScreen();
  expect(backend.signOut).not.toHaveBeenCalled();

  await pressControl('button', 'Unlock');
  await answerPrompt('authentication_failed');
  expect(await screen.findByText('Email me a code')).toBeVisible();
  expect(backend.signOut).toHaveBeenCalled();
});

test('resets the count at a success, and counts a lockout as three failures', async () => {
  const backend = await launchWithLock();
  for (const error of [
    'authentication_failed',
    'authentication_failed',
    undefined,
    'authentication_failed',
  ] as const) {
    await reopenApp();
    await answerPrompt(error);
  }
  expect(backend.signOut).not.toHaveBeenCalled();

  await reopenApp();
  await answerPrompt('lockout');
  expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
});

test('finishes an interrupted sign-out without another prompt', async () => {
  const backend = await launchWithLock();
  await act(() => storedFailureCount.setValue(3));
  await restartApp(backend);
  expect(await screen.findByText('Email me a code')).toBeVisible();
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('stays locked when biometrics were removed from the device', async () => {
  await launchWithLock();
  await reopenApp();
  await answerPrompt('not_enrolled');
  expect(screen.getByText(/^Face and fingerprint aren’t available/)).toBeOnTheScreen();

  await pressControl('button', 'Sign in another way');
  await pressControl('button', 'Sign out and continue');
  expect(await screen.findByText('Email me a code')).toBeVisible();
});

test('exits at Android’s back button instead of closing a hidden screen', async () => {
  await launchWithLock();
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  await reopenApp();
  addBackListener.mock.lastCall?.[1]({} as never);
  expect(exitApp).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  await answerPrompt();
});

test('holds the pending destination until unlock', async () => {
  const backend = await launchWithLock();
  const event = buildEvent();
  await act(async () => backend.setDocuments(eventCollection, [event]));
  await reopenApp();
  await act(async () => openDestination({ type: 'event', eventId: event.id }));
  expect(pendingDestination.getValue()).not.toBeNull();

  await answerPrompt();
  expect(await screen.findByText(event.description)).toBeVisible();
});
