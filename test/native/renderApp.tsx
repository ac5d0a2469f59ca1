import { act, render, screen, waitFor } from '@testing-library/react-native';

import { createApp } from '@/createApp';
import { createServices } from '@/createServices';
import type { AppServices } from '@/lib/services';
import { getCapabilitiesContract } from '@domain/capabilities/contracts';
import { createProfile, memberCollection, profileCollection, type Member } from '@domain/members/member';
import { listPasskeysContract } from '@domain/passkeys/contracts';
import { updateProfileContract } from '@domain/profile/contracts';

import { FakeBackend } from './FakeBackend';
import { resetStores } from './stores';

export const TEST_SETTINGS = {
  linkOrigin: 'https://links.mimoza.example',
  functionsOrigin: 'https://functions.mimoza.example',
  supportEmail: 'hello@mimoza.example',
};

/** A backend on which `member` is signed in; `null` is a guest. */
export function createBackend(member: Member | null) {
  const backend = new FakeBackend(member?.id);
  if (member !== null) {
    backend.setDocuments(memberCollection, [member]);
    backend.setDocuments(profileCollection, [createProfile(member)]);
  }
  backend.mockCallable(getCapabilitiesContract, () => ({
    hasPayments: true,
    hasBilling: true,
    hasPush: false,
  }));
  backend.mockCallable(updateProfileContract);
  backend.mockCallable(listPasskeysContract, () => ({ passkeys: [] }));
  return backend;
}

export function mountApp(backend: FakeBackend, serviceOverrides: Partial<AppServices> = {}) {
  const App = createApp({ ...createServices(backend, TEST_SETTINGS), ...serviceOverrides });
  render(<App />);
}

/** Launches the whole app with its production services on `backend`, and waits until it has connected. */
export async function renderApp(backend: FakeBackend, serviceOverrides: Partial<AppServices> = {}) {
  const subscribeToAuth = jest.spyOn(backend, 'subscribeToAuth').mockClear();
  mountApp(backend, serviceOverrides);
  await waitFor(() => expect(subscribeToAuth).toHaveBeenCalled(), { timeout: 120_000 });
  await act(async () => undefined);
}

/** Terminates the app and launches it again with the same device storage. */
export async function restartApp(backend: FakeBackend, serviceOverrides: Partial<AppServices> = {}) {
  screen.unmount();
  resetStores();
  await renderApp(backend, serviceOverrides);
}
