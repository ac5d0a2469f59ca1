import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildEvent, buildMember } from '@dev/seed/factories';
import { eventCollection } from '@domain/events/event';
import { setNetworkConnected } from '@test/native/device';
import { createBackend, renderApp, restartApp } from '@test/native/renderApp';

test('lists upcoming events, and skips a malformed document', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const backend = createBackend(buildMember());
  const malformedEvent = { ...buildEvent(), title: 42 as unknown as string };
  backend.setDocuments(eventCollection, [buildEvent({ title: 'Supper Club' }), malformedEvent]);
  await renderApp(backend);

  fireEvent.press(await screen.findByText('Supper Club'));

  expect(await screen.findByText('Sahil Yolu 12, Beşiktaş, İstanbul')).toBeOnTheScreen();
  expect(warn).toHaveBeenCalledWith(`Parsing events/${malformedEvent.id} failed.`, expect.anything());
  warn.mockRestore();
});

test('shows the cached list and the Offline banner after an offline launch', async () => {
  const backend = createBackend(buildMember());
  backend.setDocuments(eventCollection, [buildEvent({ title: 'Supper Club' })]);
  await renderApp(backend);
  await screen.findByText('Supper Club');

  act(() => backend.setReachable(false));
  await setNetworkConnected(false);
  await restartApp(backend);

  expect(await screen.findByText('Supper Club')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});
