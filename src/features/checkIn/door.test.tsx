import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { notificationAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';

import { openScreen } from '@/lib/routes/navigation';
import { signOut } from '@/lib/session/sessionActions';
import { useSessionStore } from '@/lib/session/sessionStore';
import { buildEvent, buildMember, buildTicket } from '@dev/seed/factories';
import {
  checkInTicketContract,
  getGuestListChangesContract,
  getGuestListPageContract,
  undoCheckInContract,
} from '@domain/checkIn/contracts';
import { createGuest } from '@domain/checkIn/guest';
import { encodeGuest } from '@domain/checkIn/guestRow';
import { scanCollection, scanSchema } from '@domain/checkIn/scan';
import { MAX_UNSYNCED_ACTION_COUNT } from '@domain/checkIn/unsyncedAction';
import { exportGuestListContract, getEventStatisticsContract } from '@domain/dashboard/contracts';
import { eventCollection } from '@domain/events/event';
import { memberCollection } from '@domain/members/member';
import { buildQrText } from '@domain/tickets/qrText';
import type { Ticket } from '@domain/tickets/ticket';
import { setAppState, setNetworkConnected } from '@test/native/device';
import { createFirebaseError, type FakeBackend } from '@test/native/FakeBackend';
import { createBackend, renderApp, restartApp } from '@test/native/renderApp';

import { syncGuestList } from './services/syncGuestList';
import { doorEvents } from './store/doorEvents';
import { findGuestListInfo, storeGuestListInfo } from './store/guestListStore';
import { unsyncedActions } from './store/unsyncedActions';

const mockPermission = { getMethod: jest.fn(), requestMethod: jest.fn() };
jest.mock('expo-camera', () => {
  const { createPermissionHook, PermissionStatus } = require('expo');
  return {
    PermissionStatus,
    CameraView: require('react-native').View,
    useCameraPermissions: createPermissionHook({
      getMethod: () => mockPermission.getMethod(),
      requestMethod: () => mockPermission.requestMethod(),
    }),
  };
});
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const OLD_TOKEN = 'o'.repeat(32);
const ARRIVAL_TIME = '2027-01-14T16:24:00.000Z';
const syncCursor = new Date().toISOString();
const admin = buildMember({ role: 'admin', firstName: 'Leyla' });
const holder = buildMember({ firstName: 'Defne', email: 'defne@example.com', tier: 'vip' });
const event = buildEvent({
  title: 'Winter Gala',
  startsAt: new Date(),
  priceMinor: 125_000,
  confirmedSeatCount: 3,
});
const owner = { eventId: event.id, memberId: holder.id };
const ticket = buildTicket({
  ...owner,
  holderName: 'Defne',
  reference: 'K7M4QX',
  orderQuantity: 2,
  revokedQrTokens: [OLD_TOKEN],
});
const guestTicket = buildTicket({ ...owner, holderName: '', isGuest: true, reference: 'R4F6ZE' });
const refundedTicket = buildTicket({ ...owner, status: 'refunded' });
const suspendedTicket = buildTicket(owner);
const unlistedTicket = buildTicket(owner);

function createRow(source: Ticket) {
  return encodeGuest(
    createGuest(source, source === suspendedTicket ? { ...holder, status: 'suspended' } : holder),
  );
}

const admission = {
  result: 'checked_in',
  guestRow: createRow({ ...ticket, status: 'checked_in', checkedInAt: new Date(ARRIVAL_TIME) }),
};

/** Launches an admin's app and waits until it has prefetched both pages of the guest list. */
async function launchApp() {
  const backend = createBackend(admin);
  backend.setDocuments(eventCollection, [event]);
  const mocks = {
    checkInTicket: backend.mockCallable(checkInTicketContract, () => admission),
    undoCheckIn: backend.mockCallable(undoCheckInContract),
    getChanges: backend.mockCallable(getGuestListChangesContract, () => ({ guestRows: [], syncCursor })),
    getPage: backend.mockCallable(getGuestListPageContract, ({ afterTicketId }) => ({
      guestRows: (afterTicketId ? [refundedTicket, suspendedTicket] : [ticket, guestTicket]).map(createRow),
      lastTicketId: afterTicketId ? null : guestTicket.id,
      syncCursor,
    })),
  };
  await renderApp(backend);
  await screen.findByText('Guest list updated just now');
  return { backend, ...mocks };
}

async function setOnline(backend: FakeBackend, isOnline: boolean) {
  await act(async () => backend.setReachable(isOnline));
  await setNetworkConnected(isOnline);
}

async function openScanner() {
  const shortcut = await screen.findByText('Door · Winter Gala');
  await act(async () => fireEvent.press(shortcut));
}

async function detectCode(source: Pick<Ticket, 'id' | 'qrToken'> | string) {
  const camera = await screen.findByTestId('qr-camera', { includeHiddenElements: true });
  await act(async () =>
    camera.props.onBarcodeScanned({ data: typeof source === 'string' ? source : buildQrText(source) }),
  );
}

function queryCamera() {
  return screen.queryByTestId('qr-camera', { includeHiddenElements: true });
}

async function expectVerdict(pattern: RegExp) {
  await waitFor(() => expect(screen.getByTestId('scan-verdict')).toHaveTextContent(pattern));
}

let monotonicTimeMs = 0;

beforeEach(() => {
  mockPermission.getMethod.mockResolvedValue({ status: 'granted', granted: true, canAskAgain: true });
  jest.spyOn(performance, 'now').mockImplementation(() => monotonicTimeMs);
});

test('a code reported 30 times in a second is one request, and a new scan after 2 s out of view', async () => {
  const { checkInTicket } = await launchApp();
  await openScanner();

  for (let reportIndex = 0; reportIndex < 30; reportIndex += 1) {
    monotonicTimeMs += 33;
    await detectCode(ticket);
  }
  monotonicTimeMs += 1999;
  await detectCode(ticket);
  await expectVerdict(/^Checked inDefne · VIP · 1 of 2 · K7M 4QX/);
  expect(checkInTicket).toHaveBeenCalledTimes(1);
  expect(await screen.findByText('1 of 3 arrived')).toBeOnTheScreen();

  checkInTicket.mockReturnValue({
    result: 'already_checked_in',
    reason: 'already_checked_in',
    checkedInAt: ARRIVAL_TIME,
  });
  monotonicTimeMs += 2000;
  await detectCode(ticket);
  await expectVerdict(/^Already checked in at 19:24/);
  expect(new Set(checkInTicket.mock.calls.map(([{ scanId }]) => scanId)).size).toBe(2);
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success'], ['warning']]);
});

test('"Checked in" clears once its code has left the view, and can still be undone', async () => {
  const { checkInTicket, undoCheckIn } = await launchApp();
  await openScanner();
  await detectCode(ticket);
  await expectVerdict(/^Checked in/);

  monotonicTimeMs += 5000;
  await screen.findByText('Hold a ticket’s QR code in the frame');
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Undo check-in' }));

  await screen.findByText('Check-in undone');
  await waitFor(() => expect(unsyncedActions.getValue()).toEqual([]));
  expect(undoCheckIn).toHaveBeenCalledWith({
    ticketId: ticket.id,
    scanId: checkInTicket.mock.calls[0]![0].scanId,
  });
});

test('without an answer in 800 ms the device decides, and replays the scan with the same scanId', async () => {
  const { checkInTicket } = await launchApp();
  checkInTicket.mockReturnValueOnce(new Promise(() => undefined));
  await openScanner();

  await detectCode(ticket);

  await expectVerdict(/^Checked in/);
  await waitFor(() => expect(unsyncedActions.getValue()).toEqual([]));
  const [firstRequest, replay] = checkInTicket.mock.calls.flat();
  expect(replay).toMatchObject({
    ...firstRequest,
    scannedOfflineAt: expect.any(String),
    offlineRefusal: null,
  });
});

test('a late check-in of a ticket that the device refused is undone', async () => {
  const { checkInTicket, undoCheckIn } = await launchApp();
  checkInTicket.mockReturnValueOnce(new Promise(() => undefined));
  await openScanner();

  await detectCode(unlistedTicket);

  await expectVerdict(/^Not on the saved list/);
  await waitFor(() => expect(unsyncedActions.getValue()).toEqual([]));
  expect(undoCheckIn).toHaveBeenCalledWith({
    ticketId: unlistedTicket.id,
    scanId: checkInTicket.mock.calls[0]![0].scanId,
  });
});

test('offline, each refusal gives its reason, and a ticket missing from the list can be let in', async () => {
  const { backend, getPage } = await launchApp();
  const otherEvent = buildEvent();
  const otherTicket = buildTicket({ ...owner, eventId: otherEvent.id });
  getPage.mockReturnValue({ guestRows: [createRow(otherTicket)], lastTicketId: null, syncCursor });
  await act(() => syncGuestList(otherEvent, admin.id));
  await setOnline(backend, false);
  await openScanner();

  for (const [code, expectedVerdict] of [
    ['https://example.com/menu', /^Unknown code/],
    [otherTicket, /^Wrong event/],
    [refundedTicket, /^Ticket refunded/],
    [suspendedTicket, /^Member suspended/],
    [{ ...ticket, qrToken: 'n'.repeat(32) }, /^Not on the saved listIt may be new, or fake/],
    [{ ...ticket, qrToken: OLD_TOKEN }, /^Ticket transferred/],
    [unlistedTicket, /^Not on the saved list/],
  ] as const) {
    await detectCode(code);
    await expectVerdict(expectedVerdict);
  }

  fireEvent.press(screen.getByRole('button', { name: 'Let her in unverified' }));
  await expectVerdict(/^Checked in/);
  fireEvent.press(screen.getByTestId('scan-verdict'));
  await detectCode(unlistedTicket);
  await expectVerdict(/^Already checked in at/);
  expect(JSON.stringify(unsyncedActions.getValue())).not.toContain('example.com');
});

test('a stored scan survives a restart and a sign-out, and syncs with its time while the scanner is closed', async () => {
  const { backend, checkInTicket } = await launchApp();
  await setOnline(backend, false);
  await openScanner();
  await detectCode(ticket);
  await expectVerdict(/^Checked in/);
  const latestScanTime = new Date().toISOString();

  await restartApp(backend);
  await openScanner();
  await detectCode(ticket);
  await expectVerdict(/^Already checked in at/);
  expect(screen.getByText('Offline · 2 scans waiting to sync')).toBeOnTheScreen();

  await act(signOut);
  await setOnline(backend, true);
  expect(checkInTicket).not.toHaveBeenCalled();
  await act(async () => backend.setUser(admin.id));

  await screen.findByText('Guest list updated just now');
  const requests = checkInTicket.mock.calls.flat();
  expect(requests).toMatchObject([
    { qrText: buildQrText(ticket), offlineRefusal: null },
    { offlineRefusal: 'already_checked_in' },
  ]);
  expect(requests[0]!.scannedOfflineAt! <= latestScanTime).toBe(true);
});

test('a scan that fails to sync stays stored and does not block other tickets; a conflict is announced', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { backend, checkInTicket } = await launchApp();
  await setOnline(backend, false);
  await openScanner();
  await detectCode(ticket);
  await detectCode(guestTicket);
  await expectVerdict(/^Checked inGuest of Defne/);
  checkInTicket.mockImplementation(({ qrText }) =>
    qrText === buildQrText(ticket)
      ? Promise.reject(createFirebaseError('functions/internal'))
      : { result: 'invalid_status', reason: 'refunded' },
  );

  await setOnline(backend, true);

  expect(await screen.findByText(/has a conflict/)).toBeOnTheScreen();
  expect(await screen.findByText(/1 scan waiting to sync/)).toBeOnTheScreen();
  warn.mockRestore();
});

test('a scan that cannot be stored is not shown as a check-in', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { backend } = await launchApp();
  await setOnline(backend, false);
  await openScanner();
  await waitFor(() => expect(queryCamera()).not.toBeNull());

  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  await detectCode(ticket);
  await expectVerdict(/^Not checked in/);
  expect(unsyncedActions.getValue()).toEqual([]);

  const action = { type: 'undo', eventId: event.id, ticketId: 'another-ticket', scanId: null } as const;
  await act(() => unsyncedActions.setValue(Array(MAX_UNSYNCED_ACTION_COUNT).fill(action)));
  await detectCode(guestTicket);
  await expectVerdict(/^Not checked in5,000 scans are waiting/);
  warn.mockRestore();
});

test('an update adds new tickets, and does not revert a check-in made during its request', async () => {
  const { getChanges, getPage } = await launchApp();
  let resolveChanges = (_changes: object) => {};
  getChanges.mockReturnValueOnce(new Promise((resolve) => (resolveChanges = resolve)));
  await openScanner();
  await detectCode(ticket);
  await expectVerdict(/^Checked in/);

  await act(async () => resolveChanges({ guestRows: [ticket, unlistedTicket].map(createRow), syncCursor }));

  expect(await screen.findByText('1 of 4 arrived')).toBeOnTheScreen();
  expect(getPage).toHaveBeenCalledTimes(2);
});

async function listGuestListKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes('guestLists/'));
}

test('the list shows its age, and is removed after its event, but not while offline', async () => {
  const { backend } = await launchApp();
  await setOnline(backend, false);
  const endedEvent = { ...event, endsAt: new Date(0) };
  const info = { ...findGuestListInfo(event.id)!, syncedAt: new Date(Date.now() - 2.5 * 3_600_000) };
  await act(() => storeGuestListInfo({ ...info, eventEndsAt: endedEvent.endsAt }));
  await act(() => doorEvents.setValue([endedEvent]));
  backend.setDocuments(eventCollection, [endedEvent]);

  await restartApp(backend);
  expect(await screen.findByText('Guest list updated 2 hours ago')).toBeOnTheScreen();

  await setOnline(backend, true);
  await waitFor(async () => expect(await listGuestListKeys()).toEqual([]));
});

test.each([{ role: 'member' }, { status: 'suspended' }] as const)(
  'the list is erased when the admin gets %o',
  async (change) => {
    const { backend } = await launchApp();
    expect(await listGuestListKeys()).not.toEqual([]);
    await act(async () => backend.setDocuments(memberCollection, [{ ...admin, ...change }]));
    await waitFor(async () => expect(await listGuestListKeys()).toEqual([]));
  },
);

test('the camera follows its permission, the torch button, a failure and the lock', async () => {
  mockPermission.getMethod.mockResolvedValueOnce({
    status: 'undetermined',
    granted: false,
    canAskAgain: true,
  });
  mockPermission.requestMethod.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: false });
  await launchApp();
  await openScanner();

  fireEvent.press(await screen.findByRole('button', { name: 'Turn on camera' }));
  await screen.findByText('Camera access is off');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Open Settings' })));
  expect(openSettings).toHaveBeenCalled();
  await setAppState('background');
  await setAppState('active');

  fireEvent.press(screen.getByRole('button', { name: 'Turn torch on' }));
  expect(queryCamera()).toHaveProp('enableTorch', true);
  act(() => queryCamera()!.props.onMountError());
  expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(queryCamera()).not.toBeNull();
  await act(async () => useSessionStore.setState({ isLocked: true }));
  expect(queryCamera()).toBeNull();
});

test('the dashboard shows the figures, shares the export, and leads to the guest list and the scan log', async () => {
  const { backend, checkInTicket } = await launchApp();
  backend.mockCallable(exportGuestListContract, ({ delimiter }) => ({ csvText: `Çağla${delimiter}Şen` }));
  backend.mockCallable(getEventStatisticsContract, () => ({
    checkedInCount: 1,
    conflictCount: 1,
    revenueMinor: 375_000,
    refundCount: 1,
    arrivalBuckets: [{ start: ARRIVAL_TIME, end: '2027-01-14T16:29:00Z', arrivalCount: 1 }],
  }));
  const conflict = {
    outcome: 'transferred',
    category: 'conflict',
    scannedAt: ARRIVAL_TIME,
    expiresAt: ARRIVAL_TIME,
  };
  act(() =>
    backend.setDocuments(scanCollection, [
      scanSchema.parse({ id: 'scan', eventId: event.id, actorId: admin.id, ...conflict }),
    ]),
  );

  act(() => openScreen('EventDetail', { eventId: event.id }));
  fireEvent.press(await screen.findByText('Dashboard'));
  expect(await screen.findByText('₺3,750')).toBeOnTheScreen();
  expect(screen.getByText('1 conflict')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Export' }));
  await act(async () => fireEvent.press(screen.getByText('Excel in Turkish')));
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Winter-Gala\.csv$/), {
    mimeType: 'text/csv',
  });
  expect(await new File(jest.mocked(shareAsync).mock.calls[0]![0]).text()).toBe('Çağla;Şen');

  fireEvent.press(screen.getByText('Guest list'));
  fireEvent.press(await screen.findByRole('button', { name: 'Check in Defne, K7M 4QX' }));
  expect(
    await screen.findByRole('button', { name: 'Undo check-in of Defne, K7M 4QX, at 19:24' }),
  ).toBeOnTheScreen();
  expect(checkInTicket).toHaveBeenCalledWith(expect.objectContaining({ ticketId: ticket.id }));
  expect(screen.getByText('Suspended')).toBeOnTheScreen();
  const rowsWithoutCrown = screen
    .getAllByTestId('guest-row')
    .filter((row) => !within(row).queryByTestId('vip-crown', { includeHiddenElements: true }));
  expect(rowsWithoutCrown).toHaveLength(1);
  expect(rowsWithoutCrown[0]).toHaveTextContent(/Guest of Defne/);

  fireEvent.press(screen.getByRole('button', { name: 'Scan log' }));
  await screen.findByText(/^Scanned by Leyla/);
  expect(screen.getByTestId('scan-row')).toHaveTextContent(/^Ticket transferred19:24.*Conflict/);
});

test('a standard member sees no door and downloads no guest list', async () => {
  const backend = createBackend(holder);
  backend.setDocuments(eventCollection, [event]);
  const getPage = backend.mockCallable(getGuestListPageContract);
  await renderApp(backend);
  await screen.findByText('Winter Gala');
  expect(screen.queryByText(/^Door/)).toBeNull();

  fireEvent.press(screen.getByText('Winter Gala'));

  await screen.findByText(event.address);
  expect(screen.queryByText('Dashboard')).toBeNull();
  expect(getPage).not.toHaveBeenCalled();
});
