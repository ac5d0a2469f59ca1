import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { AppProps } from '@/createApp';
import { createLauncher } from '@/createLauncher';
import { lockPreference } from '@/features/lock';
import { en } from '@/i18n/en';
import { useConnectionStore } from '@/lib/connection';
import { changeLocale } from '@/lib/locale';
import { openScreen, openTab } from '@/lib/routes/navigation';
import { signOut } from '@/lib/session/sessionActions';
import { writeEntry } from '@/lib/storage/deviceStorage';
import { buildEvent, buildMember } from '@dev/seed/factories';
import { getEventStatisticsContract } from '@domain/dashboard/contracts';
import { eventCollection } from '@domain/events/event';
import { memberCollection, type Member } from '@domain/members/member';
import { formatMemberNumber } from '@domain/members/memberNumber';
import { updateProfileContract } from '@domain/profile/contracts';
import { setAppState } from '@test/native/device';
import { pressButton } from '@test/native/pressButton';
import { mountApp, renderApp, restartApp } from '@test/native/renderApp';
import { createSampleClub, SAMPLE_IDS } from '@test/native/sampleClub';
import { resetStores } from '@test/native/stores';

jest.mock('@/platform/appSwitcher', () => ({ setAppSwitcherProtection: async () => undefined }));

const TICKET_REFERENCE = /K7M 4QX/;
const storage = jest.mocked(AsyncStorage);
const readItems = storage.multiGet.getMockImplementation()!;
const writeItems = storage.multiSet.getMockImplementation()!;
const logWarning = jest.spyOn(console, 'warn').mockImplementation();

/** As on Android, one unreadable key fails every read that includes it. */
function failReadsOf(keyPattern: RegExp) {
  storage.multiGet.mockImplementation((keys) =>
    keys.some((key) => keyPattern.test(key))
      ? Promise.reject(new Error('Row too big to fit into CursorWindow'))
      : readItems(keys),
  );
}

function restoreStorage() {
  storage.multiGet.mockImplementation(readItems);
  storage.multiSet.mockImplementation(writeItems);
}

async function serializeStorage() {
  return JSON.stringify(await storage.multiGet(await storage.getAllKeys()));
}

async function launchAs(overrides: Partial<Member> = {}) {
  const member = buildMember(overrides);
  const backend = createSampleClub(member);
  await renderApp(backend);
  await screen.findAllByText('Winter Gala');
  const updateMember = (fields: Partial<Member>) =>
    act(async () => backend.setDocuments(memberCollection, [{ ...member, ...fields }]));
  return { backend, updateMember };
}

afterEach(restoreStorage);

test('a recreated Android activity reuses the loaded app and shows no stale launch ticket', async () => {
  const { backend } = await launchAs();
  await act(async () =>
    backend.setDocuments(eventCollection, [buildEvent({ id: SAMPLE_IDS.eventId, startsAt: new Date() })]),
  );
  screen.unmount();
  const App = ({ placeholder }: AppProps) => <View testID="app">{placeholder}</View>;
  const loadApp = jest.fn(async () => App);
  const Launcher = createLauncher(loadApp);
  render(<Launcher />);
  await screen.findByTestId('app');
  expect(screen.getByText(TICKET_REFERENCE, { includeHiddenElements: true })).toBeOnTheScreen();

  screen.unmount();
  render(<Launcher />);
  await screen.findByTestId('app');
  expect(screen.queryByText(TICKET_REFERENCE, { includeHiddenElements: true })).toBeNull();
  expect(loadApp).toHaveBeenCalledTimes(1);
});

describe('device storage', () => {
  test('an unreadable cache entry is discarded, and the Wallet still opens offline', async () => {
    const { backend } = await launchAs();
    failReadsOf(/\/results\//);
    act(() => backend.setReachable(false));
    await restartApp(backend);
    await act(async () => openTab('Wallet'));

    expect(await screen.findByText(TICKET_REFERENCE)).toBeOnTheScreen();
    expect(await storage.getAllKeys()).not.toContainEqual(expect.stringContaining('/results/'));
  });

  test('an unreadable lock setting keeps the app closed until a retry reads it', async () => {
    const { backend } = await launchAs();
    screen.unmount();
    await lockPreference.setValue(true);
    failReadsOf(/isLockEnabled/);
    resetStores();
    jest.mocked(backend.subscribeToAuth).mockClear();
    mountApp(backend, { biometrics: { authenticateUser: async () => 'cancel' } });

    expect(await screen.findByText(en.common.errors.storageTitle)).toBeOnTheScreen();
    expect(backend.subscribeToAuth).not.toHaveBeenCalled();
    restoreStorage();
    await pressButton(en.common.retry);
    expect(await screen.findByText(en.lock.title)).toBeOnTheScreen();
  });

  test('a font failure keeps the session', async () => {
    const { backend } = await launchAs();
    jest.spyOn(require('expo-font'), 'loadAsync').mockRejectedValueOnce(new Error('Font file is missing'));
    act(() => backend.setReachable(false));
    await restartApp(backend);

    expect(await screen.findByText('Winter Gala')).toBeOnTheScreen();
    expect(logWarning).toHaveBeenCalledWith('Loading fonts failed.', expect.any(Error));
  });

  test('an entry that Android could not read back is not written', async () => {
    await expect(writeEntry('cache/large', 'ş'.repeat(1_000_000))).rejects.toThrow('has 2000002 bytes');
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('listeners and polled values still reach the screen while the storage is full', async () => {
    storage.multiSet.mockRejectedValue(new Error('database or disk is full'));
    await launchAs({ role: 'admin' });
    await act(async () => openTab('Wallet'));
    expect(await screen.findByText(TICKET_REFERENCE)).toBeOnTheScreen();
    await act(async () => openScreen('EventDashboard', { eventId: SAMPLE_IDS.eventId }));
    expect(await screen.findByText('₺1,250')).toBeOnTheScreen();
  });
});

describe('session', () => {
  test.each([{ role: 'member' }, { status: 'suspended' }] as const)(
    'an admin who gets %j loses the admin screens and their cached data',
    async (fields) => {
      const { updateMember } = await launchAs({ role: 'admin' });
      await act(async () => openScreen('MemberDetail', { memberId: SAMPLE_IDS.memberId }));
      await screen.findByText('elif@example.com');
      expect(await serializeStorage()).toContain('elif@example.com');

      await updateMember(fields);
      expect(screen.queryByText('elif@example.com')).toBeNull();
      expect(await serializeStorage()).not.toContain('elif@example.com');
    },
  );

  test('a response that arrives after a member switch is not cached for the next member', async () => {
    const { backend } = await launchAs({ id: 'leyla', role: 'admin' });
    const { eventId, memberId } = SAMPLE_IDS;
    const statistics = await backend.callFunction(getEventStatisticsContract.name, { eventId });
    let sendResponse!: (response: unknown) => void;
    backend.mockCallable(
      getEventStatisticsContract,
      () => new Promise((resolve) => (sendResponse = resolve)),
    );
    await act(async () => openScreen('EventDashboard', { eventId }));

    await act(signOut);
    await act(() => backend.signInWithToken(memberId));
    await screen.findByLabelText('Elif, open profile');
    await act(async () => sendResponse(statistics));
    expect(await serializeStorage()).not.toMatch(/getEventStatistics|cache\/leyla/);
  });

  test('the later of two language choices wins while the first is still in flight', async () => {
    const { backend, updateMember } = await launchAs();
    const updateProfile = backend.mockCallable(updateProfileContract);
    await act(async () => changeLocale('tr'));
    await act(async () => changeLocale('en'));
    await updateMember({ locale: 'tr' });

    expect(screen.getByRole('tab', { name: 'Wallet' })).toBeOnTheScreen();
    expect(updateProfile.mock.calls).toEqual([[{ locale: 'tr' }], [{ locale: 'en' }]]);
  });
});

describe('returning to the foreground', () => {
  test('picks up a network change that happened while the app was suspended', async () => {
    await launchAs();
    await setAppState('background');
    act(() => useConnectionStore.setState({ hasNetwork: false }));
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
    await setAppState('active');
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });

  test('reconnects a dropped stream at once', async () => {
    const { backend } = await launchAs();
    await setAppState('background');
    act(() => backend.setReachable(false));
    await setAppState('active');
    expect(backend.resetConnection).toHaveBeenCalledTimes(1);
  });
});

describe('shared components', () => {
  test('a screen that throws offers Back and a retry, and the other screens keep working', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    await launchAs();
    const formatNumber = jest
      .spyOn(require('@domain/members/memberNumber'), 'formatMemberNumber')
      .mockImplementation(() => {
        throw new Error('Rendering fault');
      });
    await act(async () => openScreen('NewConversation'));
    await screen.findByText(en.common.errors.crashMessage);
    expect(logWarning).toHaveBeenCalledWith('Rendering failed.', new Error('Rendering fault'));
    await pressButton(en.common.back);
    expect(screen.getByText('Winter Gala')).toBeOnTheScreen();

    await act(async () => openScreen('NewConversation'));
    await screen.findByText(en.common.errors.crashMessage);
    formatNumber.mockRestore();
    await pressButton(en.common.retry);
    expect(await screen.findByText('Elif')).toBeOnTheScreen();
    logError.mockRestore();
  });

  test('a picker row shows the member number without adding it to its name', async () => {
    await launchAs();
    await act(async () => openScreen('NewConversation'));
    const memberNumber = `No. ${formatMemberNumber('nil')}`;
    expect(await screen.findByText(memberNumber)).toBeOnTheScreen();
    expect(screen.getByHintText(memberNumber)).toHaveAccessibleName('Nil');
  });

  test('the top bar shows a crown only while the member is a VIP', async () => {
    const { updateMember } = await launchAs({ tier: 'vip' });
    expect(screen.queryAllByTestId('vip-crown', { includeHiddenElements: true })).toHaveLength(1);
    await updateMember({ tier: 'standard', vipExpiresAt: null });
    expect(screen.queryAllByTestId('vip-crown', { includeHiddenElements: true })).toHaveLength(0);
  });
});
