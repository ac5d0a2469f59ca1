import { act, fireEvent, screen } from '@testing-library/react-native';
import { getInitialURL } from 'expo-linking';
import { create, get, isSupported } from 'react-native-passkeys';

import { pendingInvitation } from '@/features/links';
import { openScreen } from '@/lib/routes/navigation';
import { buildMember } from '@dev/seed/factories';
import {
  createMemberContract,
  redeemRecoveryLinkContract,
  requestEmailCodeContract,
  requestRecoveryContract,
  setPasswordContract,
  verifyEmailCodeContract,
} from '@domain/auth/contracts';
import { memberCollection, type Member } from '@domain/members/member';
import {
  finishPasskeyRegistrationContract,
  finishPasskeySignInContract,
  listPasskeysContract,
  startPasskeyRegistrationContract,
  startPasskeySignInContract,
} from '@domain/passkeys/contracts';
import { setNetworkConnected } from '@test/native/device';
import { createFirebaseError, createRefusalResponse } from '@test/native/FakeBackend';
import { createBackend, renderApp } from '@test/native/renderApp';

jest.mock('react-native-passkeys', () => ({
  isSupported: jest.fn(() => true),
  create: jest.fn(),
  get: jest.fn(),
}));
jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(async () => null),
  addEventListener: () => ({ remove: () => undefined }),
}));

const EMAIL = 'selin@example.com';
const CHALLENGE = 'Y2hhbGxlbmdl';

function setUpGuest(overrides: Partial<Member> = {}) {
  const member = buildMember({ email: EMAIL, ...overrides });
  const backend = createBackend(member);
  backend.setUser(null);
  backend.mockCallable(requestEmailCodeContract);
  const listPasskeys = backend.mockCallable(listPasskeysContract, () => ({ passkeys: [] }));
  return {
    member,
    backend,
    listPasskeys,
    createGrant: () => ({ customToken: member.id, memberId: member.id }),
  };
}

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function expectSignedIn() {
  expect(await screen.findByLabelText('Selin, open profile')).toBeOnTheScreen();
}

test('recovers an account with an autofilled code, then offers a passkey', async () => {
  const { backend, createGrant } = setUpGuest();
  const requestRecovery = backend.mockCallable(requestRecoveryContract);
  const verifyEmailCode = backend.mockCallable(verifyEmailCodeContract, createGrant);
  await renderApp(backend);

  await fillField('Email', ' SELİN@example.com');
  await pressButton('Can’t sign in');
  await pressButton('Send recovery email');
  expect(await screen.findByLabelText('6-digit code')).toHaveProp('autoComplete', 'one-time-code');
  await fillField('6-digit code', '012 345');

  await pressButton('Not now');
  await expectSignedIn();
  expect(requestRecovery).toHaveBeenCalledWith({ email: EMAIL, locale: 'en' });
  expect(verifyEmailCode.mock.calls).toMatchObject([[{ email: EMAIL, code: '012345' }]]);
});

test('redeems a recovery link that launched the app only after a tap', async () => {
  const { backend, createGrant } = setUpGuest();
  const redeemRecoveryLink = backend.mockCallable(redeemRecoveryLinkContract, createGrant);
  jest.mocked(getInitialURL).mockResolvedValue('mimoza://recover#abc123');
  await renderApp(backend);
  jest.mocked(getInitialURL).mockResolvedValue(null);
  await screen.findByText('Recover your account');
  expect(redeemRecoveryLink).not.toHaveBeenCalled();

  await pressButton('Sign in');

  await expectSignedIn();
  expect(redeemRecoveryLink.mock.calls).toMatchObject([[{ token: 'abc123' }]]);
});

test('sends the pending invitation with the application', async () => {
  const { backend, createGrant } = setUpGuest({ status: 'pending' });
  const createMember = backend.mockCallable(createMemberContract, createGrant);
  await renderApp(backend);
  await pressButton(/Apply to join/);
  await act(() => pendingInvitation.setValue({ referralCode: 'H7RK29MD', eventId: 'gala' }));

  expect(await screen.findByLabelText('Invite code (optional)')).toHaveDisplayValue('H7RK29MD');
  await fillField('First name', 'Selin');
  await fillField('Email', EMAIL);
  for (const checkbox of screen.getAllByRole('checkbox')) fireEvent.press(checkbox);
  await pressButton('Continue');
  await fillField('6-digit code', '012345');

  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  expect(createMember.mock.calls).toMatchObject([
    [{ email: EMAIL, referralCode: 'H7RK29MD', eventId: 'gala' }],
  ]);
});

test('translates Auth’s throttling, and signs in with a password', async () => {
  const { backend } = setUpGuest();
  backend.signInWithPassword.mockRejectedValueOnce(createFirebaseError('auth/too-many-requests'));
  await renderApp(backend);
  await pressButton('Use my password');
  await fillField('Email', EMAIL);
  await fillField('Password', 'ferry lilac umbrella');

  await pressButton('Sign in');
  expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
  await pressButton('Sign in');
  await expectSignedIn();
});

test('disables sign-in while offline', async () => {
  await renderApp(setUpGuest().backend);
  await setNetworkConnected(false);
  expect(screen.getByText('Offline · connect to continue')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Email me a code' })).toBeDisabled();
});

test('repeats an action after she has confirmed an old sign-in', async () => {
  const { member, backend, createGrant } = setUpGuest();
  backend.setUser(member.id);
  backend.mockCallable(verifyEmailCodeContract, createGrant);
  const setPassword = backend.mockCallable(setPasswordContract, () => ({
    ...createGrant(),
    sessionsValidSince: new Date(),
  }));
  setPassword.mockRejectedValueOnce(createRefusalResponse('recent_sign_in_required') as never);
  await renderApp(backend);
  await expectSignedIn();
  act(() => openScreen('Password'));

  await fillField('New password', 'ferry lilac umbrella');
  await pressButton('Save password');
  await pressButton('Email me a code');
  await fillField('6-digit code', '012345');

  expect(await screen.findByText('Password saved')).toBeOnTheScreen();
  expect(setPassword.mock.calls).toEqual(Array(2).fill([{ password: 'ferry lilac umbrella' }]));
  expect(backend.signOut).not.toHaveBeenCalled();
});

test('stays signed in after her own password change, and signs out after another device’s', async () => {
  const { member, backend, createGrant } = setUpGuest();
  function revokeSessions(sessionsValidSince: Date) {
    backend.setDocuments(memberCollection, [{ ...member, sessionsValidSince }]);
    return { ...createGrant(), sessionsValidSince };
  }
  backend.setUser(member.id);
  backend.mockCallable(setPasswordContract, () => revokeSessions(new Date('2027-01-01')));
  await renderApp(backend);
  await expectSignedIn();
  act(() => openScreen('Password'));
  await fillField('New password', 'ferry lilac umbrella');
  await pressButton('Save password');
  expect(await screen.findByText('Password saved')).toBeOnTheScreen();
  expect(backend.signOut).not.toHaveBeenCalled();

  await act(async () => revokeSessions(new Date('2027-01-02')));

  expect(await screen.findByText(/^Your password was changed/)).toBeOnTheScreen();
  expect(backend.signOut).toHaveBeenCalledTimes(1);
});

test('explains each native passkey failure, then signs in with an assertion', async () => {
  const { backend, createGrant } = setUpGuest();
  backend.mockCallable(startPasskeySignInContract, () => ({ challenge: CHALLENGE }));
  const finishSignIn = backend.mockCallable(finishPasskeySignInContract, createGrant);
  await renderApp(backend);
  expect(isSupported).not.toHaveBeenCalled();

  for (const [code, message, expectedText] of [
    ['ERR_USER_CANCELLED', 'İşlem tamamlanamadı.', /^No passkey on this device/],
    ['ERR_BIOMETRIC', 'Biometrics must be enabled', /^Passkeys aren’t available/],
    ['Passkey Get', 'NoCredentials', /^No passkey on this device/],
    ['Passkey Get', 'NotSupported', /^Passkeys aren’t available/],
    ['Passkey Get', 'UserCancelled', /^No passkey on this device/],
  ] as const) {
    jest.mocked(get).mockRejectedValueOnce(Object.assign(new Error(message), { code }));
    await pressButton('Sign in with a passkey');
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }

  const response = { clientDataJSON: 'AAAA', authenticatorData: 'BBBB', signature: 'CCCC' };
  jest
    .mocked(get)
    .mockResolvedValueOnce({ id: 'DDDD', rawId: null, response: { ...response, userHandle: null } } as never);
  await pressButton('Sign in with a passkey');
  await expectSignedIn();
  expect(finishSignIn).toHaveBeenCalledWith({ challenge: CHALLENGE, assertion: { id: 'DDDD', response } });
});

test('adds a passkey from the Passkeys screen and lists it', async () => {
  const { member, backend, listPasskeys } = setUpGuest();
  backend.setUser(member.id);
  const options = {
    challenge: CHALLENGE,
    rp: { id: 'links.mimoza.example', name: 'Mimoza' },
    user: { id: 'EEEE', name: EMAIL, displayName: 'Selin' },
    pubKeyCredParams: [{ type: 'public-key', alg: -7 }],
  };
  backend.mockCallable(startPasskeyRegistrationContract, () => ({
    ...options,
    extensions: { credProps: true },
  }));
  backend.mockCallable(finishPasskeyRegistrationContract, ({ name }) => {
    listPasskeys.mockReturnValue({ passkeys: [{ id: 'first', name, createdAt: new Date() }] });
    return { passkeyId: 'first' };
  });
  jest.mocked(create).mockResolvedValueOnce({
    id: 'DDDD',
    response: { clientDataJSON: 'AAAA', attestationObject: 'BBBB' },
  } as never);
  await renderApp(backend);
  await expectSignedIn();
  act(() => openScreen('Passkeys'));
  await screen.findByText('No passkeys yet');

  await pressButton('Add a passkey');
  await pressButton(/^(iPhone|Android phone)/);

  expect(await screen.findByText('Edit passkey')).toBeOnTheScreen();
  expect(create).toHaveBeenCalledWith(options);
});
