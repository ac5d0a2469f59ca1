import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openScreen, openTab } from '@/lib/routes/navigation';
import { openDestination } from '@/lib/routes/pendingDestination';
import { buildMember } from '@dev/seed/factories';
import { buildEntries, buildRaffle } from '@dev/seed/raffleFactories';
import {
  countRaffleEntriesContract,
  drawRaffleContract,
  enterRaffleContract,
  saveRaffleContract,
} from '@domain/raffles/contracts';
import { raffleCollection } from '@domain/raffles/raffle';
import { raffleEntryCollection } from '@domain/raffles/raffleEntry';
import { setNetworkConnected } from '@test/native/device';
import { createBackend, renderApp, restartApp } from '@test/native/renderApp';

test('enters a raffle once, and shows the entry after an offline launch', async () => {
  const member = buildMember();
  const raffle = buildRaffle();
  const backend = createBackend(member);
  backend.setDocuments(raffleCollection, [raffle, buildRaffle({ kind: 'welcome', title: 'Spa Day' })]);
  const enterRaffle = backend.mockCallable(enterRaffleContract, () => {
    backend.setDocuments(raffleEntryCollection, buildEntries(raffle, member.id));
    return {};
  });
  await renderApp(backend);
  act(() => openTab('Community'));

  const enterButton = await screen.findByRole('button', { name: 'Enter: Theatre Night' });
  fireEvent.press(enterButton);
  fireEvent.press(enterButton);
  await screen.findByText('You’re in. Good luck!');
  expect(enterRaffle).toHaveBeenCalledTimes(1);
  expect(enterButton).toBeDisabled();

  act(() => backend.setReachable(false));
  await setNetworkConnected(false);
  await restartApp(backend);
  act(() => openTab('Community'));
  expect(await screen.findByRole('button', { name: 'Enter: Spa Day' })).toBeDisabled();
  fireEvent.press(screen.getByText('My entries'));
  fireEvent.press(await screen.findByText('Entered · Pending'));
  expect(await screen.findByText(raffle.prize)).toBeOnTheScreen();
});

test('opens a win from its notification when the raffle is closed to the member', async () => {
  const member = buildMember();
  const raffle = buildRaffle({ vipOnly: true });
  const backend = createBackend(member);
  const [entry] = buildEntries(raffle, member.id);
  backend.setDocuments(raffleEntryCollection, [{ ...entry!, result: 'won' as const }]);
  await renderApp(backend);

  act(() => openDestination({ type: 'raffle', raffleId: raffle.id }));
  expect(await screen.findByText('Selin, you won!')).toBeOnTheScreen();

  act(() => openDestination({ type: 'raffle', raffleId: 'missing' }));
  expect(await screen.findByText('Raffle not found')).toBeOnTheScreen();
});

test('an admin draws a raffle from the queue after a confirmation', async () => {
  const admin = buildMember({ role: 'admin' });
  const raffle = buildRaffle({ status: 'closed' });
  const backend = createBackend(admin);
  backend.setDocuments(raffleCollection, [raffle]);
  backend.mockCallable(countRaffleEntriesContract, () => ({ entryCount: 1200, memberCount: 800 }));
  const drawRaffle = backend.mockCallable(drawRaffleContract, () => {
    const draw = {
      drawnBy: admin.id,
      drawnAt: new Date(),
      entryCount: 1198,
      excludedEntryCount: 2,
      winnerCount: 1,
    };
    backend.setDocuments(raffleCollection, [buildRaffle({ ...raffle, status: 'drawn', draw })]);
    backend.setDocuments(raffleEntryCollection, [
      { ...buildEntries(raffle, admin.id)[0]!, result: 'won' as const },
    ]);
    return { winnerIds: [admin.id] };
  });
  await renderApp(backend);
  act(() => openScreen('AdminHome'));

  fireEvent.press(await screen.findByText('Draws'));
  fireEvent.press(await screen.findByText(raffle.title));
  await screen.findByText('1,200');
  fireEvent.press(screen.getByText('Draw the winner'));
  const confirmButton = await screen.findByText('Draw now');
  expect(drawRaffle).not.toHaveBeenCalled();
  fireEvent.press(confirmButton);

  expect(await screen.findByText(admin.email)).toBeOnTheScreen();
  expect(screen.getByText(/^2 entries were left out/)).toBeOnTheScreen();
});

test('an admin publishes a raffle', async () => {
  const backend = createBackend(buildMember({ role: 'admin' }));
  const saveRaffle = backend.mockCallable(saveRaffleContract, () => ({ raffleId: 'spa-day' }));
  await renderApp(backend);
  act(() => openScreen('RaffleForm'));

  fireEvent.changeText(await screen.findByLabelText('Title'), ' Spa  Day ');
  fireEvent.changeText(screen.getByLabelText('Prize'), 'For two');
  fireEvent.changeText(screen.getByLabelText('Number of winners'), '3');
  await act(async () => fireEvent.press(screen.getByText('Publish')));

  await waitFor(() =>
    expect(saveRaffle).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Spa Day', kind: 'standalone', winnerCount: 3 }),
    ),
  );
  expect(await screen.findByText('Raffle published')).toBeOnTheScreen();
});
