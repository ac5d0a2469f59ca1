import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import PagerView from 'react-native-pager-view';

import { createLauncher } from '@/createLauncher';
import { lockPreference } from '@/features/lock';
import { openScreen, openTab } from '@/lib/routes/navigation';
import { signOut } from '@/lib/session/sessionActions';
import { buildEvent, buildMember, buildTicket } from '@dev/seed/factories';
import { eventCollection, type ClubEvent } from '@domain/events/event';
import { memberCollection } from '@domain/members/member';
import { ticketCollection } from '@domain/tickets/ticket';
import { setAppState, setNetworkConnected } from '@test/native/device';
import { createBackend, renderApp, restartApp } from '@test/native/renderApp';

const SYSTEM_BRIGHTNESS = 0.3;
const mockDisplay = { brightness: SYSTEM_BRIGHTNESS };
const mockCreateEvent = jest.fn();

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockDisplay.brightness,
  setBrightnessAsync: async (brightness: number) => Object.assign(mockDisplay, { brightness }),
  restoreSystemBrightnessAsync: async () => Object.assign(mockDisplay, { brightness: 0.3 }),
}));
jest.mock('expo-calendar', () => ({
  AlarmMethod: { ALERT: 'alert' },
  requestCalendarPermissions: jest.fn(async () => ({ granted: true })),
  getDefaultCalendarSync: () => ({ createEvent: mockCreateEvent }),
  getCalendars: async () => [
    { allowsModifications: false, isVisible: true, isPrimary: true },
    { allowsModifications: true, isVisible: true, createEvent: mockCreateEvent },
  ],
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  canOpenURL: async (url: string) => url.startsWith('waze:'),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: async () => ({ success: false, error: 'user_cancel' }),
}));

async function openWallet(eventOverrides?: Partial<ClubEvent>) {
  const member = buildMember();
  const event = buildEvent(eventOverrides);
  const backend = createBackend(member);
  backend.setDocuments(eventCollection, [event]);
  backend.setDocuments(
    ticketCollection,
    [1, 2].map((orderPosition) => buildTicket({ eventId: event.id, memberId: member.id, orderPosition })),
  );
  await renderApp(backend);
  fireEvent.press(await screen.findByRole('tab', { name: 'Wallet' }));
  await expectTwoQrCodes();
  return { backend, event, member };
}

function expectTwoQrCodes() {
  return waitFor(() => expect(screen.getAllByTestId('ticket-qr')).toHaveLength(2));
}

function expectBrightness(brightness: number) {
  return waitFor(() => expect(mockDisplay.brightness).toBe(brightness));
}

async function listCacheKeys(memberId: string) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(`cache/${memberId}`));
}

test('raises the brightness, and restores it on another tab and in the background', async () => {
  await openWallet();
  await expectBrightness(1);
  await setAppState('background');
  await expectBrightness(SYSTEM_BRIGHTNESS);
  await setAppState('active');
  await expectBrightness(1);
  fireEvent.press(screen.getByRole('tab', { name: 'Events' }));
  await expectBrightness(SYSTEM_BRIGHTNESS);
});

test('an offline launch during the event opens on both cached tickets, also when Auth has no user', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { backend, member } = await openWallet({ startsAt: new Date() });
  await setNetworkConnected(false);
  act(() => backend.setReachable(false));
  act(() => backend.setUser(null));
  await restartApp(backend);

  await expectTwoQrCodes();
  expect(screen.getByText('Offline · your tickets still work')).toBeOnTheScreen();

  act(() => backend.setReachable(true));
  await setNetworkConnected(true);
  await restartApp(backend);
  await waitFor(() => expect(screen.queryByRole('tab', { name: 'Wallet' })).toBeNull());
  expect(await listCacheKeys(member.id)).not.toEqual([]);
  warn.mockRestore();
});

test('a corrupt cache entry is replaced from the server', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { backend, member } = await openWallet();
  await AsyncStorage.setItem(`mimoza/v1/cache/${member.id}/wallet`, '{"tickets":[');
  await restartApp(backend);
  fireEvent.press(await screen.findByRole('tab', { name: 'Wallet' }));
  await expectTwoQrCodes();
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('/wallet failed'), expect.anything());
  warn.mockRestore();
});

test('sign-out erases the cached tickets', async () => {
  const { member } = await openWallet();
  await act(signOut);
  expect(await listCacheKeys(member.id)).toEqual([]);
});

test('another member’s sign-in erases the cached tickets', async () => {
  const { backend, member } = await openWallet();
  const otherMember = buildMember();
  await act(async () => {
    backend.setDocuments(memberCollection, [otherMember]);
    backend.setUser(otherMember.id);
  });
  fireEvent.press(await screen.findByRole('tab', { name: 'Wallet' }));
  expect(await screen.findByText('No tickets yet')).toBeOnTheScreen();
  expect(await listCacheKeys(member.id)).toEqual([]);
});

test('directions offer the installed map apps, the last choice first', async () => {
  await openWallet();
  const listOptions = async () => (await screen.findAllByText(/^Open in/)).map(({ props }) => props.children);
  const isIos = Platform.OS === 'ios';
  const expectedOptions = isIos ? ['Open in Apple Maps', 'Open in Waze'] : ['Open in a map app'];
  fireEvent.press(screen.getByText('Directions'));
  expect(await listOptions()).toEqual(expectedOptions);

  await act(async () => fireEvent.press(screen.getByText(expectedOptions.at(-1)!)));
  expect(Linking.openURL).toHaveBeenCalledWith(
    isIos
      ? 'waze://?ll=41.0422,29.0083&navigate=yes'
      : 'geo:41.0422,29.0083?q=41.0422,29.0083(Yal%C4%B1%20Salonu)',
  );
  fireEvent.press(screen.getByText('Directions'));
  expect(await listOptions()).toEqual(expectedOptions.reverse());
});

test('the calendar asks for write-only access, explains a denial, and adds the event once allowed', async () => {
  const { event } = await openWallet();
  act(() => openScreen('EventDetail', { eventId: event.id }));
  jest
    .mocked(Calendar.requestCalendarPermissions)
    .mockResolvedValueOnce({ granted: false } as Calendar.PermissionResponse);
  fireEvent.press(await screen.findByText('Add to calendar'));
  const settingsButton = await screen.findByText('Open Settings');
  await act(async () => fireEvent.press(settingsButton));
  expect(Linking.openSettings).toHaveBeenCalled();

  fireEvent.press(screen.getByText('Add to calendar'));
  expect(await screen.findByText('Added')).toBeOnTheScreen();
  expect(Calendar.requestCalendarPermissions).toHaveBeenLastCalledWith(true);
  expect(mockCreateEvent.mock.calls).toMatchObject([
    [
      {
        startDate: event.startsAt,
        timeZone: 'Europe/Istanbul',
        url: `https://links.mimoza.example/event/${event.id}`,
        alarms: [{ relativeOffset: -120 }],
      },
    ],
  ]);
});

test('an unused ticket still shows its QR code when the device clock is past the event', async () => {
  const { backend, event } = await openWallet();
  await act(async () =>
    backend.setDocuments(eventCollection, [buildEvent({ id: event.id, startsAt: new Date('2020-01-01') })]),
  );
  fireEvent.press((await screen.findAllByText('Not used'))[0]!);

  expect(await screen.findByTestId('ticket-qr')).toBeOnTheScreen();
  expect(screen.getByText('This event has ended.')).toBeOnTheScreen();

  await act(async () => backend.setDocuments(eventCollection, [{ ...event, status: 'cancelled' }]));
  expect(screen.getByText('Event cancelled')).toBeOnTheScreen();
  expect(screen.queryByTestId('ticket-qr')).toBeNull();
});

test('the pager does not echo a swipe, and returns to an event each time it is requested', async () => {
  const { event } = await openWallet();
  await act(async () => openTab('Wallet', { eventId: event.id }));
  const pager = screen.UNSAFE_getByType(PagerView);
  const setPage = jest.spyOn(pager.instance, 'setPage').mockImplementation();

  fireEvent(pager, 'pageSelected', { nativeEvent: { position: 1 } });
  expect(screen.getByLabelText('2 of 2')).toBeOnTheScreen();
  expect(setPage).not.toHaveBeenCalled();

  await act(async () => openTab('Wallet', { eventId: event.id }));
  expect(setPage.mock.calls).toEqual([[0]]);
});

test('the pager keeps its height when a ticket arrives', async () => {
  const { backend, event, member } = await openWallet();
  const page = screen.UNSAFE_getByType(PagerView).findAll(({ props }) => props.onLayout)[0]!;
  fireEvent(page, 'layout', { nativeEvent: { layout: { height: 420 } } });

  await act(async () =>
    backend.setDocuments(ticketCollection, [buildTicket({ eventId: event.id, memberId: member.id })]),
  );

  expect(screen.getByLabelText('1 of 3')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(PagerView).props.style).toEqual({ height: 420 });
});

async function launchWithoutApp() {
  screen.unmount();
  const loadApp = jest.fn(() => new Promise<never>(() => undefined));
  const Launcher = createLauncher(loadApp);
  render(<Launcher />);
  await waitFor(() => expect(loadApp).toHaveBeenCalled());
  return screen.queryByTestId('launch-ticket-qr', { includeHiddenElements: true });
}

test('during the event the launcher shows the ticket before the app has loaded', async () => {
  await openWallet({ startsAt: new Date() });
  expect(await launchWithoutApp()).not.toBeNull();
});

test.each<[string, (wallet: Awaited<ReturnType<typeof openWallet>>) => unknown]>([
  ['sign-out', signOut],
  ['the lock is turned on', () => lockPreference.setValue(true)],
  [
    'suspension',
    ({ backend, member }) => backend.setDocuments(memberCollection, [{ ...member, status: 'suspended' }]),
  ],
  [
    'a postponement',
    ({ backend, event }) => backend.setDocuments(eventCollection, [buildEvent({ id: event.id })]),
  ],
])('the launcher shows no ticket after %s', async (_, changeState) => {
  const wallet = await openWallet({ startsAt: new Date() });
  await act(async () => changeState(wallet));
  expect(await launchWithoutApp()).toBeNull();
});
