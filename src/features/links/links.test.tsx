import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getInstallReferrerAsync } from 'expo-application';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Linking, Platform, Share } from 'react-native';

import { isSystemPromptActive } from '@/lib/systemPrompt';
import { buildEvent, buildMember } from '@dev/seed/factories';
import { eventCollection } from '@domain/events/event';
import { getInvitationContract } from '@domain/links/contracts';
import { memberCollection, type Member } from '@domain/members/member';
import { createBackend, renderApp, restartApp, TEST_SETTINGS } from '@test/native/renderApp';

import { pendingInvitation } from '.';

jest.mock('expo-application', () => ({ getInstallReferrerAsync: jest.fn() }));
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn(async () => true) }));

const event = buildEvent({ id: 'gala', title: 'Winter Gala' });
const EVENT_LINK = `${TEST_SETTINGS.linkOrigin}/event/gala?ref=H7RK29MD`;

function createClubBackend(member: Member | null) {
  const backend = createBackend(member);
  backend.setDocuments(eventCollection, [event]);
  backend.mockCallable(getInvitationContract, () => ({ inviterName: 'Defne', event }));
  return backend;
}

async function receiveUrl(url: string) {
  await act(async () =>
    jest.mocked(Linking.addEventListener).mock.calls.forEach(([, listener]) => listener({ url })),
  );
}

beforeEach(() => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(getInstallReferrerAsync).mockResolvedValue('utm_medium=organic');
});

test.each([EVENT_LINK, 'app://event/gala?ref=H7RK29MD', 'mimoza://event/gala'])(
  'a launch from %s opens the event, and Back leads to the Events tab',
  async (url) => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
    await renderApp(createClubBackend(buildMember()));
    expect(await screen.findByText(event.address)).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    expect(await screen.findByRole('heading', { name: 'Events' })).toBeOnTheScreen();
  },
);

test('a link to an unknown event shows "Event not found" in the running app', async () => {
  await renderApp(createClubBackend(buildMember()));
  await receiveUrl('app://event/unknown');

  expect(await screen.findByText('Event not found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('a pending member sees the invitation, and the event once after a restart and approval', async () => {
  const member = buildMember({ status: 'pending' });
  const backend = createClubBackend(member);
  await renderApp(backend);
  await screen.findByText('Waiting for approval');
  await receiveUrl(EVENT_LINK);
  expect(await screen.findByText('Defne invites you')).toBeOnTheScreen();
  expect(screen.queryByText('Apply to join')).toBeNull();

  await restartApp(backend);
  await act(async () => backend.setDocuments(memberCollection, [{ ...member, status: 'active' }]));
  expect(await screen.findByText(event.address)).toBeOnTheScreen();
  expect(pendingInvitation.getValue()).toBeNull();

  await restartApp(backend);
  expect(await screen.findByRole('heading', { name: 'Events' })).toBeOnTheScreen();
});

test('a later link without a code keeps the first inviter', async () => {
  await renderApp(createClubBackend(null));
  await receiveUrl('mimoza://join?ref=h7rk29md');
  await receiveUrl('app://event/gala');

  expect(await screen.findByText('H7RK29MD')).toBeOnTheScreen();
  expect(pendingInvitation.getValue()).toEqual({ referralCode: 'H7RK29MD', eventId: 'gala' });
});

if (Platform.OS === 'android') {
  test('the install referrer opens the invitation at the first launch only', async () => {
    jest.mocked(getInstallReferrerAsync).mockResolvedValue('ref=H7RK29MD&event=gala');
    const backend = createClubBackend(null);
    await renderApp(backend);
    expect(await screen.findByText('Winter Gala')).toBeOnTheScreen();

    await restartApp(backend);
    expect(await screen.findByRole('button', { name: 'See your invitation' })).toBeOnTheScreen();
    expect(getInstallReferrerAsync).toHaveBeenCalledTimes(1);
  });
} else {
  test('"Paste invite" reads the clipboard only on a tap, and explains when it has no invitation', async () => {
    jest.mocked(getStringAsync).mockResolvedValueOnce('').mockResolvedValueOnce(`Come along!\n${EVENT_LINK}`);
    await renderApp(createClubBackend(null));
    expect(getStringAsync).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Paste invite' }));
    expect(await screen.findByText(/^No invite found/)).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Paste invite' }));
    expect(await screen.findByText('Winter Gala')).toBeOnTheScreen();
  });
}

test('Share sends the HTTPS link with her code, and does not trigger the lock', async () => {
  let isPromptActiveAtBackground: boolean | undefined;
  const share = jest.spyOn(Share, 'share').mockImplementation(async () => {
    const sheetOpening = new Promise((resolve) => setTimeout(resolve)).then(() => {
      isPromptActiveAtBackground = isSystemPromptActive();
    });
    // Android resolves without waiting for its chooser.
    if (Platform.OS === 'ios') await sheetOpening;
    return { action: 'sharedAction' };
  });
  await renderApp(createClubBackend(buildMember({ referralCode: 'H7RK29MD' })));
  fireEvent.press(await screen.findByText('Winter Gala'));
  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  await waitFor(() => expect(isPromptActiveAtBackground).toBe(true));
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(`\n${EVENT_LINK}`) });
  await waitFor(() => expect(isSystemPromptActive()).toBe(false));
});

test('Profile shows and copies her code, and opens the legal pages', async () => {
  await renderApp(createClubBackend(buildMember({ referralCode: 'H7RK29MD', referralCount: 1 })));
  fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  expect(await screen.findByText('Your invite code · 1 friend joined')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Copy invite code' }));
  await screen.findByText('Copied');
  expect(setStringAsync).toHaveBeenCalledWith('H7RK29MD');

  fireEvent.press(screen.getByText('Privacy policy'));
  expect(await screen.findByText('What we keep')).toBeOnTheScreen();
});
