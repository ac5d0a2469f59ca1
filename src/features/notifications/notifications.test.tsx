import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { navigationRef, openScreen, openTab } from '@/lib/routes/navigation';
import { signOut } from '@/lib/session/sessionActions';
import { useSessionStore } from '@/lib/session/sessionStore';
import { lockPreference } from '@/features/lock/store/lockStore';
import { buildConversation } from '@dev/seed/chatFactories';
import { buildMember } from '@dev/seed/factories';
import { buildNotification } from '@dev/seed/notifications';
import { getCapabilitiesContract } from '@domain/capabilities/contracts';
import { conversationCollection } from '@domain/chat/conversation';
import { memberCollection } from '@domain/members/member';
import {
  markNotificationReadContract,
  registerDeviceTokenContract,
  removeDeviceTokenContract,
} from '@domain/notifications/contracts';
import { notificationCollection } from '@domain/notifications/notification';
import type { PushPayload } from '@domain/notifications/push';
import { updateProfileContract } from '@domain/profile/contracts';
import { setAppState, setNetworkConnected } from '@test/native/device';
import { createRefusalResponse } from '@test/native/FakeBackend';
import {
  buildSystemNotification,
  notificationsModule,
  notificationSystem,
  receiveForegroundPush,
  resetNotificationSystem,
  rotateToken,
  tapPush,
} from '@test/native/notifications';
import { createBackend, renderApp, restartApp } from '@test/native/renderApp';

const member = buildMember();
const otherMember = buildMember();

function buildChatPush(conversationId = 'table', recipientId = member.id): PushPayload {
  const destination = { type: 'conversation', conversationId } as const;
  return {
    title: 'Elif',
    body: 'On my way',
    data: { recipientId, category: 'chat', destination, conversationId },
  };
}

function buildAccountPush(recipientId = member.id): PushPayload {
  return {
    title: 'Jobs',
    body: 'Your post was removed',
    data: { recipientId, category: 'account', destination: null, conversationId: null },
  };
}

async function launchWithPush() {
  const backend = createBackend(member);
  backend.setDocuments(memberCollection, [otherMember]);
  backend.setDocuments(
    conversationCollection,
    ['table', 'walkers'].map((id) => buildConversation({ id, participantIds: [member.id, otherMember.id] })),
  );
  backend.mockCallable(getCapabilitiesContract, () => ({
    hasPayments: true,
    hasBilling: false,
    hasPush: true,
  }));
  const registerToken = backend.mockCallable(registerDeviceTokenContract);
  const removeToken = backend.mockCallable(removeDeviceTokenContract);
  await renderApp(backend);
  await waitForListeners();
  return { backend, registerToken, removeToken };
}

const waitForListeners = () => waitFor(() => expect(notificationSystem.handler).not.toBeNull());
const getRouteName = () => navigationRef.getCurrentRoute().name;
const pressButton = async (name: string | RegExp, role = 'button') => {
  const button = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(button));
};
const expectThread = (conversationId = 'table') =>
  waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Thread', params: { conversationId } }),
  );

async function restartFromTap(backend, serviceOverrides = {}) {
  notificationSystem.lastResponse = { notification: buildSystemNotification(buildChatPush()) };
  await restartApp(backend, serviceOverrides);
  await waitForListeners();
}

beforeEach(resetNotificationSystem);

describe('registration', () => {
  test('never touches the system while the server has no sender', async () => {
    await renderApp(createBackend(member));
    act(() => openScreen('NotificationSettings'));
    expect(await screen.findByText(/aren’t available yet/)).toBeOnTheScreen();
    expect(notificationsModule.getPermissionsAsync).not.toHaveBeenCalled();
    expect(notificationsModule.addNotificationResponseReceivedListener).not.toHaveBeenCalled();
  });

  test('asks for permission only from the explanation, and creates the Android channel', async () => {
    notificationSystem.permission.granted = false;
    const { registerToken } = await launchWithPush();
    act(() => openTab('Chat'));
    await screen.findByText('Know when someone writes');
    expect(notificationsModule.requestPermissionsAsync).not.toHaveBeenCalled();
    expect(registerToken).not.toHaveBeenCalled();

    await pressButton('Notify me');
    await waitFor(() =>
      expect(registerToken.mock.calls).toEqual([[{ token: 'first-token', platform: Platform.OS }]]),
    );
    expect(screen.queryByText('Know when someone writes')).toBeNull();
    expect(notificationsModule.setNotificationChannelAsync.mock.calls[0]).toEqual(
      Platform.select({ android: ['default', { name: 'Messages and updates', importance: 6 }] }),
    );
  });

  test('explains a denial, and registers once it is lifted in Settings', async () => {
    notificationSystem.permission = { granted: false, canAskAgain: false };
    const { registerToken } = await launchWithPush();
    act(() => openScreen('NotificationSettings'));
    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();

    await setAppState('background');
    notificationSystem.permission.granted = true;
    await setAppState('active');
    await waitFor(() => expect(registerToken).toHaveBeenCalledTimes(1));
  });

  test('replaces a refreshed token', async () => {
    const { registerToken, removeToken } = await launchWithPush();
    await rotateToken('second-token');
    await waitFor(() =>
      expect(removeToken.mock.calls).toEqual([[{ memberId: member.id, token: 'first-token' }]]),
    );
    expect(registerToken.mock.calls.map(([{ token }]) => token)).toEqual(['first-token', 'second-token']);
  });

  test('removes the token at sign-out, and registers it for the next member', async () => {
    const { backend, registerToken, removeToken } = await launchWithPush();
    await act(signOut);
    expect(removeToken.mock.calls).toEqual([[{ memberId: member.id, token: 'first-token' }]]);
    await act(async () => backend.setUser(otherMember.id));
    await waitFor(() => expect(registerToken).toHaveBeenCalledTimes(2));
  });

  test('revokes the token at an offline sign-out, and removes it after a restart online', async () => {
    const { backend, removeToken } = await launchWithPush();
    await setNetworkConnected(false);
    await act(signOut);
    expect(notificationsModule.unregisterForNotificationsAsync).toHaveBeenCalled();
    expect(removeToken).not.toHaveBeenCalled();

    screen.unmount();
    await setNetworkConnected(true);
    await restartApp(backend);
    await waitFor(() =>
      expect(removeToken).toHaveBeenCalledWith({ memberId: member.id, token: 'first-token' }),
    );
  });
});

describe('a tap', () => {
  test('from the background opens the thread, and Back leads to the conversation list', async () => {
    await launchWithPush();
    await setAppState('background');
    await tapPush(buildChatPush());
    await setAppState('active');
    await expectThread();
    await pressButton('Back');
    expect(getRouteName()).toBe('Chat');
  });

  test('launches the app offline into the thread', async () => {
    const { backend } = await launchWithPush();
    act(() => backend.setReachable(false));
    await setNetworkConnected(false);
    await restartFromTap(backend);
    await expectThread();
  });

  test('while terminated and locked opens the thread after unlock, and not at the next launch', async () => {
    const { backend } = await launchWithPush();
    let answerPrompt;
    const authenticateUser = jest.fn(() => new Promise((resolve) => (answerPrompt = resolve)));
    const services = { biometrics: { checkAvailability: async () => true, authenticateUser } };
    screen.unmount();
    await lockPreference.setValue(true);

    for (const expectedRouteName of ['Thread', 'Events']) {
      authenticateUser.mockClear();
      await restartFromTap(backend, services);
      await waitFor(() => expect(authenticateUser).toHaveBeenCalled());
      expect(navigationRef.isReady() && getRouteName()).not.toBe('Thread');
      await act(async () => answerPrompt('success'));
      await waitFor(() => expect(getRouteName()).toBe(expectedRouteName));
      expect(useSessionStore.getState().isLocked).toBe(false);
    }
  });

  test('while signed out opens the thread after sign-in', async () => {
    const { backend } = await launchWithPush();
    await act(signOut);
    await restartFromTap(backend);
    expect(getRouteName()).toBe('Welcome');
    await act(async () => backend.setUser(member.id));
    await expectThread();
  });

  test('on another account’s push opens nothing and says why', async () => {
    await launchWithPush();
    await tapPush(buildChatPush('table', otherMember.id));
    expect(await screen.findByText('That notification was for another account.')).toBeOnTheScreen();
    expect(getRouteName()).toBe('Events');
  });

  test('is ignored without valid data, and opens the inbox without a destination', async () => {
    await launchWithPush();
    await tapPush({ ...buildChatPush(), data: null }, 'malformed');
    expect(getRouteName()).toBe('Events');
    await tapPush(buildAccountPush());
    await waitFor(() => expect(getRouteName()).toBe('Inbox'));
  });
});

describe('a push in the foreground', () => {
  const HIDDEN_PRESENTATION = { shouldShowBanner: false, shouldShowList: false, shouldPlaySound: false };

  test('raises a banner that opens its destination', async () => {
    await launchWithPush();
    expect(await receiveForegroundPush(buildAccountPush())).toMatchObject(HIDDEN_PRESENTATION);
    await pressButton(/Your post was removed/);
    await waitFor(() => expect(getRouteName()).toBe('Inbox'));
  });

  test('adds no second banner to a chat message, and is listed while the app is inactive', async () => {
    await launchWithPush();
    expect(await receiveForegroundPush(buildChatPush())).toMatchObject(HIDDEN_PRESENTATION);
    expect(screen.queryByTestId('notification-banner')).toBeNull();
    await setAppState('inactive');
    expect(await receiveForegroundPush(buildChatPush())).toMatchObject({ shouldShowList: true });
  });

  test('raises no banner for another account or while locked', async () => {
    await launchWithPush();
    await receiveForegroundPush(buildAccountPush(otherMember.id));
    expect(screen.queryByTestId('notification-banner')).toBeNull();

    await receiveForegroundPush(buildAccountPush());
    act(() => useSessionStore.setState({ isLocked: true }));
    expect(await receiveForegroundPush(buildAccountPush())).toMatchObject({
      shouldShowBanner: false,
      shouldShowList: true,
    });
    expect(screen.queryByTestId('notification-banner', { includeHiddenElements: true })).toBeNull();
  });
});

test('opening a thread dismisses its listed pushes only', async () => {
  await launchWithPush();
  notificationSystem.presentedNotifications = ['table', 'walkers'].map((id) =>
    buildSystemNotification(buildChatPush(id), id),
  );
  await act(async () => openScreen('Thread', { conversationId: 'table' }));
  expect(notificationsModule.dismissNotificationAsync.mock.calls).toEqual([['table']]);
});

test('the bell counts unread entries, and an entry is marked read and opened', async () => {
  const backend = createBackend(member);
  const entries = Array.from({ length: 12 }, () =>
    buildNotification(member.id, { destination: { type: 'event', eventId: 'gala' }, createdAt: new Date(0) }),
  );
  backend.setDocuments(notificationCollection, entries);
  const markRead = backend.mockCallable(markNotificationReadContract);
  await renderApp(backend);

  await pressButton('Notifications, 9+ new');
  fireEvent.press((await screen.findAllByText('Reminder'))[0]);
  await waitFor(() => expect(getRouteName()).toBe('EventDetail'));
  expect(markRead).toHaveBeenCalledWith({ notificationId: entries[0].id });
});

test('a setting changed during a save is sent after it, and a failed save reverts', async () => {
  const backend = createBackend(member);
  let finishSave;
  const updateProfile = backend
    .mockCallable(updateProfileContract, () => Promise.reject(createRefusalResponse('member_not_active')))
    .mockReturnValueOnce(new Promise((resolve) => (finishSave = resolve)));
  await renderApp(backend);
  act(() => openScreen('NotificationSettings'));

  for (const mailSwitch of await screen.findAllByRole('switch', { name: /Email/ }))
    await act(async () => fireEvent.press(mailSwitch));
  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
  await act(async () => finishSave({}));

  expect(await screen.findAllByRole('switch', { name: /Email/, checked: true })).toHaveLength(2);
  expect(updateProfile).toHaveBeenLastCalledWith({
    notificationSettings: expect.objectContaining({ eventsMail: false, rafflesMail: false }),
  });
});
