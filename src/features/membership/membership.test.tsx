import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { shareFile } from '@/platform/shareFile';
import { buildMember } from '@dev/seed/factories';
import { deleteAccountContract, exportAccountDataContract } from '@domain/account/contracts';
import { auditCollection, auditEntrySchema } from '@domain/audit/auditEntry';
import { memberCollection } from '@domain/members/member';
import { setMemberStatusContract } from '@domain/membership/contracts';
import { updateProfileContract } from '@domain/profile/contracts';
import { createSearchTokens } from '@domain/search';
import { setNetworkConnected } from '@test/native/device';
import { pressLastButton } from '@test/native/pressButton';
import { createBackend, renderApp } from '@test/native/renderApp';

jest.mock('@/platform/shareFile', () => ({ shareFile: jest.fn() }));

async function openAdminHome() {
  const admin = buildMember({ role: 'admin', firstName: 'Leyla' });
  const backend = createBackend(admin);
  const setMemberStatus = backend.mockCallable(setMemberStatusContract, ({ memberIds }) => ({
    changedCount: memberIds.length,
  }));
  await renderApp(backend);
  fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  await pressLastButton(/^Admin/);
  return { admin, backend, setMemberStatus };
}

test('an admin approves every applicant at once, but not while offline', async () => {
  const { backend, setMemberStatus } = await openAdminHome();
  const applicants = [buildMember({ status: 'pending' }), buildMember({ status: 'pending' })];
  await act(async () => backend.setDocuments(memberCollection, applicants));
  expect(screen.getByRole('button', { name: 'Applications' })).toHaveTextContent(/2$/);
  await pressLastButton('Applications');
  await pressLastButton('Select all');

  await setNetworkConnected(false);
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  await setNetworkConnected(true);
  await pressLastButton('Approve');

  expect(await screen.findByText('2 applications approved')).toBeOnTheScreen();
  expect(setMemberStatus).toHaveBeenCalledWith({
    memberIds: applicants.map(({ id }) => id),
    status: 'active',
    expectedStatus: 'pending',
  });
});

test('a suspension needs a reason', async () => {
  const { backend, setMemberStatus } = await openAdminHome();
  await act(async () =>
    backend.setDocuments(memberCollection, [
      buildMember({ firstName: 'Ada', searchTokens: createSearchTokens('Ada') }),
    ]),
  );
  await pressLastButton(/^Members/);
  await pressLastButton(/Ada/);
  await pressLastButton('Suspend');
  await screen.findByText('Suspend Ada?');
  await pressLastButton('Suspend');
  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Reason'), ' Spam ');
  await pressLastButton('Suspend');
  await screen.findByText('Membership suspended');
  expect(setMemberStatus.mock.calls).toMatchObject([[{ status: 'suspended', reason: 'Spam' }]]);
});

test('the activity log names the action, its target and the admin', async () => {
  const { admin, backend } = await openAdminHome();
  const entry = {
    id: 'entry',
    action: 'event_saved',
    actorId: admin.id,
    targetId: 'gala',
    targetLabel: 'Gala',
    createdAt: '2027-01-14T16:30:00Z',
  };
  await act(async () => backend.setDocuments(auditCollection, [auditEntrySchema.parse(entry)]));
  await pressLastButton(/^Activity log/);

  expect(await screen.findByText('Event saved: Gala')).toBeOnTheScreen();
  expect(await screen.findByText('Leyla · 14 Jan 2027 19:30')).toBeOnTheScreen();
});

test('a member edits her name', async () => {
  const backend = createBackend(buildMember());
  const updateProfile = backend.mockCallable(updateProfileContract);
  await renderApp(backend);
  fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  await pressLastButton('Edit profile');
  fireEvent.changeText(await screen.findByLabelText('First name'), ' Ada  Su ');
  await pressLastButton('Save');

  await screen.findByText('Saved');
  expect(updateProfile).toHaveBeenCalledWith({ firstName: 'Ada Su', photoUrl: null });
});

test('a declined applicant reads the reason, exports her data, and deletes her account from the device too', async () => {
  const member = buildMember({
    status: 'suspended',
    activatedAt: null,
    statusReason: 'Duplicate application.',
  });
  const backend = createBackend(member);
  backend.mockCallable(exportAccountDataContract, () => ({ json: '{"member":{}}' }));
  backend.mockCallable(deleteAccountContract, () => {
    backend.deleteDocument(memberCollection, member.id);
    return {};
  });
  await renderApp(backend);
  expect(await screen.findByText('We couldn’t approve your application')).toBeOnTheScreen();
  expect(screen.getByText('Reason: Duplicate application.')).toBeOnTheScreen();

  await pressLastButton(/^Download my data/);
  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(expect.objectContaining({ content: '{"member":{}}' })),
  );

  await pressLastButton('Delete my account');
  await screen.findByText('What you’ll lose');
  await pressLastButton('Delete my account');
  await pressLastButton('Delete for good');
  expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
      member.id,
    ),
  );
});
